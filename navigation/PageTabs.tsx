import { StyleSheet, View } from "react-native";
import { AppText, Touchable } from "../components";
import { sharedStyles } from "../constants/styles";
import { colors, mostTextScale, spacing } from "../constants/theme";
import { useIsWide, useTexts } from "../hooks";
import { openPlace } from "./navigationRef";
import { holds } from "./sections";
import { useSections } from "./useSections";

/** The pages of the section that is shown, if it has several. */
export function PageTabs({ shown }: { shown: string }) {
  const t = useTexts("common");
  const wide = useIsWide();
  const section = useSections().sections.find((each) => holds(each, shown));
  if (!section?.pages.length) return null;

  return (
    <View
      role="tablist"
      aria-label={t(`sections.${section.label}`)}
      style={[styles.tabs, wide && styles.wideTabs]}
    >
      {section.pages.map(({ name, label }) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === shown}
          hoverColor={colors.hover}
          onPress={() => openPlace({ name })}
          style={[
            sharedStyles.centred,
            styles.tab,
            wide ? styles.wideTab : styles.sharing,
            name === shown && styles.selected,
          ]}
        >
          <AppText
            variant="small"
            bold
            centred
            maxFontSizeMultiplier={mostTextScale.bar}
            tone={name === shown ? "info" : "neutral"}
          >
            {t(`pages.${label}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.faintLine,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  wideTabs: { paddingHorizontal: spacing.xs },
  tab: { borderBottomWidth: 3, borderColor: "transparent", outlineOffset: -2 },
  wideTab: { paddingHorizontal: spacing.md },
  sharing: { flexGrow: 1, paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.action },
});
