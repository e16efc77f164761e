import { dayIn } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import type { Services } from "../services";

/** A company's date, and the way into as many of its transactions as the work needs. */
export interface CompanyDay {
  today: string;
  transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

/** Runs `work` for each company. One company's failure does not stop the rest. */
export async function forEachCompany(
  { database, clock, log }: Services,
  work: (company: CompanyDay) => Promise<unknown>,
): Promise<void> {
  for (const { id, timezone } of await database.privileged.companies()) {
    try {
      const today = dayIn(timezone, clock.now());
      await work({ today, transact: (step) => database.inCompany(id, step) });
    } catch (err) {
      log.error({ err, companyId: id }, "A recurring job failed for one company");
    }
  }
}

/** The same, in one transaction of each company's. */
export const inEachCompany = (
  services: Services,
  work: (tx: Tx, today: string) => Promise<unknown>,
) => forEachCompany(services, ({ transact, today }) => transact((tx) => work(tx, today)));
