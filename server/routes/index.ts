import type { Subject } from "../subject";
import { editHandlers } from "./edit";
import { optimize } from "./optimize";
import { readHandlers } from "./read";
import { retimeRoutes } from "./retime";
import { clearRetiredTemplate, retireTemplate } from "./retireTemplate";
import { stopHandlers } from "./stops";
import { withdrawCopies } from "./withdrawCopies";

export const routes: Subject = {
  handlers: [...readHandlers, ...editHandlers, optimize, ...stopHandlers, retireTemplate],
  jobs: [retimeRoutes, clearRetiredTemplate, withdrawCopies],
};
