import { notFound } from "@shelftrail/domain/api/problems";
import {
  createStore,
  deleteStore,
  getStore,
  storeCodeTaken,
  storeHasVisits,
  updateStore,
} from "@shelftrail/domain/api/stores";
import { chainKey } from "@shelftrail/domain/rules/storeKeys";
import { whereabouts } from "../addresses/whereabouts";
import { onViolation } from "../db/errors";
import type { Tx } from "../db/transaction";
import { handle, handleInSteps } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { followsAddress, pinAfterAddress } from "./pins";

const codeTaken = onViolation("stores_code", storeCodeTaken);

const selectStore = ({ db }: Tx, id: string) =>
  db.selectFrom("stores").selectAll().where("id", "=", id);

/** How many visits from today on each of these stores still has, if it has any. */
export async function plannedVisits({ db }: Tx, storeIds: string[], today: string) {
  const rows = await db
    .selectFrom("visits")
    .select((eb) => ["storeId", eb.fn.countAll<number>().as("visits")])
    .where((eb) => eb("storeId", "=", eb.fn.any(eb.val(storeIds))))
    .where("date", ">=", today)
    .where("status", "=", "pending")
    .where("cancelled", "=", false)
    .groupBy("storeId")
    .execute();
  return new Map(rows.map(({ storeId, visits }) => [storeId, visits]));
}

/** Throws if the store is on a route from today on, and keeps it off new ones until the commit. */
async function holdUnplanned(tx: Tx, id: string, today: string, version: number | undefined) {
  const store = await selectStore(tx, id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  checkVersion(version, store);
  const visits = (await plannedVisits(tx, [id], today)).get(id);
  if (visits) throw storeHasVisits({ visits });
}

/** A chain as its other stores spell it. */
async function usualSpelling({ db }: Tx, chain: string | null | undefined) {
  if (!chainKey(chain)) return chain;
  const sibling = await db
    .selectFrom("stores")
    .select("chain")
    .where("chainKey", "=", chainKey(chain))
    .limit(1)
    .executeTakeFirst();
  return sibling?.chain ?? chain;
}

const create = handle(createStore, ({ tx, body }) =>
  createOnce(tx, body.id, {
    find: (id) => selectStore(tx, id).executeTakeFirst(),
    create: async (id) =>
      tx.db
        .insertInto("stores")
        .values({
          pinSource: body.pinConfirmed === false ? "address" : "given",
          ...body,
          id,
          chain: await usualSpelling(tx, body.chain),
        })
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(codeTaken),
  }),
);

const findStore = (tx: Tx, id: string) =>
  selectStore(tx, id).executeTakeFirstOrThrow(() => notFound());

const read = handle(getStore, ({ tx, params }) => findStore(tx, params.id));

const update = handleInSteps(updateStore, async (call) => {
  const { transact, actor, params, services, now } = call;
  const { version, ...body } = call.body;
  const { address = "" } = body;
  const movesPin = (store: { lat: number; lon: number }) =>
    (body.lat ?? store.lat) !== store.lat || (body.lon ?? store.lon) !== store.lon;

  async function lookUp() {
    const store = address && (await transact((tx) => findStore(tx, params.id)));
    if (!store || movesPin(store) || !followsAddress(store, address)) return undefined;
    const near = await whereabouts(transact, services.planner, actor.timezone);
    // The space says that the last word is finished.
    return (await services.planner.findAddresses(`${address} `, [store, ...near])).at(0);
  }
  const hit = await lookUp();

  return transact(async (tx) => {
    if (body.active === false) await holdUnplanned(tx, params.id, actor.today, version);
    const before = await selectStore(tx, params.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound());
    checkVersion(version, before);

    // Another spelling of its own chain is a correction, for all of that chain's stores.
    if (
      before.chainKey &&
      body.chain !== before.chain &&
      chainKey(body.chain) === before.chainKey
    ) {
      await tx.db
        .updateTable("stores")
        .set({ chain: body.chain })
        .where("chainKey", "=", before.chainKey)
        .execute();
    }
    // A record that is sent back whole says nothing new of its pin.
    const vouches = body.pinConfirmed && (body.lat === undefined || !before.pinConfirmed);
    const keptSource = before.pinSource === "address" && !hit ? "address" : "given";
    const pin = movesPin(before)
      ? { pinConfirmed: true, pinSource: body.pinSource ?? "given", pinReviewedAt: now }
      : vouches
        ? ({ pinConfirmed: true, pinSource: keptSource } as const)
        : { ...pinAfterAddress(before, address, hit), pinReviewedAt: hit && now };
    return tx.db
      .updateTable("stores")
      .set({
        ...body,
        ...pin,
        pinConfirmed: pin.pinConfirmed && body.pinConfirmed !== false,
        chain: await usualSpelling(tx, body.chain),
      })
      .where("id", "=", params.id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(codeTaken);
  });
});

const remove = handle(deleteStore, async ({ tx, actor, params: { id }, query }) => {
  await holdUnplanned(tx, id, actor.today, query.version);
  const usedIn = (table: "visits" | "contracts") =>
    tx.db.selectFrom(table).select("id").where("storeId", "=", id).limit(1).executeTakeFirst();
  if ((await usedIn("visits")) ?? (await usedIn("contracts")))
    await tx.db.updateTable("stores").set({ active: false }).where("id", "=", id).execute();
  else await tx.db.deleteFrom("stores").where("id", "=", id).execute();
});

export const recordHandlers = [create, read, update, remove];
