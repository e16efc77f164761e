import { PUSH_CHANNEL } from "@shelftrail/domain/api/accounts";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../locales";

export interface PushService {
  /** Null without permission or a project id. Rejects when offline. */
  token(mayAsk: boolean): Promise<string | null>;
  /** Gives the app path of each notice that is tapped, also of one that started the app. */
  onTap(listener: (path: string) => void): () => void;
  /** Tells of a notice that arrives while the app is open. */
  onArrival(listener: () => void): () => void;
  /** Takes the delivered notices off the phone, where the next user would read them. */
  clearNotices(): Promise<void>;
}

async function token(projectId: string | undefined, mayAsk: boolean) {
  if (!projectId) return null;
  // Android shows no permission prompt until a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
      name: i18n.t("account:pushChannel"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  let permission = await Notifications.getPermissionsAsync();
  if (!permission.granted && permission.canAskAgain && mayAsk)
    permission = await Notifications.requestPermissionsAsync();
  return permission.granted
    ? (await Notifications.getExpoPushTokenAsync({ projectId })).data
    : null;
}

function onTap(listener: (path: string) => void) {
  function follow(response: Notifications.NotificationResponse | null) {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== "string") return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }
  follow(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  return () => taps.remove();
}

function onArrival(listener: () => void) {
  const arrivals = Notifications.addNotificationReceivedListener(listener);
  return () => arrivals.remove();
}

export function createPushService(projectId: string | undefined): PushService | undefined {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    token: (mayAsk) => token(projectId, mayAsk),
    onTap,
    onArrival,
    clearNotices: Notifications.dismissAllNotificationsAsync,
  };
}
