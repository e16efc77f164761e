import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ActionMenu, AppText, IconButton, Logo, Touchable } from "../components";
import { sharedStyles } from "../constants/styles";
import { colors, shadows, sizes, spacing } from "../constants/theme";
import { useIsWide, useSession, useSignOut, useTexts } from "../hooks";
import { openPlace } from "./navigationRef";
import { homeOf } from "./sections";
import SyncButton from "./SyncButton";
import { useSections } from "./useSections";

export default function TopBar({ onBack }: { onBack?: () => void }) {
  const t = useTexts("common");
  const wide = useIsWide();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { user, company } = useSession();
  const { account } = useSections();
  const inField = user.role === "promoter";

  return (
    <View role="banner" style={[styles.bar, wide && styles.wideBar]}>
      <View style={styles.side}>
        {onBack && <IconButton icon="arrow-left" label={t("back")} onPress={onBack} />}
        {(wide || !onBack) && (
          <AppText
            variant="small"
            bold
            numberOfLines={1}
            style={[sharedStyles.shrink, !onBack && styles.name]}
          >
            {wide ? company.name : user.name.split(" ")[0]}
          </AppText>
        )}
      </View>
      {!wide && (
        <Touchable
          label={t("frame.home")}
          onPress={() => openPlace({ name: homeOf(user.role) })}
          style={[sharedStyles.centred, styles.home]}
        >
          <Logo size={32} />
        </Touchable>
      )}
      <View style={[styles.side, styles.end]}>
        {wide && (
          <AppText variant="small" muted numberOfLines={1} style={styles.user}>
            {user.name} · {t(`role.${user.role}`)}
          </AppText>
        )}
        <SyncButton label={t(inField ? "frame.sync" : "frame.refresh")} />
        <ActionMenu
          label={t("frame.menu")}
          icon="dots-horizontal-circle-outline"
          actions={[
            inField && {
              label: t("frame.unsentWork"),
              icon: "cloud-upload-outline",
              onPress: () => navigation.navigate("UnsentWorkScreen"),
            },
            ...account.map(({ name, label, icon }) => ({
              label: t(`sections.${label}`),
              icon,
              onPress: () => openPlace({ name }),
            })),
            { label: t("signOut.action"), icon: "logout", onPress: signOut },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
    flexDirection: "row",
    minHeight: sizes.control + 4,
    paddingHorizontal: spacing.xs,
    zIndex: 1,
  },
  wideBar: { paddingHorizontal: spacing.md },
  side: { alignItems: "center", flex: 1, flexDirection: "row" },
  end: { justifyContent: "flex-end" },
  name: { marginLeft: spacing.md },
  user: { flexShrink: 1, marginRight: spacing.sm },
  home: { height: sizes.control, width: sizes.control },
});
