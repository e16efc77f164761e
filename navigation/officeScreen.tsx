import type { ComponentType } from "react";
import * as screens from "./officeScreens";

const OFFICE: Record<string, unknown> = screens;

export const officeScreen = (name: keyof typeof screens) => OFFICE[name] as ComponentType;
