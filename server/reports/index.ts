import type { Subject } from "../subject";
import { answerSummary } from "./answerSummary";
import { dashboard } from "./dashboard";
import { exceptionHandlers } from "./exceptions";
import { exportHandlers } from "./exports";
import { historyHandlers } from "./history";
import { lateNoticeJobs } from "./lateNotices";
import { gallery } from "./photos";
import { trend } from "./trend";

export const reports: Subject = {
  handlers: [
    ...historyHandlers,
    dashboard,
    trend,
    gallery,
    answerSummary,
    ...exceptionHandlers,
    ...exportHandlers,
  ],
  jobs: lateNoticeJobs,
};
