import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from "@react-navigation/native";
import type { NavigationAction } from "@react-navigation/native";
import type { StackParams } from "../types/navigation";
import type { Place } from "./links";
import { isKeptSection } from "./sections";

export const navigationRef = createNavigationContainerRef<StackParams>();

const isUnderDetail = (name: string) =>
  isKeptSection(name) && navigationRef.getRootState()?.index !== 0;

/** Shows any screen from anywhere. A section closes the details that are open above it. */
export function openPlace({ name, params }: Place) {
  if (isUnderDetail(name)) {
    navigationRef.dispatch(
      StackActions.popTo("Sections", { screen: name, params, merge: !params }),
    );
  } else {
    navigationRef.dispatch(CommonActions.navigate(name, params, { merge: !params }));
  }
}

/**
 * Lets a detail name a section as it would any screen, although the tabs lie beneath it. With
 * parameters, as for one store's history, the section opens on top, so that Back returns.
 */
export function redirectToSection({ type, payload }: NavigationAction) {
  const { name = "", params } = (payload ?? {}) as Partial<Place>;
  if (!isUnderDetail(name)) return;
  if (type === "NAVIGATE" && params) {
    navigationRef.dispatch(StackActions.push("Sections", { screen: name, params }));
  } else {
    openPlace({ name, params });
  }
}
