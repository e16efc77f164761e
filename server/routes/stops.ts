import { randomUUID } from "node:crypto";
import { notFound } from "@shelftrail/domain/api/problems";
import { routeChanged } from "@shelftrail/domain/api/routeProblems";
import { addStop, removeStop, updateStop } from "@shelftrail/domain/api/routes";
import { sql, type NotNull } from "kysely";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { lockRoute, lockRoutes, startPlanning } from "./held";
import { asCopy } from "./move";
import { onceIfUrgent } from "./parts";
import type { StoredRoute, PlannedStop } from "./plan";
import { saveRoutes } from "./save";

/** A visit that a promoter added is on no route, and so is no stop. */
const visits = (tx: Tx) =>
  tx.db
    .selectFrom("visits")
    .selectAll()
    .where("routeId", "is not", null)
    .$narrowType<{ routeId: NotNull }>();

const findStop = (tx: Tx, id: string) =>
  visits(tx)
    .where("id", "=", id)
    .where(sql<boolean>`(not cancelled or waiting)`)
    .executeTakeFirstOrThrow(() => notFound());

const having = (before: StoredRoute, stops: PlannedStop[]) => ({
  before,
  after: { ...before, stops },
});

const without = (route: StoredRoute, visitId: string) =>
  having(
    route,
    route.stops.filter(({ id }) => id !== visitId),
  );

const add = handle(addStop, async ({ tx, actor, body: { id, routeId, ...stop } }) => {
  const planning = await startPlanning(tx, actor.today);
  return createOnce(tx, id, {
    find: (visitId) => visits(tx).where("id", "=", visitId).executeTakeFirst(),
    async create(newId) {
      const route = await lockRoute(planning, routeId);
      await saveRoutes(planning, [
        having(route, [...route.stops, onceIfUrgent({ ...stop, newId })]),
      ]);
      return findStop(tx, newId);
    },
  });
});

const update = handle(updateStop, async ({ tx, actor, params, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const visit = await findStop(tx, params.id);
  const { version, routeId = visit.routeId, ...fields } = body;
  const routes = await lockRoutes(planning, [visit.routeId, routeId]);
  const [from, to] = [visit.routeId, routeId].map((wanted) =>
    routes.find(({ id }) => id === wanted),
  );
  const held = from?.stops.find(({ id }) => id === visit.id);
  if (!from || !to || !held) throw notFound();
  checkVersion(version, from, routeChanged);

  const changed = { ...held, ...fields, newId: randomUUID() };
  const edits =
    from === to
      ? [
          having(
            from,
            from.stops.map((stop) => (stop === held ? changed : stop)),
          ),
        ]
      : [without(from, held.id), having(to, [...to.stops, { ...asCopy(changed), moved: false }])];
  await saveRoutes(planning, edits);
  return visits(tx)
    .where("id", "in", [held.id, changed.newId])
    .where("cancelled", "=", false)
    .executeTakeFirstOrThrow();
});

const giveUpWaiting = statement("update visits set waiting = false where id = $1");

const remove = handle(removeStop, async ({ tx, actor, params, query }) => {
  const planning = await startPlanning(tx, actor.today);
  const { id, routeId, cancelled } = await findStop(tx, params.id);
  const route = await lockRoute(planning, routeId, query.version);
  if (cancelled) await tx.run(giveUpWaiting, [id]);
  else await saveRoutes(planning, [without(route, id)]);
});

export const stopHandlers = [add, update, remove];
