import type { Subject } from "../subject";

export const templates: Subject = { handlers: [] };
