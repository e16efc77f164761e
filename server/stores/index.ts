import type { Subject } from "../subject";

export const stores: Subject = { handlers: [] };
