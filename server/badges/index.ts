import type { Subject } from "../subject";

export const badges: Subject = { handlers: [] };
