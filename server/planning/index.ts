import type { Subject } from "../subject";

export const planning: Subject = { handlers: [] };
