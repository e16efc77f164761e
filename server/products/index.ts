import type { Subject } from "../subject";
import { readHandlers } from "./read";
import { writeHandlers } from "./write";

export const products: Subject = { handlers: [...readHandlers, ...writeHandlers] };
