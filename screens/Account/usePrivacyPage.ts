import { openPrivacyPage } from "@shelftrail/domain/api/privacy";
import { Linking } from "react-native";
import { errorMessage, toast } from "../../components";
import { useLanguage, useServices } from "../../hooks";

/** Gives a function that opens the server's privacy page in the browser. */
export function usePrivacyPage() {
  const url = useServices().api.urlOf(openPrivacyPage, { query: { language: useLanguage() } });
  return () => Linking.openURL(url).catch((error: unknown) => toast.error(errorMessage(error)));
}
