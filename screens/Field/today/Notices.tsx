import { useNavigation } from "@react-navigation/native";
import type { Today } from "@shelftrail/domain/api/today";
import { needsUpdate } from "@shelftrail/domain/rules/appVersion";
import { Platform } from "react-native";
import { Note } from "../../../components";
import { APP_VERSION } from "../../../constants/env";
import { useTexts } from "../../../hooks";
import { useUnsent } from "../../../hooks/useUnsent";
import OthersNote from "../unsent/OthersNote";

/** What a promoter must know before going on with a day. */
export default function Notices({ plan, date }: { plan: Today | undefined; date: string }) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const { flagged, refused, unreadable } = useUnsent();
  const troubled = flagged + refused + unreadable;
  const inBrowser = Platform.OS === "web";

  return (
    <>
      {troubled > 0 && (
        <Note
          tone="error"
          message={t("unsent.attention", { count: troubled })}
          action={{
            label: t("unsent.review"),
            onPress: () => navigation.navigate("UnsentWorkScreen"),
          }}
        />
      )}
      <OthersNote />
      {needsUpdate(APP_VERSION, plan?.minAppVersion) && (
        <Note
          tone="waiting"
          icon="cellphone-arrow-down"
          title={t("update.title")}
          message={t(inBrowser ? "update.askedInBrowser" : "update.asked")}
          action={inBrowser && { label: t("update.reload"), onPress: () => location.reload() }}
        />
      )}
      {plan?.withdrawn
        .filter((stop) => stop.date === date)
        .map(({ visitId, storeName: store, doneBy: name }) => (
          <Note key={visitId} message={t("today.withdrawn", { store, name })} />
        ))}
    </>
  );
}
