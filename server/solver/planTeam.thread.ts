import { serveThread } from "../jobs/thread";
import { planTeam } from "./team/planTeam";
import type { TeamTask } from "./team/task";

await serveThread((task: TeamTask, onProgress) => planTeam(task, { onProgress }));
