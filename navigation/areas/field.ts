import type { Area } from "../area";

export const field: Area = { screens: [] };
