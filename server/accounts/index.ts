import type { Subject } from "../subject";

export const accounts: Subject = { handlers: [] };
