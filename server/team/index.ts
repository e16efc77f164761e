import type { Subject } from "../subject";

export const team: Subject = { handlers: [] };
