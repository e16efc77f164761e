import type { Subject } from "../subject";

export const routes: Subject = { handlers: [] };
