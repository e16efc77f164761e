import type { Subject } from "../subject";
import { bindDevice } from "./devices";
import { pushJobs } from "./push";
import { routeNoticeJobs } from "./routeNotices";

export const notices: Subject = { handlers: [bindDevice], jobs: [...routeNoticeJobs, ...pushJobs] };
