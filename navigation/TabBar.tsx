import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useSyncExternalStore } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText, CountBadge, Icon, Touchable } from "../components";
import { sharedStyles } from "../constants/styles";
import { colors, mostTextScale, radii, sizes, tones } from "../constants/theme";
import { useIsWide, useSession, useTexts } from "../hooks";
import { useMyDocuments } from "../hooks/useMyDocuments";
import { holds, tabsFor } from "./sections";

function watchKeyboard(onChange: () => void) {
  const watches = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

function UnreadDocuments() {
  const unread = useMyDocuments().documents.filter((each) => each.unread);
  return <CountBadge count={unread.length} style={styles.count} />;
}

export default function TabBar({ state, navigation }: BottomTabBarProps) {
  const t = useTexts("common");
  const tabs = tabsFor(useSession().user.role);
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  if (useIsWide() || typing) return null;

  const current = tabs.find((tab) => holds(tab, state.routes[state.index].name)) ?? tabs.at(-1);
  return (
    <View role="tablist" aria-label={t("frame.sections")} style={styles.bar}>
      {tabs.map((tab) => {
        const selected = tab === current;
        const tone = selected ? "info" : "neutral";
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate<string>(tab.name, undefined, { merge: true })}
            style={[sharedStyles.centred, styles.tab]}
          >
            <View style={[sharedStyles.centred, styles.mark, selected && styles.selected]}>
              <Icon name={tab.icon} tone={tone} />
              {tab.name === "MyDocumentsScreen" && <UnreadDocuments />}
            </View>
            <AppText
              variant="caption"
              tone={tone}
              bold={selected}
              numberOfLines={1}
              maxFontSizeMultiplier={mostTextScale.bar}
            >
              {t(`sections.${tab.label}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderTopWidth: 1,
    flexDirection: "row",
  },
  tab: { flexGrow: 1, flexShrink: 1, gap: 2, minHeight: sizes.bar + 4, minWidth: 64 },
  mark: { borderRadius: radii.card, height: 28, width: 52 },
  count: { right: -2, top: -5 },
  selected: { backgroundColor: tones.info.tint },
});
