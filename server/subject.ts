import type { Handler } from "./http/handler";
import type { Job } from "./jobs/job";

/** What one folder of the server contributes. */
export interface Subject {
  handlers?: Handler[];
  jobs?: Job<never>[];
}
