import { Linking } from "react-native";
import type { SessionService } from "./session/sessionService";
import { slot, type KeyValueStore } from "./session/sessionStorage";

/**
 * Gives the function that reads the link which started the app. Android hands the same link over
 * each time it revives a killed app, so one that has already signed somebody in is left out.
 */
export function createLaunchLink(session: SessionService, secrets?: KeyValueStore) {
  const spent = slot<string>(secrets, "link");
  let link: string | null = null;

  session.subscribe(() => {
    if (session.era() === 0 || !link?.includes("code=")) return;
    void Promise.allSettled([spent.write(link)]);
    link = null;
  });

  return async () => {
    const given = await Linking.getInitialURL();
    link = given && given !== (await spent.read().catch(() => null)) ? given : null;
    return link;
  };
}
