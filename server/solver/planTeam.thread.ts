import { serveThread } from "../jobs/thread";
import { planTeam } from "./team/planTeam";

await serveThread(planTeam);
