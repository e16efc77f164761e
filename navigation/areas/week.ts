import type { Area } from "../area";

export const week: Area = { screens: [] };
