import type { Subject } from "../subject";

export const reports: Subject = { handlers: [] };
