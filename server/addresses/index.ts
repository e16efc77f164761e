import type { Subject } from "../subject";

export const addresses: Subject = { handlers: [] };
