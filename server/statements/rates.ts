import {
  getRates,
  updateRates,
  type DatedRates,
  type OwnRates,
  type Rates,
} from "@shelftrail/domain/api/statements";
import { daysOf } from "@shelftrail/domain/rules/dates";
import { monthOn } from "@shelftrail/domain/rules/months";
import { newRatesStart, sameRates } from "@shelftrail/domain/rules/rates";
import { loadUser } from "../accounts/records";
import { differences, logChange } from "../audit/log";
import type { StoredRates } from "../db/tables/months";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import { holdStill, type Month } from "./month";

export const presentRates = ({ db }: Tx) =>
  db.selectFrom("rates").select(["id", "visitCents", "kmCents", "startsOn", "earlier"]).execute();

/** The newest first. */
const historyOf = ({ visitCents, kmCents, startsOn = null, earlier = [] }: StoredRates) => [
  { visitCents, kmCents, startsOn },
  ...earlier,
];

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
  const byId = (rates: StoredRates[]) => new Map(rates.map((own) => [own.id, historyOf(own)]));
  const whenClosed = new Map(closings.map((closing) => [closing.month, byId(closing.rates)]));
  const now = byId(present);

  return (promoterId: string, day: string): Rates => {
    const histories = whenClosed.get(monthOn(day)) ?? now;
    const [own, usual] = [promoterId, tx.companyId].map((id) =>
      histories.get(id)?.find(({ startsOn }) => startsOn === null || startsOn <= day),
    );
    return {
      visitCents: own?.visitCents ?? usual?.visitCents ?? null,
      kmCents: own?.kmCents ?? usual?.kmCents ?? null,
    };
  };
}

/** Finds a promoter's rates on the month's first day, and each change after it. */
export async function monthRatesFinder(tx: Tx, month: Month) {
  const ratesOf = await rateFinder(tx, month);
  const days = daysOf(month.from, month.to);
  return (promoterId: string) => {
    const daily = days.map((startsOn) => ({ ...ratesOf(promoterId, startsOn), startsOn }));
    return {
      rates: daily[0],
      rateChanges: daily.slice(1).filter((rates, before) => !sameRates(rates, daily[before])),
    };
  };
}

async function loadRates(tx: Tx, id: string): Promise<OwnRates> {
  if (id !== tx.companyId) await loadUser(tx, id);
  const set = await tx.db.selectFrom("rates").selectAll().where("id", "=", id).executeTakeFirst();
  return set ?? { id, visitCents: null, kmCents: null, startsOn: null, earlier: [], version: 0 };
}

/** New rates replace all from their day on. The present ones, given another day, move there. */
function withRates(history: DatedRates[], next: DatedRates) {
  const kept = history
    .slice(sameRates(history[0], next) ? 1 : 0)
    .filter(({ startsOn }) => (startsOn ?? "") < (next.startsOn ?? ""));
  return kept.length > 0 && sameRates(kept[0], next) ? kept : [next, ...kept];
}

const show = handle(getRates, ({ tx, params }) => loadRates(tx, params.id));

const change = handle(updateRates, async ({ tx, actor, params: { id }, body }) => {
  // Changes of rates take turns with each other, and with the closing of a month.
  await holdStill(tx, "terms");
  const [before, usual] = await Promise.all([loadRates(tx, id), loadRates(tx, tx.companyId)]);
  checkVersion(body.version, before);
  const { visitCents = before.visitCents, kmCents = before.kmCents } = body;
  const rates = { visitCents, kmCents };
  const { startsOn = newRatesStart(rates, before, usual, actor.today) } = body;
  const [latest, ...earlier] = withRates(historyOf(before), { ...rates, startsOn });

  const row = { id, ...latest, earlier: JSON.stringify(earlier) };
  const after = await tx.db
    .insertInto("rates")
    .values(row)
    .onConflict((set) => set.columns(["companyId", "id"]).doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
  const changes = differences(before, after, ["visitCents", "kmCents", "startsOn"]);
  if (Object.keys(changes).length > 0) {
    await logChange(tx, actor.id, {
      action: "rates_changed",
      userId: id === tx.companyId ? undefined : id,
      changes: { ...changes, startsOn: { to: startsOn } },
    });
  }
  return after;
});

export const rateHandlers = [show, change];
