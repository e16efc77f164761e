import type { Area } from "../area";

export const team: Area = { screens: [] };
