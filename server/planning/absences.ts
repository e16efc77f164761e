import {
  alreadyAbsent,
  coversSelf,
  createAbsence,
  deleteAbsence,
  listAbsences,
} from "@shelftrail/domain/api/absences";
import { day, id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { pastDay } from "@shelftrail/domain/api/routeProblems";
import { checkRange, laterOf } from "@shelftrail/domain/rules/repeating";
import { z } from "zod";
import { readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";
import { followAbsences, selectAbsences } from "../routes/cover";
import { liveRoutes, startPlanning } from "../routes/held";
import { checkPromoter } from "../routes/setting";
import { generate } from "./generate";

const list = handle(listAbsences, async ({ tx, actor, query }) => {
  const after = readCursor(query, z.tuple([day, id]));
  let found = selectAbsences(tx).where("endsOn", ">=", actor.today);
  if (query.promoterId) found = found.where("promoterId", "=", query.promoterId);
  if (after)
    found = found.where((eb) =>
      eb(eb.refTuple("startsOn", "absences.id"), ">", eb.tuple(...after)),
    );
  const rows = await found
    .orderBy("startsOn")
    .orderBy("absences.id")
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (absence) => [absence.from, absence.id]);
});

const create = handle(createAbsence, async ({ tx, actor, body }) => {
  const { promoterId, coverId, from, to } = body;
  checkRange(body);
  if (to < actor.today) throw pastDay();
  if (coverId === promoterId) throw coversSelf();
  const planning = await startPlanning(tx, actor.today);
  const absent = await checkPromoter(tx, promoterId);
  const cover = coverId ? await checkPromoter(tx, coverId) : null;

  // Recording the same days again, or more of them, is how an absence gets its cover or grows.
  await tx.db
    .deleteFrom("absences")
    .where("promoterId", "=", promoterId)
    .where("startsOn", ">=", from)
    .where("endsOn", "<=", to)
    .execute();
  const clash = await selectAbsences(tx)
    .where("promoterId", "in", [promoterId, coverId ?? promoterId])
    .where("startsOn", "<=", to)
    .where("endsOn", ">=", laterOf(from, actor.today))
    .executeTakeFirst();
  if (clash) throw alreadyAbsent({ name: clash.promoterName });

  const created = await tx.db
    .insertInto("absences")
    .values({ promoterId, coverId, startsOn: from, endsOn: to })
    .returning("id")
    .executeTakeFirstOrThrow();
  const routes = await liveRoutes(tx)
    .select(["id", "promoterId", "date", "status"])
    .where("promoterId", "=", promoterId)
    .where((eb) => eb.between("date", laterOf(from, actor.today), to))
    .where("status", "<>", "done")
    .orderBy("date")
    .execute();

  // A day that has a route is never generated, so the cover's own repeating days come first.
  const last = routes.at(-1);
  if (coverId && last) await generate(planning, [coverId], { from, to: last.date });
  const moved = await followAbsences({ ...planning, absence: { absent, cover, from, to } }, routes);
  const absence = selectAbsences(tx).where("absences.id", "=", created.id);
  return { ...(await absence.executeTakeFirstOrThrow()), ...moved };
});

const remove = handle(deleteAbsence, async ({ tx, params }) => {
  await tx.db
    .deleteFrom("absences")
    .where("id", "=", params.id)
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound());
});

export const absenceHandlers = [list, create, remove];
