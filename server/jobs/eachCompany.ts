import { dayIn } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import type { Services } from "../services";

/** Runs `work` in a transaction of each company's. One company's failure does not stop the rest. */
export async function inEachCompany(
  { database, clock, log }: Services,
  work: (tx: Tx, today: string) => Promise<unknown>,
): Promise<void> {
  for (const { id, timezone } of await database.privileged.companies()) {
    try {
      await database.inCompany(id, (tx) => work(tx, dayIn(timezone, clock.now())));
    } catch (err) {
      log.error({ err, companyId: id }, "A recurring job failed for one company");
    }
  }
}
