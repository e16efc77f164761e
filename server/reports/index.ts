import type { Subject } from "../subject";
import { dashboard } from "./dashboard";
import { exceptionHandlers } from "./exceptions";
import { exportHandlers } from "./exports";
import { detail, history } from "./history";
import { gallery } from "./photos";
import { trend } from "./trend";

export const reports: Subject = {
  handlers: [history, detail, dashboard, trend, gallery, ...exceptionHandlers, ...exportHandlers],
};
