import type { ComponentType } from "react";
import type { ScreenName } from "../types/navigation";
import { FIELD_SCREENS } from "./fieldScreens";
import { officeScreen } from "./officeScreen";

const isForField = (name: string): name is keyof typeof FIELD_SCREENS => name in FIELD_SCREENS;
const found: Partial<Record<ScreenName, ComponentType>> = {};

/** For `getComponent`, so that a screen's code first runs when it is opened. */
export const screenOf = (name: ScreenName): ComponentType =>
  (found[name] ??= isForField(name) ? FIELD_SCREENS[name]().default : officeScreen(name));
