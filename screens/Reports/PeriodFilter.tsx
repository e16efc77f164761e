import { addDays } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Chip, DateField, Row } from "../../components";
import { useFormat, useTexts, useToday } from "../../hooks";
import { USUAL_DAYS } from "./useVisitFilter";

interface Period {
  from: string;
  to: string;
}

const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

export default function PeriodFilter({
  from,
  to,
  onChange,
}: Period & { onChange(period: Period): void }) {
  const t = useTexts("reports");
  const format = useFormat();
  const today = useToday();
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

  return (
    <>
      <Row wrap role="group" aria-label={t("filter.period")} gap={6} lineGap={0}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={fitting.includes(preset)}
            onPress={() => {
              setOwnDates(false);
              onChange(preset.period);
            }}
          />
        ))}
        <Chip
          icon="calendar-blank-outline"
          label={t("filter.otherDates")}
          selected={fitting.length === 0}
          onPress={() => setOwnDates(true)}
        />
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
  date: { flex: 1, maxWidth: 220 },
});
