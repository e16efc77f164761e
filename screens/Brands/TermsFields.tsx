import { per as perSchema } from "@shelftrail/domain/api/contracts";
import { addDays } from "@shelftrail/domain/rules/dates";
import { periodOn } from "@shelftrail/domain/rules/periods";
import type { PropsWithChildren } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { DateField, Note, NumberField, Row, SelectField } from "../../components";
import WeekdaysField from "../../components/people/WeekdaysField";
import { useFormat, useSession, useTexts, useTextScale, useToday } from "../../hooks";
import type { TermsControl } from "./termsForm";

/** Its children stand between what a visit is and when the line runs. */
export default function TermsFields({
  control,
  children,
}: PropsWithChildren<{ control: TermsControl }>) {
  const t = useTexts("brands");
  const format = useFormat();
  const today = useToday();
  const { currency } = useSession().company;
  const [per, first, from] = useWatch({ control, name: ["per", "startsOn", "from"] });
  const end = useController({ control, name: "endsOn" }).field;
  const startsOn = from ?? first;
  const opening = periodOn({ times: 1, per, startsOn, endsOn: null }, startsOn);
  const half = { flexGrow: 1, width: 110 * useTextScale() };

  return (
    <>
      <Row top wrap>
        <NumberField control={control} style={half} whole name="times" label={t("terms.times")} />
        <SelectField
          control={control}
          style={half}
          name="per"
          label={t("terms.each")}
          options={perSchema.options.map((value) => ({ value, label: t(`terms.per.${value}`) }))}
        />
      </Row>
      <Row top wrap>
        <NumberField
          control={control}
          style={half}
          whole
          name="plannedMin"
          label={t("terms.minutes")}
        />
        <NumberField
          control={control}
          style={half}
          name="price"
          label={t("terms.price")}
          hint={`${currency}, ${t("common:optional")}`}
        />
      </Row>
      {children}
      <Row top wrap>
        <DateField
          control={control}
          name="startsOn"
          label={t("terms.startsOn")}
          style={styles.date}
        />
        <DateField
          control={control}
          name="endsOn"
          label={t("terms.endsOn")}
          placeholder={t("terms.noEnd")}
          min={first}
          onClear={() => end.onChange(null)}
          style={styles.date}
        />
      </Row>
      {opening.due === 0 && opening.to >= today && (
        <Note message={t("terms.partPeriod", { day: format.day(addDays(opening.to, 1)) })} />
      )}
      <WeekdaysField control={control} name="weekdays" label={t("terms.weekdays")} optional />
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexBasis: 180, flexGrow: 1 },
});
