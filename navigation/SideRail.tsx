import type { Role } from "@shelftrail/domain/api/users";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText, Icon, Logo, Touchable } from "../components";
import { APP_NAME } from "../constants/env";
import { sharedStyles } from "../constants/styles";
import { colors, radii, sizes, spacing, tones } from "../constants/theme";
import { useTexts } from "../hooks";
import { openPlace } from "./navigationRef";
import { sectionGroupsFor } from "./sections";

interface Props {
  role: Role;
  /** The open screens, topmost first. The first that the rail lists is marked. */
  shown: string[];
}

export default function SideRail({ role, shown }: Props) {
  const t = useTexts("common");
  const groups = sectionGroupsFor(role);
  const listed: string[] = groups.flatMap(({ sections }) => sections.map(({ name }) => name));
  const current = shown.find((name) => listed.includes(name));

  return (
    <View role="navigation" aria-label={t("frame.sections")} style={styles.rail}>
      <View style={[sharedStyles.row, styles.brand]}>
        <Logo size={30} />
        <AppText variant="heading">{APP_NAME}</AppText>
      </View>
      <ScrollView>
        <View role="tablist">
          {groups.map(({ group, sections }) => (
            <View key={group} style={styles.group}>
              {sections.map(({ name, label, icon }) => {
                const selected = name === current;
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
          ))}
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
    width: sizes.rail,
  },
  brand: { height: sizes.control + 4, paddingHorizontal: spacing.lg },
  group: {
    borderColor: colors.faintLine,
    borderTopWidth: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  entry: { borderRadius: radii.control, gap: 14, paddingHorizontal: 14 },
  selected: { backgroundColor: tones.info.tint },
});
