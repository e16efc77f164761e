import { getRates, updateRates, type Rates } from "@shelftrail/domain/api/statements";
import { monthOn } from "@shelftrail/domain/rules/months";
import { loadUser } from "../accounts/records";
import { differences, logEdit } from "../audit/log";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import { holdStill, type Month } from "./month";

export const presentRates = ({ db }: Tx) =>
  db.selectFrom("rates").select(["id", "visitCents", "kmCents"]).execute();

/** Finds a promoter's rates on a day of this month, or of one that it adjusts. */
export async function rateFinder(tx: Tx, month: Month) {
  const [present, closings] = await Promise.all([
    presentRates(tx),
    tx.db
      .selectFrom("closedMonths")
      .select(["month", "rates"])
      .where("month", "in", [month.month, ...month.adjusts])
      .execute(),
  ]);
  const byId = (rates: typeof present) => new Map(rates.map((own) => [own.id, own]));
  const whenClosed = new Map(closings.map((closing) => [closing.month, byId(closing.rates)]));
  const now = byId(present);

  return (promoterId: string, day: string): Rates => {
    const rates = whenClosed.get(monthOn(day)) ?? now;
    const [own, usual] = [rates.get(promoterId), rates.get(tx.companyId)];
    return {
      visitCents: own?.visitCents ?? usual?.visitCents ?? null,
      kmCents: own?.kmCents ?? usual?.kmCents ?? null,
    };
  };
}

async function loadRates(tx: Tx, id: string) {
  if (id !== tx.companyId) await loadUser(tx, id);
  const set = await tx.db.selectFrom("rates").selectAll().where("id", "=", id).executeTakeFirst();
  return set ?? { id, visitCents: null, kmCents: null, version: 0 };
}

const show = handle(getRates, ({ tx, params }) => loadRates(tx, params.id));

const change = handle(updateRates, async ({ tx, actor, params: { id }, body }) => {
  const { version, ...edits } = body;
  // Changes of rates take turns with each other, and with the closing of a month.
  await holdStill(tx, "terms");
  const before = await loadRates(tx, id);
  checkVersion(version, before);
  const after = await tx.db
    .insertInto("rates")
    .values({ id, ...edits })
    .onConflict((set) => set.columns(["companyId", "id"]).doUpdateSet({ id, ...edits }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await logEdit(tx, actor.id, {
    action: "rates_changed",
    userId: id === tx.companyId ? undefined : id,
    changes: differences(before, after, ["visitCents", "kmCents"]),
  });
  return after;
});

export const rateHandlers = [show, change];
