import type { Area } from "../area";

export const stores: Area = { screens: [] };
