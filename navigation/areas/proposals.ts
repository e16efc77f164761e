import type { Area } from "../area";

export const proposals: Area = { screens: [] };
