import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { phoneKey } from "@shelftrail/domain/rules/phone";
import type { Tx } from "../../db/transaction";
import { enqueue, type Job } from "../../jobs/job";
import { reportOf } from "./importer";
import { findImport, finish } from "./longImport";

/** Long enough for whoever follows an import to fetch its result. */
const READING_TIME = { delayMs: 5 * MINUTE_MS };

const NO_SHEET = { sheets: [], columns: [], mapping: {}, rows: 0 };

/** Waits for an import to end and for its result to be read, and then drops it. */
export const dropImport: Job<{ companyId: string; id: string; ended?: boolean }> = {
  name: "drop_import",
  run: ({ companyId, id, ended }, { database, clock }) =>
    database.inCompany(companyId, async (tx) => {
      if (ended) return void (await tx.db.deleteFrom("imports").where("id", "=", id).execute());
      const found = await findImport(tx, id, clock.now());
      const runs = found?.report.status === "running" && !found.isAbandoned;
      await enqueue(tx, dropImport, [{ companyId, id, ended: !runs }], READING_TIME);
    }),
};

interface Person {
  email: string;
  phoneKey: string | null;
}

async function lists({ db }: Tx, importId: string, person: Person) {
  const batches = await db
    .selectFrom("importBatches")
    .select("rows")
    .where("importId", "=", importId)
    .execute();
  return batches.some(({ rows }) =>
    (JSON.parse(rows) as { email?: string; phone?: string | null }[]).some(
      ({ email, phone }) =>
        (email && email === person.email) || (phone && phoneKey(phone) === person.phoneKey),
    ),
  );
}

/**
 * For when a person is erased: a sheet of any kind may name them, in any cell. Results are dropped,
 * those of imports under way once they have ended. Only a team sheet that lists the person is
 * interrupted, since it would invite them again.
 */
export async function forgetImports(tx: Tx, person: Person) {
  await tx.db.deleteFrom("imports").where("progress", "=", 1).execute();
  const running = await tx.db.selectFrom("imports").select(["id", "kind"]).execute();
  for (const { id, kind } of running) {
    if (kind === "team" && (await lists(tx, id, person)))
      await finish(tx, id, { ...reportOf(NO_SHEET, false, { rows: [] }), status: "failed" });
    else await enqueue(tx, dropImport, [{ companyId: tx.companyId, id }], READING_TIME);
  }
}
