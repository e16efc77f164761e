import { createAbsence } from "@shelftrail/domain/api/absences";
import { day, id } from "@shelftrail/domain/api/fields";
import { addDays, mondayOf } from "@shelftrail/domain/rules/dates";
import { laterOf, type DayRange } from "@shelftrail/domain/rules/repeating";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card, Chip, Column, DateField, Row, Screen, toast } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { spacing } from "../../constants/theme";
import { useApiForm, useApiMutation, useTexts, useToday } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import MovedDialog from "../Routes/MovedDialog";
import AbsenceList from "./AbsenceList";
import AffectedRoutes from "./AffectedRoutes";

const usualRanges = (today: string) =>
  [
    { label: "common:today", from: today, to: today },
    { label: "common:tomorrow", from: addDays(today, 1), to: addDays(today, 1) },
    { label: "absence.restOfWeek", from: today, to: addDays(mondayOf(today), 6) },
    {
      label: "common:fields.nextWeek",
      from: addDays(mondayOf(today), 7),
      to: addDays(mondayOf(today), 13),
    },
  ] as const;

export default function AbsenceScreen({
  navigation,
  route: { params },
}: ScreenProps<"AbsenceScreen">) {
  const t = useTexts("week");
  const today = useToday();
  const firstDay = day.safeParse(params?.from).data ?? today;
  const record = useApiMutation(createAbsence);

  const { control, setValue, ...form } = useApiForm(createAbsence.body, {
    defaultValues: {
      promoterId: id.safeParse(params?.promoterId).data,
      from: firstDay,
      to: laterOf(firstDay, day.safeParse(params?.to).data ?? firstDay),
      coverId: null,
    },
    async onSubmit(body) {
      const { moved, unplaced, coverName: name } = await record.mutateAsync({ body });
      if (unplaced.length > 0) return;
      toast.success(
        moved > 0 ? t("absence.covered", { count: moved, name }) : t("absence.recorded"),
      );
      navigation.goBack();
    },
  });
  const [promoterId, coverId, from, to] = useWatch({
    control,
    name: ["promoterId", "coverId", "from", "to"],
  });

  function setDays(days: DayRange) {
    setValue("from", days.from, { shouldDirty: true });
    setValue("to", laterOf(days.from, days.to), { shouldDirty: true });
  }

  return (
    <Screen
      title={t("absence.record")}
      failure={form.failure}
      mainAction={{ label: t("absence.save"), onPress: form.submit, busy: form.saving }}
    >
      <Row wrap top gap={spacing.lg}>
        <Card style={styles.half}>
          <PromoterField control={control} name="promoterId" label={t("absence.who")} />
          <Column gap={spacing.xs}>
            <Row wrap top>
              <DateField
                label={t("absence.from")}
                value={from}
                min={today}
                onChange={(first) => setDays({ from: first, to })}
                style={styles.field}
              />
              <DateField
                control={control}
                name="to"
                label={t("absence.to")}
                min={from}
                style={styles.field}
              />
            </Row>
            <Row wrap gap={8} lineGap={0}>
              {usualRanges(today).map((days) => (
                <Chip
                  key={days.label}
                  label={t(days.label)}
                  selected={days.from === from && days.to === to}
                  onPress={() => setDays(days)}
                />
              ))}
            </Row>
          </Column>
          <PromoterField
            control={control}
            name="coverId"
            label={t("absence.cover")}
            placeholder={t("absence.nobody")}
            hint={t(coverId ? "absence.coverHint" : "absence.nobodyHint")}
            exceptId={promoterId}
            onClear={() => setValue("coverId", null, { shouldDirty: true })}
          />
        </Card>
        <Column gap={spacing.lg} style={styles.half}>
          {promoterId ? (
            <AffectedRoutes promoterId={promoterId} coverId={coverId} from={from} to={to} />
          ) : null}
          <AbsenceList
            onCover={(absence) => {
              setValue("promoterId", absence.promoterId);
              setDays(absence);
            }}
          />
        </Column>
      </Row>
      {record.data && record.data.unplaced.length > 0 && (
        <MovedDialog
          result={record.data}
          message={coverId ? undefined : t("absence.nobodyHint")}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 150, flexGrow: 1 },
  half: { flexBasis: 300, flexGrow: 1 },
});
