import type { Subject } from "../subject";
import { feedHandlers } from "./feeds";
import { linkHandlers } from "./links";
import { pageHandlers } from "./page";
import { servePhoto } from "./photoFile";

export const clients: Subject = {
  handlers: [...linkHandlers, ...pageHandlers, ...feedHandlers, servePhoto],
};
