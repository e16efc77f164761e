import { useNavigation } from "@react-navigation/native";
import type { Badge } from "@shelftrail/domain/api/badges";
import { expiresSoon } from "@shelftrail/domain/rules/badge";
import { StyleSheet } from "react-native";
import { Awaited, Column, Note, Screen, SkeletonBlock } from "../../components";
import DoorDocuments from "../../components/DoorDocuments";
import { BADGE_LOOKS } from "../../constants/badgeLooks";
import { useSession, useTexts, useToday } from "../../hooks";
import IdCard from "./IdCard";
import { useFullBrightness } from "./useFullBrightness";
import { useOwnBadge } from "./useOwnBadge";

function Advice({ badge }: { badge: Badge }) {
  const t = useTexts("badge");
  const navigation = useNavigation();
  const { user } = useSession();
  const today = useToday();
  if (badge.status !== "valid")
    return <Note tone={BADGE_LOOKS[badge.status].tone} message={t(`advice.${badge.status}`)} />;

  const addPhoto = {
    label: t("advice.addPhoto"),
    onPress: () => navigation.navigate("ProfileScreen"),
  };
  return (
    <>
      {expiresSoon(today, badge) && <Note tone="waiting" message={t("advice.expiring")} />}
      {!badge.photoUrl && <Note message={t("advice.noPhoto")} action={addPhoto} />}
      {user.pendingPhotoUrl && <Note message={t("advice.photoWaiting")} />}
    </>
  );
}

export default function BadgeScreen() {
  const t = useTexts("common");
  const { user } = useSession();
  const { query, badge, photo } = useOwnBadge();
  useFullBrightness();

  return (
    <Screen narrow title={t("sections.badge")} onRefresh={query.refetch}>
      <Column style={styles.column}>
        {badge ? (
          <>
            <IdCard badge={badge} photo={photo} />
            <Advice badge={badge} />
          </>
        ) : (
          <Awaited query={query} skeleton={<SkeletonBlock height={500} />} />
        )}
        {user.role === "promoter" && <DoorDocuments />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", flexGrow: 1, maxWidth: 380, width: "100%" },
});
