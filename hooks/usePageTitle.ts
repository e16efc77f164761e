import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";

/** Names the screen in a browser's tab and history. */
export function usePageTitle(title: string) {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);
}
