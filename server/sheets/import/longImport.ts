import { importInterrupted } from "@shelftrail/domain/api/importProblems";
import { getImport, IMPORT_CALLS, type ImportReport } from "@shelftrail/domain/api/imports";
import { notFound } from "@shelftrail/domain/api/problems";
import { Problem } from "@shelftrail/domain/problem";
import { roleAllows } from "@shelftrail/domain/rules/access";
import { DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { sql } from "kysely";
import type { Tx } from "../../db/transaction";
import { handle, type Transact } from "../../http/handler";
import { enqueue, type Job, type JobContext } from "../../jobs/job";
import type { ParsedSheet } from "../read/parseSheet";
import { prepareImport, reportOf, type Importer, type ImportOrder } from "./importer";

type Payload = ImportOrder & { id: string };

const PROGRESS_EVERY_MS = 300;

/**
 * With no sign of life for this long, from it or from one that it may be waiting behind, its process
 * was killed. It is then told as failed, and never resumed.
 */
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

export async function findImport({ db }: Tx, id: string, now: Date) {
  const found = await db
    .selectFrom("imports")
    .selectAll()
    .select(
      sql<string>`(select max(touched_at) from imports ahead where ahead.seq <= imports.seq)`.as(
        "lastSign",
      ),
    )
    .where("id", "=", id)
    .executeTakeFirst();
  if (!found) return undefined;
  const isSilent = now.getTime() - Date.parse(found.lastSign) > ABANDONED_AFTER_MS;
  return { ...found, isAbandoned: found.report.status === "running" && isSilent };
}

/** False if the import had ended already. */
export async function finish({ db }: Tx, id: string, report: ImportReport) {
  const { numUpdatedRows } = await db
    .updateTable("imports")
    .set({ progress: 1, report: JSON.stringify(report) })
    .where("id", "=", id)
    .where("progress", "<", 1)
    .executeTakeFirstOrThrow();
  await db.deleteFrom("importBatches").where("importId", "=", id).execute();
  return numUpdatedRows > 0;
}

/** Saves progress now and then, and never makes the import wait for that. */
function progressSaver(id: string, transact: Transact, { clock, signal, log }: JobContext) {
  let savedAt = 0;
  return (share: number) => {
    signal.throwIfAborted();
    if (performance.now() - savedAt < PROGRESS_EVERY_MS) return;
    savedAt = performance.now();
    const change = { progress: Math.min(share, 0.99), touchedAt: clock.now() };
    transact(({ db }) =>
      db
        .updateTable("imports")
        .set(change)
        .where("id", "=", id)
        .where("progress", "<", 1)
        .execute(),
    ).catch((err: unknown) => log.warn({ err }, "An import's progress was not saved"));
  };
}

export const importJob = <Values>(importer: Importer<Values>): Job<Payload> => ({
  name: `import_${importer.kind}`,
  lane: "imports",
  maxAttempts: 3,
  // Someone is watching.
  priority: -1,
  async run({ id, ...order }, services) {
    const transact: Transact = (work) => services.database.inCompany(order.actor.companyId, work);
    const found = await transact((tx) => findImport(tx, id, services.clock.now()));
    if (found?.report.status !== "running") return;
    try {
      if (found.isAbandoned) throw importInterrupted();
      const batches = await transact(({ db }) =>
        db
          .selectFrom("importBatches")
          .select("rows")
          .where("importId", "=", id)
          .orderBy("seq")
          .execute(),
      );
      const onProgress = progressSaver(id, transact, services);
      const store = await prepareImport(
        importer,
        batches.map(({ rows }) => rows),
        { ...order, services, transact, onProgress },
      );
      await transact(async (tx) => {
        const report = reportOf(found.report, order.dryRun, await store(tx));
        if (!(await finish(tx, id, report))) throw importInterrupted();
      });
    } catch (err) {
      // A process that is stopping leaves the import to the next one.
      if (services.signal.aborted) throw err;
      if (!(err instanceof Problem)) services.log.error({ err }, "An import failed");
      const error = (err instanceof Problem ? err : importInterrupted()).toBody(order.language);
      await transact((tx) => finish(tx, id, { ...found.report, status: "failed", error }));
    }
  },
});

export async function queueImport<Values>(
  tx: Tx,
  importer: Importer<Values>,
  { outline, batches }: ParsedSheet,
  order: ImportOrder,
  now: Date,
): Promise<ImportReport> {
  const report = {
    ...reportOf(outline, order.dryRun, { rows: [] }),
    status: "running",
    progress: 0,
  } as const;
  await tx.db
    .deleteFrom("imports")
    .where("touchedAt", "<", new Date(now.getTime() - DAY_MS).toISOString())
    .execute();
  const { id } = await tx.db
    .insertInto("imports")
    .values({ kind: importer.kind, touchedAt: now, report: JSON.stringify(report) })
    .returning("id")
    .executeTakeFirstOrThrow();
  for (const [seq, rows] of batches.entries()) {
    await tx.db.insertInto("importBatches").values({ importId: id, seq, rows }).execute();
  }
  await enqueue(tx, importJob(importer), [{ id, ...order }]);
  return { ...report, id };
}

export const followImport = handle(
  getImport,
  async ({ tx, actor, params: { id }, now, language }) => {
    const found = await findImport(tx, id, now);
    if (!found || !roleAllows(actor.role, IMPORT_CALLS[found.kind].access)) throw notFound();
    const report = { ...found.report, id, progress: found.progress };
    return found.isAbandoned || (report.status === "failed" && !report.error)
      ? { ...report, status: "failed" as const, error: importInterrupted().toBody(language) }
      : report;
  },
);
