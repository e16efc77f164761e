import { LOCALE_TAGS } from "@shelftrail/domain/language";
import { StyleSheet, View } from "react-native";
import { Calendar, en, pt, registerTranslation } from "react-native-paper-dates";
import { spacing } from "../../constants/theme";
import { useLanguage, useTexts, useToday } from "../../hooks";
import Dialog from "../overlays/Dialog";

registerTranslation(LOCALE_TAGS.en, en);
registerTranslation(LOCALE_TAGS.pt, pt);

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

// The calendar works in the device's zone, so a day crosses over by its parts and never as an instant.
const dateOf = (day: string) => new Date(`${day}T12:00:00`);
const dayOf = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

export default function CalendarDialog({ title, value, min, max, onPick, onClose }: Props) {
  const t = useTexts("common");
  const today = useToday();
  const language = useLanguage();
  function pick(day: string) {
    onClose();
    onPick(day);
  }
  const todayAllowed = today >= (min || today) && today <= (max || today);

  return (
    <Dialog
      title={title}
      onClose={onClose}
      secondAction={todayAllowed && { label: t("today"), onPress: () => pick(today) }}
    >
      <View style={styles.calendar}>
        <Calendar
          locale={LOCALE_TAGS[language]}
          mode="single"
          startWeekOnMonday
          date={dateOf(value || (todayAllowed ? today : min || max || today))}
          validRange={{
            startDate: min ? dateOf(min) : undefined,
            endDate: max ? dateOf(max) : undefined,
          }}
          onChange={({ date }) => date && pick(dayOf(date))}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ calendar: { height: 400, marginHorizontal: -spacing.lg } });
