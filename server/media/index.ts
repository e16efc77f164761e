import type { Subject } from "../subject";
import { cleanupJobs } from "./cleanup";
import { upload } from "./upload";

export const media: Subject = { handlers: [upload], jobs: cleanupJobs };
