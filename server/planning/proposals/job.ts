import { setTimeout as sleep } from "node:timers/promises";
import { Problem } from "@shelftrail/domain/problem";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadCompany } from "../../accounts/records";
import type { Tx } from "../../db/transaction";
import { fairGate } from "../../fairGate";
import { enqueue, type Job, type JobContext } from "../../jobs/job";
import { runThread } from "../../jobs/thread";
import type { TeamPlan, TeamTask } from "../../solver/team/task";
import { LEAST_VISITS_FOR_RIVALS } from "../../solver/team/thorough";
import { presentAt } from "../placing/present";
import { prepare } from "./prepare";
import { draftAhead } from "./repeatsAhead";

/** Today is planned from so much later, to leave time for solving and for a look at the result. */
const LEAD_MIN = 15;
const RESTART_AFTER_MS = 1000;
const REPORT_EVERY_MS = 500;
/** A proposal whose process died this often is not tried again. */
const MOST_ATTEMPTS = 3;

/** One search that takes every core, and a small one beside it; or else a few small ones. */
const LARGE_COST = 3;
const solving = fairGate({ total: LARGE_COST + 1, each: LARGE_COST });

interface Payload {
  companyId: string;
  id: string;
}

export const workOutProposal: Job<Payload> = {
  name: "work_out_proposal",
  lane: "solving",
  async run(payload, context) {
    const inCompany = (work: (tx: Tx) => Promise<unknown>) =>
      context.database.inCompany(payload.companyId, work);
    try {
      await solve(payload, context);
    } catch (err) {
      if (context.signal.aborted) {
        await inCompany(async (tx) => {
          await whileRunning(tx, payload.id).set({ attempts: 0 }).execute();
          await enqueue(tx, workOutProposal, [payload], { delayMs: RESTART_AFTER_MS });
        });
      } else if (err instanceof Problem || err instanceof Unsolvable) {
        context.log.warn({ err }, "A proposal failed");
        await inCompany((tx) => whileRunning(tx, payload.id).set({ status: "failed" }).execute());
      } else throw err;
    }
  },
};

/** Another try would end the same way, unlike one after the database went away. */
class Unsolvable extends Error {}

const unsolvable = (error: Error) => Promise.reject(new Unsolvable(error.stack));

const whileRunning = (tx: Tx, id: string) =>
  tx.db.updateTable("proposals").where("id", "=", id).where("status", "=", "running");

async function solve({ companyId, id }: Payload, { database, clock, signal }: JobContext) {
  const begun = await database.inCompany(companyId, (tx) =>
    whileRunning(tx, id)
      .set((eb) => ({ attempts: eb("attempts", "+", 1), progress: 0 }))
      .returning(["request", "attempts"])
      .executeTakeFirst(),
  );
  if (!begun) return;
  if (begun.attempts > MOST_ATTEMPTS) throw new Unsolvable("It was interrupted too often");

  const { request } = begun;
  const transact = <Value>(work: (tx: Tx) => Promise<Value>) => database.inCompany(companyId, work);
  const present = presentAt((await transact(loadCompany)).timezone, clock.now(), LEAD_MIN);
  if (request.fill || request.fromContracts)
    await draftAhead({ transact, today: present.today }, request);
  const { task, resultOf } = await transact((tx) => prepare(tx, present, request));
  const plan = await planWhileWanted(companyId, task, signal, (progress) =>
    database.inCompany(companyId, async (tx) => {
      const { numUpdatedRows } = await whileRunning(tx, id).set({ progress }).executeTakeFirst();
      return numUpdatedRows > 0;
    }),
  );
  if (!plan) return;

  const result = JSON.stringify(await resultOf(plan).catch(unsolvable));
  await database.inCompany(companyId, (tx) =>
    whileRunning(tx, id).set({ status: "done", progress: 1, result }).execute(),
  );
}

/**
 * Runs the solver on a thread, and gives null as soon as `report` says that the proposal is gone.
 * That is how a cancellation arrives, whichever process received it.
 */
async function planWhileWanted(
  companyId: string,
  task: TeamTask,
  stopping: AbortSignal,
  report: (progress: number) => Promise<boolean>,
) {
  const over = new AbortController();
  let progress = 0;
  async function untilCancelled() {
    do await sleep(REPORT_EVERY_MS, null, { signal: over.signal });
    while (await report(progress).catch(() => true));
    return null;
  }
  const search = () =>
    runThread<TeamTask, TeamPlan>("solver/planTeam", task, {
      signal: AbortSignal.any([stopping, over.signal]),
      onProgress: (share) => (progress = share),
    });
  const large = sumOf(task.needs, ({ times }) => times) >= LEAST_VISITS_FOR_RIVALS;
  const planning = solving.run(companyId, search, large ? LARGE_COST : 1).catch(unsolvable);
  return Promise.race([planning, untilCancelled()]).finally(() => over.abort());
}
