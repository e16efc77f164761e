import type { Area } from "../area";

export const documents: Area = { screens: [] };
