import { addDays } from "@shelftrail/domain/rules/dates";
import { monthOf } from "@shelftrail/domain/rules/periods";
import { StyleSheet } from "react-native";
import { DateStepper, Row, SegmentedField, SelectField } from "../../components";
import { useFormat, useIsWide, useTexts, useToday } from "../../hooks";
import type { TabProps } from "./page";
import type { Coverage } from "./useCoverage";

const MONTHS_AHEAD = 2;
const MONTHS_OFFERED = 15;

type Props = Pick<Coverage, "by" | "range"> & Pick<TabProps, "setParams">;

export default function RangePicker({ by, range, setParams }: Props) {
  const t = useTexts("brands");
  const format = useFormat();
  const midMonth = addDays(monthOf(useToday()).from, 14);
  const style = useIsWide() ? styles.atDesk : styles.onPhone;
  const months = Array.from(
    { length: MONTHS_OFFERED },
    (_, back) => monthOf(addDays(midMonth, (MONTHS_AHEAD - back) * 30)).from,
  );

  return (
    <Row wrap>
      {by === "week" ? (
        <DateStepper week value={range.from} onChange={(date) => setParams({ date })} />
      ) : (
        <SelectField
          hideLabel
          label={t("coverage.by.month")}
          options={[...new Set([...months, range.from])].map((value) => ({
            value,
            label: format.day(value, "month"),
          }))}
          value={range.from}
          onChange={(date) => setParams({ date })}
          style={style}
        />
      )}
      <SegmentedField
        hideLabel
        label={t("coverage.period")}
        options={(["week", "month"] as const).map((value) => ({
          value,
          label: t(`coverage.by.${value}`),
        }))}
        value={by}
        onChange={(chosen) => setParams({ by: chosen })}
        style={style}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  atDesk: { width: 220 },
  onPhone: { width: "100%" },
});
