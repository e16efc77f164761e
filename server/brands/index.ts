import type { Subject } from "../subject";
import { recordHandlers } from "./records";

export const brands: Subject = { handlers: recordHandlers };
