import type { Subject } from "../subject";
import { figureHandlers } from "./figures";
import { list } from "./list";

export const findings: Subject = { handlers: [list, ...figureHandlers] };
