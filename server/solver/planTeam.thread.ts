import { availableParallelism } from "node:os";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { runThread, serveThread } from "../jobs/thread";
import { workAhead } from "../jobs/workAhead";
import { STAGES } from "./team/anneal";
import { planThoroughly, type Found, type Search } from "./team/thorough";
import type { TeamTask } from "./team/task";

const MOST_THREADS = 8;

async function runAll(searches: Search[], onProgress: (share: number) => void) {
  const threads = Math.min(MOST_THREADS, availableParallelism());
  const shares = searches.map(({ course }) => (course.stages?.[0] ?? 0) / STAGES);
  const start = (index: number) =>
    runThread<Search, Found>("solver/teamSearch", searches[index], {
      onProgress(share) {
        shares[index] = share;
        onProgress(sumOf(shares, (each) => each) / shares.length);
      },
    });
  const results = [];
  for await (const found of workAhead(searches.keys(), threads - 1, start)) results.push(found);
  return results;
}

await serveThread((task: TeamTask, onProgress) =>
  planThoroughly(task, (searches) => runAll(searches, onProgress), { onProgress }),
);
