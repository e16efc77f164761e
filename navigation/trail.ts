import { Platform } from "react-native";

const KEY = "shelftrail.trail";

const tabStorage = () => (Platform.OS === "web" ? sessionStorage : undefined);

/** The paths of the open screens, lowest first. A browser's tab keeps them across a reload. */
export const trail = {
  read: () => tabStorage()?.getItem(KEY)?.split("\n") ?? [],
  write: (paths: string[]) => tabStorage()?.setItem(KEY, paths.join("\n")),
};
