import { StyleSheet, View } from "react-native";
import {
  ActionMenu,
  AppText,
  Icon,
  IconButton,
  Row,
  TimeField,
  Touchable,
  Words,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { sizes, spacing } from "../../constants/theme";
import { useFormat, useTexts, useTextScale } from "../../hooks";
import type { Period } from "./storeForm";

const ALL_DAY: Period = ["00:00", "00:00"];
const MOST_PERIODS = 4;

interface Props {
  /** 1 is Monday. */
  weekday: number;
  periods: Period[];
  /** What the day gets when it is opened. */
  usual: Period[];
  onChange(periods: Period[]): void;
  onCopy(): void;
}

export default function DayHours({ weekday, periods, usual, onChange, onCopy }: Props) {
  const t = useTexts("stores");
  const format = useFormat();
  const scale = useTextScale();
  const day = format.weekday(weekday);
  const open = periods.length > 0;
  const replace = (index: number, ...by: Period[]) =>
    onChange([...periods.slice(0, index), ...by, ...periods.slice(index + 1)]);

  const menu = (
    <ActionMenu
      label={t("hours.actions", { day })}
      actions={[
        { label: t("hours.copy"), icon: "content-copy", onPress: onCopy },
        periods.length < MOST_PERIODS && {
          label: t("hours.addPeriod"),
          icon: "plus",
          onPress: () => onChange([...periods, ["", ""]]),
        },
        { label: t("hours.allDay"), icon: "hours-24", onPress: () => onChange([ALL_DAY]) },
      ]}
    />
  );

  return (
    <Row top wrap gap={0} style={styles.day}>
      <Touchable
        role="checkbox"
        label={day}
        aria-checked={open}
        onPress={() => onChange(open ? [] : usual)}
        style={[sharedStyles.row, styles.name, { width: 76 * scale }]}
      >
        <Icon
          name={open ? "checkbox-marked" : "checkbox-blank-outline"}
          size={26}
          tone={open ? "info" : "neutral"}
        />
        <AppText variant="small" bold style={sharedStyles.shrink}>
          {format.weekday(weekday, "short")}
        </AppText>
      </Touchable>
      <Words least={190} gap={spacing.xs}>
        {!open && (
          <View style={styles.closed}>
            <AppText muted>{t("hours.closed")}</AppText>
          </View>
        )}
        {periods.map(([from, to], index) => (
          <Row key={index} top gap={spacing.xs}>
            <TimeField
              hideLabel
              label={t("hours.opens", { day })}
              value={from}
              onChange={(time) => replace(index, [time, to])}
              style={sharedStyles.fill}
            />
            <TimeField
              hideLabel
              label={t("hours.closes", { day })}
              hint={from && from === to ? t("hours.allDay") : undefined}
              value={to}
              onChange={(time) => replace(index, [from, time])}
              style={sharedStyles.fill}
            />
            {index === 0 ? (
              menu
            ) : (
              <IconButton
                icon="close"
                tone="neutral"
                label={t("hours.removePeriod", { day })}
                onPress={() => replace(index)}
              />
            )}
          </Row>
        ))}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { marginRight: -spacing.sm },
  name: { gap: 6 },
  closed: { justifyContent: "center", minHeight: sizes.control },
});
