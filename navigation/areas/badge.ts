import type { Area } from "../area";

export const badge: Area = { screens: [] };
