import type { Area } from "../area";

export const reports: Area = { screens: [] };
