import { addDays, daysOf, mondayOf } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, mostTextScale, radii, spacing, tones } from "../../constants/theme";
import { useFormat, useTexts, useToday } from "../../hooks";
import AppText from "../basics/AppText";
import IconButton from "../basics/IconButton";
import Touchable from "../basics/Touchable";
import { Row } from "../layout/Flow";
import { Dialog } from "../overlays/Dialog";

export interface DayBounds {
  min?: string;
  max?: string;
}

interface Props extends DayBounds {
  title: string;
  value: string | null | undefined;
  onPick(day: string): void;
  onClose(): void;
}

/** Six weeks hold any month, so the dialog keeps its height. */
const DAYS_SHOWN = 42;

const monthOf = (day: string) => `${day.slice(0, 8)}01`;

/** A month of the company's days. The device's own date and zone play no part. */
export default function CalendarDialog({ title, value, min, max, onPick, onClose }: Props) {
  const t = useTexts("common");
  const format = useFormat();
  const today = useToday();
  const allows = (day: string) => day >= (min || day) && day <= (max || day);
  const [month, setMonth] = useState(
    monthOf(value || (allows(today) ? today : min || max || today)),
  );
  const [lastOfPrevious, next] = [addDays(month, -1), monthOf(addDays(month, 31))];
  const days = daysOf(mondayOf(month), addDays(mondayOf(month), DAYS_SHOWN - 1));

  function pick(day: string) {
    onClose();
    onPick(day);
  }

  function drawDay(day: string) {
    if (monthOf(day) !== month) return <View key={day} style={styles.cell} />;
    const chosen = day === value;
    return (
      <Touchable
        key={day}
        label={format.day(day, "long")}
        disabled={!allows(day)}
        onPress={() => pick(day)}
        hoverColor={chosen ? undefined : tones.info.tint}
        style={[
          sharedStyles.centred,
          styles.cell,
          day === today && styles.today,
          chosen && styles.chosen,
          !allows(day) && styles.barred,
        ]}
      >
        <AppText bold={chosen || day === today} onFill={chosen}>
          {Number(day.slice(8))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      secondAction={allows(today) && { label: t("today"), onPress: () => pick(today) }}
    >
      <View style={styles.calendar}>
        <Row spread>
          <IconButton
            icon="chevron-left"
            label={t("fields.previousMonth")}
            disabled={lastOfPrevious < (min ?? "")}
            onPress={() => setMonth(monthOf(lastOfPrevious))}
          />
          <AppText variant="title" centred aria-live="polite" style={sharedStyles.fill}>
            {format.day(month, "month")}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t("fields.nextMonth")}
            disabled={next > (max || next)}
            onPress={() => setMonth(next)}
          />
        </Row>
        <Row wrap gap={0}>
          {days.slice(0, 7).map((day, index) => (
            <AppText
              key={`head ${day}`}
              aria-hidden
              variant="caption"
              muted
              centred
              maxFontSizeMultiplier={mostTextScale.grid}
              style={styles.weekday}
            >
              {format.weekday(index + 1, "short")}
            </AppText>
          ))}
          {days.map(drawDay)}
        </Row>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.sm },
  weekday: { paddingVertical: spacing.xs, width: "14.28%" },
  cell: { borderRadius: radii.card, minHeight: 48, width: "14.28%" },
  today: { borderColor: colors.action, borderWidth: 1 },
  chosen: { backgroundColor: colors.action },
  barred: { opacity: 0.3 },
});
