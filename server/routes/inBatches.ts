import { dayIn } from "@shelftrail/domain/rules/dates";
import { inBatches } from "../jobs/batches";
import type { JobContext } from "../jobs/job";
import { idsOf, startPlanning, type Planning } from "./held";
import { ROUTES_A_BATCH } from "./rows";

/** For jobs: one transaction that may change a company's plans. Nothing happens if the company is gone. */
export const whilePlanning = <Value>(
  { database, clock }: JobContext,
  companyId: string,
  work: (planning: Planning) => Promise<Value>,
) =>
  database.inCompany(companyId, async (tx) => {
    const company = await tx.db.selectFrom("companies").select("timezone").executeTakeFirst();
    return company && work(await startPlanning(tx, dayIn(company.timezone, clock.now())));
  });

/**
 * For jobs: changes the routes that `find` gives, a batch to a transaction, or every phone of a
 * large company would wait until the last route.
 */
export async function changeRoutesInBatches<Result>(
  context: JobContext,
  companyId: string,
  find: (planning: Planning) => Promise<{ id: string }[]>,
  change: (planning: Planning, routeIds: string[]) => Promise<Result>,
) {
  const results = [];
  for (const batch of inBatches(
    (await whilePlanning(context, companyId, find)) ?? [],
    ROUTES_A_BATCH,
  )) {
    context.signal.throwIfAborted();
    results.push(
      await whilePlanning(context, companyId, (planning) => change(planning, idsOf(batch))),
    );
  }
  return results;
}
