import type { Subject } from "../subject";
import { bindDevice } from "./devices";
import { pushJobs } from "./push";
import { mailRouteNotice } from "./routeNotices";

export const notices: Subject = { handlers: [bindDevice], jobs: [mailRouteNotice, ...pushJobs] };
