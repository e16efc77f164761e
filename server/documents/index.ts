import type { Subject } from "../subject";

export const documents: Subject = { handlers: [] };
