import type { Subject } from "../subject";
import { close } from "./closing";
import { downloadHandlers } from "./downloads";
import { looseEnds } from "./looseEnds";
import { rateHandlers } from "./rates";
import { readHandlers } from "./reads";

export const statements: Subject = {
  handlers: [...readHandlers, ...downloadHandlers, ...rateHandlers, looseEnds, close],
};
