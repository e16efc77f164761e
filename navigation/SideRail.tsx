import { ScrollView, StyleSheet, View } from "react-native";
import { AppText, Icon, Logo, Touchable } from "../components";
import { APP_NAME } from "../constants/env";
import { sharedStyles } from "../constants/styles";
import { colors, radii, sizes, spacing, tones } from "../constants/theme";
import { useTexts, useTextScale } from "../hooks";
import { openPlace } from "./navigationRef";
import { holds } from "./sections";
import { useSections } from "./useSections";

/** `shown` are the open screens, topmost first. The first that the rail holds is marked. */
export function SideRail({ shown }: { shown: string[] }) {
  const t = useTexts("common");
  const { sections } = useSections();
  const width = sizes.rail * useTextScale();
  const [current] = shown.flatMap((name) => sections.filter((each) => holds(each, name)));

  return (
    <View role="navigation" aria-label={t("frame.sections")} style={[styles.rail, { width }]}>
      <View style={[sharedStyles.row, styles.brand]}>
        <Logo size={30} />
        <AppText variant="heading">{APP_NAME}</AppText>
      </View>
      <ScrollView>
        <View role="tablist" style={styles.entries}>
          {sections.map(({ name, label, icon }) => {
            const selected = name === current?.name;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={selected}
                onPress={() => openPlace({ name })}
                style={[sharedStyles.row, styles.entry, selected && styles.selected]}
                hoverColor={selected ? undefined : colors.hover}
              >
                <Icon name={icon} tone={selected ? "info" : "neutral"} />
                <AppText
                  variant="small"
                  bold={selected}
                  tone={selected ? "info" : undefined}
                  style={sharedStyles.fill}
                >
                  {t(`sections.${label}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderRightWidth: 1,
  },
  brand: { height: sizes.control + 4, paddingHorizontal: spacing.lg },
  entries: {
    borderColor: colors.faintLine,
    borderTopWidth: 1,
    gap: 2,
    padding: spacing.sm,
  },
  entry: { borderRadius: radii.control, gap: 14, paddingHorizontal: 14 },
  selected: { backgroundColor: tones.info.tint },
});
