import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Names the screen in a browser's tab and history. */
export function usePageTitle(title: string) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
