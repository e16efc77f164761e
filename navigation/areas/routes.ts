import type { Area } from "../area";

export const routes: Area = { screens: [] };
