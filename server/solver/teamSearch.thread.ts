import { serveThread } from "../jobs/thread";
import { runSearch } from "./team/thorough";

await serveThread(runSearch);
