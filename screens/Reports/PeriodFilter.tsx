import { addDays } from "@shelftrail/domain/rules/dates";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip, DateField, Row, SelectField } from "../../components";
import { useFormat, useIsWide, useTexts, useToday } from "../../hooks";
import { USUAL_DAYS } from "./useVisitFilter";

interface Period {
  from: string;
  to: string;
}

const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

interface Props extends Period {
  onChange(period: Period): void;
  /** Stands beside the choice of a period. */
  trailing?: ReactNode;
}

export default function PeriodFilter({ from, to, onChange, trailing }: Props) {
  const t = useTexts("reports");
  const format = useFormat();
  const today = useToday();
  const wide = useIsWide();
  const [ownDates, setOwnDates] = useState(false);

  const months = [today, addDays(firstOfMonth(today), -1)].map((last) => ({
    from: firstOfMonth(last),
    to: last,
  }));
  const presets = [
    ...[1, 7, USUAL_DAYS].map((count) => ({
      label: count === 1 ? t("common:today") : t("filter.days", { count }),
      period: { from: addDays(today, 1 - count), to: today },
    })),
    ...months.map((period) => ({ label: format.day(period.from, "month").split(" ")[0], period })),
  ];
  const fitting = ownDates
    ? []
    : presets.filter(({ period }) => period.from === from && period.to === to);
  const otherDates = t("filter.otherDates");
  const labels = [...presets.map(({ label }) => label), otherDates];
  const chosen = fitting.length > 0 ? fitting.map(({ label }) => label) : [otherDates];

  function choose(label: string) {
    const preset = presets.find((each) => each.label === label);
    setOwnDates(!preset);
    if (preset) onChange(preset.period);
  }

  return (
    <>
      <Row wrap>
        {wide ? (
          <Row
            wrap
            role="group"
            aria-label={t("filter.period")}
            gap={6}
            lineGap={0}
            style={styles.choice}
          >
            {labels.map((label) => (
              <Chip
                key={label}
                icon={label === otherDates ? "calendar-blank-outline" : undefined}
                label={label}
                selected={chosen.includes(label)}
                onPress={() => choose(label)}
              />
            ))}
          </Row>
        ) : (
          <SelectField
            hideLabel
            label={t("filter.period")}
            options={labels.map((label) => ({ value: label, label }))}
            value={chosen[0]}
            onChange={choose}
            style={styles.choice}
          />
        )}
        {trailing}
      </Row>
      {fitting.length === 0 && (
        <Row>
          <DateField
            label={t("filter.from")}
            value={from}
            onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
            style={styles.date}
          />
          <DateField
            label={t("filter.to")}
            value={to}
            onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
            style={styles.date}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexBasis: 150, flexGrow: 1, flexShrink: 1 },
  date: { flex: 1, maxWidth: 220 },
});
