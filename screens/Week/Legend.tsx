import { routeStatus } from "@shelftrail/domain/api/routes";
import type { BoardRow } from "@shelftrail/domain/api/week";
import { shownStatusOf } from "@shelftrail/domain/rules/routeState";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Row } from "../../components";
import { ROUTE_TONES } from "../../constants/statusTones";
import { radii, spacing, tones } from "../../constants/theme";
import { useTexts, useToday } from "../../hooks";
import { ABSENT_ICON, TROUBLES, troubleOf } from "./dayMarks";

const STATUSES = [...routeStatus.options, "ended"] as const;

const entry = (label: string, sign: ReactNode) => (
  <Row key={label} gap={spacing.xs}>
    {sign}
    <AppText variant="caption" muted>
      {label}
    </AppText>
  </Row>
);

/** Small cells have no room for words. This names the colours and icons that these rows use. */
export default function Legend({ rows }: { rows: readonly BoardRow[] }) {
  const t = useTexts("week");
  const today = useToday();
  const statuses = new Set(
    rows.flatMap(({ days }) => days.map((day) => shownStatusOf(day, today))),
  );
  const troubles = new Set(
    rows.flatMap((row) => row.days.flatMap((day) => troubleOf(row, day, today) ?? [])),
  );
  const absent = rows.some(({ absences }) => absences.length > 0);
  if (statuses.size === 0 && !absent) return null;

  return (
    <Row aria-hidden wrap gap={spacing.md} lineGap={spacing.xs}>
      {STATUSES.filter((status) => statuses.has(status)).map((status) =>
        entry(
          t(`common:routeStatus.${status}`),
          <View style={[styles.bar, { backgroundColor: tones[ROUTE_TONES[status]].fill }]} />,
        ),
      )}
      {[...troubles].map((trouble) =>
        entry(
          t(`trouble.${trouble}`),
          <Icon name={TROUBLES[trouble].icon} tone={TROUBLES[trouble].tone} size={14} />,
        ),
      )}
      {absent && entry(t("absence.absent"), <Icon name={ABSENT_ICON} tone="waiting" size={14} />)}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radii.round, height: 4, width: 14 } });
