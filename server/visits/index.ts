import type { Subject } from "../subject";
import { download } from "./download";
import { midnightSweep } from "./sweep";
import { syncHandlers } from "./sync";
import { today } from "./today";

export const visits: Subject = {
  handlers: [today, ...syncHandlers, download],
  jobs: [midnightSweep],
};
