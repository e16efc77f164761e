import { notFound } from "@shelftrail/domain/api/problems";
import {
  createStore,
  deleteStore,
  getStore,
  storeCodeTaken,
  storeHasVisits,
  updateStore,
} from "@shelftrail/domain/api/stores";
import { onViolation } from "../db/errors";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";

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
async function holdUnplanned(tx: Tx, id: string, today: string) {
  await selectStore(tx, id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  const visits = (await plannedVisits(tx, [id], today)).get(id);
  if (visits) throw storeHasVisits({ visits });
}

const create = handle(createStore, ({ tx, body }) =>
  tx.db.insertInto("stores").values(body).returningAll().executeTakeFirstOrThrow().catch(codeTaken),
);

const read = handle(getStore, ({ tx, params }) =>
  selectStore(tx, params.id).executeTakeFirstOrThrow(() => notFound()),
);

const update = handle(updateStore, async ({ tx, actor, params: { id }, body, now }) => {
  if (body.active === false) await holdUnplanned(tx, id, actor.today);
  const before = await selectStore(tx, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  const { lat = before.lat, lon = before.lon } = body;
  const moved = lat !== before.lat || lon !== before.lon;
  return tx.db
    .updateTable("stores")
    .set({
      ...body,
      pinConfirmed: body.pinConfirmed ?? (moved || before.pinConfirmed),
      pinReviewedAt: moved ? now : undefined,
    })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(codeTaken);
});

const remove = handle(deleteStore, async ({ tx, actor, params: { id } }) => {
  await holdUnplanned(tx, id, actor.today);
  const visited = await tx.db
    .selectFrom("visits")
    .select("id")
    .where("storeId", "=", id)
    .limit(1)
    .executeTakeFirst();
  if (visited)
    await tx.db.updateTable("stores").set({ active: false }).where("id", "=", id).execute();
  else await tx.db.deleteFrom("stores").where("id", "=", id).execute();
});

export const recordHandlers = [create, read, update, remove];
