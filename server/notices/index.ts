import type { Subject } from "../subject";

export const notices: Subject = { handlers: [] };
