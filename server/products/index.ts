import type { Subject } from "../subject";
import { readHandlers } from "./read";

export const products: Subject = { handlers: readHandlers };
