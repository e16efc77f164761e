import type { Access } from "@shelftrail/domain/api/endpoint";
import type { ComponentType } from "react";
import type { ScreenName, ScreenProps } from "../types/navigation";

export type ScreenEntry = {
  [Name in ScreenName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    path: string;
    /** As for endpoints, or `guest` for only those who are not signed in. */
    access: Access | "guest";
    /** For a detail: the section that it belongs to, where Back leads when a link opened it. */
    parent?: ScreenName | ((params: Record<string, unknown>) => ScreenName);
  };
}[ScreenName];

export interface Area {
  screens: ScreenEntry[];
  /** Mounted beside the screens for as long as such a user is signed in, as to warm the cache. */
  companions?: { component: ComponentType; access: Access }[];
}
