import { dayIn } from "@shelftrail/domain/rules/dates";
import { inBatches } from "../jobs/batches";
import type { JobContext } from "../jobs/job";
import { idsOf, startPlanning, type Planning } from "./held";
import { ROUTES_A_BATCH } from "./rows";

/**
 * For jobs: changes the routes that `find` gives, a batch to a transaction, or every phone of a
 * large company would wait until the last route.
 */
export async function changeRoutesInBatches<Result>(
  { database, clock, signal }: JobContext,
  companyId: string,
  find: (planning: Planning) => Promise<{ id: string }[]>,
  change: (planning: Planning, routeIds: string[]) => Promise<Result>,
) {
  const whilePlanning = <Value>(work: (planning: Planning) => Promise<Value>) =>
    database.inCompany(companyId, async (tx) => {
      const company = await tx.db.selectFrom("companies").select("timezone").executeTakeFirst();
      return company && work(await startPlanning(tx, dayIn(company.timezone, clock.now())));
    });

  const results = [];
  for (const batch of inBatches((await whilePlanning(find)) ?? [], ROUTES_A_BATCH)) {
    signal.throwIfAborted();
    results.push(await whilePlanning((planning) => change(planning, idsOf(batch))));
  }
  return results;
}
