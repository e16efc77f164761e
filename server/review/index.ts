import type { Subject } from "../subject";
import { list } from "./list";
import { verdicts } from "./verdicts";

export const review: Subject = { handlers: [list, verdicts] };
