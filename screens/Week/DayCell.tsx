import type { BoardDay, BoardRow } from "@shelftrail/domain/api/week";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { shownStatusOf } from "@shelftrail/domain/rules/routeState";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Row, Touchable } from "../../components";
import { ROUTE_TONES } from "../../constants/statusTones";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, tones } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { ABSENT_ICON, absenceOn, routeOn, TROUBLES, troubleOf, type BoardCell } from "./dayMarks";

interface Props extends BoardCell {
  today: string;
  /** For a card: only the weekday and the number of stops. */
  small?: boolean;
  onPress(row: BoardRow, date: string): void;
}

function PlannedDay({ day, row, date, today, small, onPress }: Props & { day: BoardDay }) {
  const t = useTexts("week");
  const format = useFormat();
  const status = shownStatusOf(day, today);
  const trouble = troubleOf(row, day, today);
  const mark = trouble && TROUBLES[trouble];
  const { tint, fill } = tones[ROUTE_TONES[status]];
  const words = {
    stops: t("common:stops", { count: day.stops }),
    length: `${format.number(day.plannedMin / 60, 1)} h · ${format.km(Math.round(day.plannedKm))}`,
    status: t(`common:routeStatus.${status}`),
    covering: day.covering > 0 && t("covering", { count: day.covering }),
    trouble: trouble && t(`trouble.${trouble}`),
  };

  return (
    <Touchable
      label={`${row.name}, ${format.day(date)}: ${Object.values(words).filter(Boolean).join(", ")}`}
      onPress={() => onPress(row, date)}
      hoverColor={colors.card}
      style={[
        styles.cell,
        small ? [styles.small, styles.underlined] : styles.large,
        date < today ? styles.past : { backgroundColor: tint, borderColor: tint },
        mark && { backgroundColor: tones[mark.tone].tint, borderColor: tones[mark.tone].fill },
        small && { borderColor: fill },
      ]}
    >
      {small ? (
        <>
          <AppText variant="caption">{format.weekday(weekdayOf(date), "short")}</AppText>
          <Row gap={0}>
            <AppText variant="small" bold>
              {day.stops}
            </AppText>
            {mark && <Icon name={mark.icon} tone={mark.tone} size={14} />}
          </Row>
        </>
      ) : (
        <>
          <Row gap={0} spread>
            <AppText variant="small" bold>
              {words.stops}
            </AppText>
            {mark && <Icon name={mark.icon} tone={mark.tone} size={16} />}
          </Row>
          <AppText variant="caption">{words.length}</AppText>
          {words.covering && <AppText variant="caption">{words.covering}</AppText>}
          <AppText variant="caption" bold tone={ROUTE_TONES[status]}>
            {words.status}
          </AppText>
          {mark && (
            <AppText variant="caption" bold tone={mark.tone}>
              {words.trouble}
            </AppText>
          )}
        </>
      )}
    </Touchable>
  );
}

function FreeDay({ row, date, today, small, onPress }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const absence = absenceOn(row.absences, date);
  const cover = absence?.coverName && t("absence.coveredBy", { name: absence.coverName });
  const works = row.workDays.includes(weekdayOf(date));
  const open = date >= today && row.status !== "inactive";
  const look = [styles.cell, sharedStyles.centred, small ? styles.small : styles.large];

  const content = (
    <>
      {small && (
        <AppText variant="caption" muted>
          {format.weekday(weekdayOf(date), "short")}
        </AppText>
      )}
      {absence && !small ? (
        <>
          <AppText variant="small" bold tone="waiting">
            {t("absence.absent")}
          </AppText>
          {cover ? (
            <AppText variant="caption" centred numberOfLines={2}>
              {cover}
            </AppText>
          ) : null}
        </>
      ) : (
        <Icon
          name={absence ? ABSENT_ICON : open && works ? "plus" : "minus"}
          color={absence ? colors.waiting : colors.outline}
          size={20}
        />
      )}
    </>
  );
  if (!open) return <View style={[look, absence && styles.absent]}>{content}</View>;
  return (
    <Touchable
      label={`${row.name}, ${format.day(date)}: ${t(absence ? "absence.absent" : "planDay")}`}
      onPress={() => onPress(row, date)}
      hoverColor={colors.hover}
      style={[look, absence ? styles.absent : works && styles.free]}
    >
      {content}
    </Touchable>
  );
}

export default function DayCell(cell: Props) {
  const day = routeOn(cell);
  return day ? <PlannedDay day={day} {...cell} /> : <FreeDay {...cell} />;
}

const styles = StyleSheet.create({
  cell: {
    borderColor: colors.card,
    borderRadius: radii.control,
    borderWidth: 1,
    justifyContent: "center",
  },
  // The margins take up most of the gap that a table leaves between its columns.
  large: { marginHorizontal: -5, marginVertical: -3, minHeight: 76, paddingHorizontal: 6 },
  small: { alignItems: "center", flex: 1, minHeight: 52 },
  past: { borderColor: colors.faintLine },
  underlined: { borderBottomWidth: 3, borderWidth: 0 },
  free: { borderColor: colors.line, borderStyle: "dashed" },
  absent: { borderColor: colors.waiting, borderStyle: "dashed" },
});
