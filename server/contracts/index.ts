import type { Subject } from "../subject";
import { coverageHandlers } from "./coverage";
import { recordHandlers } from "./records";
import { surplusHandlers } from "./surplus";

export const contracts: Subject = {
  handlers: [...recordHandlers, ...surplusHandlers, ...coverageHandlers],
};
