import { addDays, mondayOf } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { useFormat, useIsWide, useTexts, useTextScale, useToday } from "../../hooks";
import AppText from "../basics/AppText";
import IconButton from "../basics/IconButton";
import Touchable from "../basics/Touchable";
import CalendarDialog from "./CalendarDialog";

interface Props {
  value: string;
  onChange(day: string): void;
  /** Steps by weeks, and gives each as its Monday. */
  week?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function DateStepper({ value, onChange, week, style }: Props) {
  const t = useTexts("common");
  const format = useFormat();
  const today = useToday();
  const deskWidth = 270 * useTextScale();
  const width = useIsWide() ? deskWidth : "100%";
  const [open, setOpen] = useState(false);
  const startOf = (day: string) => (week ? mondayOf(day) : day);
  const start = startOf(value);
  const step = (count: number) => () => onChange(addDays(start, count * (week ? 7 : 1)));
  const text = week ? format.dayRange(start, addDays(start, 6)) : format.day(start);

  return (
    <View style={[sharedStyles.input, styles.box, { width }, style]}>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          tone="info"
          label={t(week ? "fields.previousWeek" : "fields.previousDay")}
          onPress={step(-1)}
        />
        <Touchable
          label={`${t("fields.chooseDate")}: ${text}`}
          onPress={() => setOpen(true)}
          style={[sharedStyles.fill, sharedStyles.centred]}
        >
          <AppText variant="title" centred>
            {text}
          </AppText>
          {start === startOf(today) && (
            <AppText variant="caption" tone="info">
              {t(week ? "fields.thisWeek" : "today")}
            </AppText>
          )}
        </Touchable>
        <IconButton
          icon="chevron-right"
          tone="info"
          label={t(week ? "fields.nextWeek" : "fields.nextDay")}
          onPress={step(1)}
        />
      </View>
      {open && (
        <CalendarDialog
          title={t("fields.chooseDate")}
          value={value}
          onPick={(day) => onChange(startOf(day))}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  controls: { flexDirection: "row", marginVertical: -1 },
});
