import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from "@react-navigation/native";
import type { NavigationAction } from "@react-navigation/native";
import type { StackParams } from "../types/navigation";
import { isKeptSection } from "./sections";

export interface Place {
  name: string;
  params?: object;
}

export const navigationRef = createNavigationContainerRef<StackParams>();

const isUnderDetail = (name: string) =>
  isKeptSection(name) && navigationRef.getRootState()?.index !== 0;

/** Shows any screen from anywhere. A section closes the details that are open above it. */
export function actionFor({ name, params }: Place) {
  const merge = !params;
  if (isUnderDetail(name)) return StackActions.popTo("Sections", { screen: name, params, merge });
  const shown = navigationRef.getCurrentRoute();
  // A link to the screen that is open, such as a mailed one to "Check your e-mail", starts it afresh.
  const afresh = shown?.name === name && params && !isKeptSection(name);
  return afresh
    ? StackActions.replace(name, params)
    : CommonActions.navigate(name, params, { merge });
}

export const openPlace = (place: Place) => navigationRef.dispatch(actionFor(place));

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
