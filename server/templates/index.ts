import type { Subject } from "../subject";
import { list, show } from "./read";
import { create, update } from "./write";

export const templates: Subject = { handlers: [list, show, create, update] };
