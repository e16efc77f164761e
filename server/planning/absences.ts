import { randomUUID } from "node:crypto";
import {
  alreadyAbsent,
  coversSelf,
  createAbsence,
  deleteAbsence,
  getAbsence,
  listAbsences,
  updateAbsence,
  type Absence,
} from "@shelftrail/domain/api/absences";
import { day, id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { pastDay } from "@shelftrail/domain/api/routeProblems";
import { addDays } from "@shelftrail/domain/rules/dates";
import { checkRange, laterOf, spanOf, type DayRange } from "@shelftrail/domain/rules/repeating";
import { z } from "zod";
import { readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { selectAbsences } from "../routes/cover";
import { followAbsence } from "../routes/followAbsence";
import { idsOf, startPlanning, type Planning } from "../routes/held";
import { checkPromoter } from "../routes/planFacts";

const absenceWithId = (tx: Tx, absenceId: string) =>
  selectAbsences(tx).where("absences.id", "=", absenceId);

const loadAbsence = (tx: Tx, absenceId: string) =>
  absenceWithId(tx, absenceId).executeTakeFirstOrThrow(() => notFound());

const coverOf = ({ coverId, coverName }: Absence) =>
  coverId && coverName ? [{ id: coverId, name: coverName }] : [];

interface Wanted extends DayRange {
  id?: string;
  promoterId: string;
  coverId?: string | null;
}

/** Stores an absence in place of the `former` ones. Returns what its notices say. */
export async function recordAbsence(
  { tx, today }: Planning,
  wanted: Wanted,
  former: Absence[] = [],
) {
  const { promoterId, coverId = null, from, to } = wanted;
  checkRange(wanted);
  if (coverId === promoterId) throw coversSelf();
  const absent = await checkPromoter(tx, promoterId);
  const cover = coverId ? await checkPromoter(tx, coverId) : null;
  // A cover who has become absent since may stay, as they pass the work on.
  const newCover = coverId && !former.some((one) => one.coverId === coverId) ? [coverId] : [];
  const overlapping = await selectAbsences(tx)
    .where("promoterId", "in", [promoterId, ...newCover])
    .where("startsOn", "<=", to)
    .where("endsOn", ">=", laterOf(from, today))
    .execute();
  const clash = overlapping.find((other) => !idsOf(former).includes(other.id));
  if (clash) throw alreadyAbsent({ name: clash.promoterName });

  const row = { id: wanted.id ?? randomUUID(), promoterId, coverId, startsOn: from, endsOn: to };
  await tx.db
    .deleteFrom("absences")
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(idsOf(former)))))
    .where("id", "<>", row.id)
    .execute();
  await tx.db
    .insertInto("absences")
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(["companyId", "id"]).doUpdateSet({ coverId, startsOn: from, endsOn: to }),
    )
    .execute();
  const relieved = former.flatMap(coverOf).filter((person) => person.id !== coverId);
  return { absent, cover, relieved, from, to };
}

async function saveAbsence(planning: Planning, wanted: Wanted & { id: string }, former: Absence[]) {
  const absence = await recordAbsence(planning, wanted, former);
  const { cover, relieved } = absence;
  // A newly named cover gets everything. Otherwise stops that were placed one by one stay where they are.
  const takesAll = cover !== null && former.some(({ coverId }) => coverId !== cover.id);
  const moved = await followAbsence(
    { ...planning, absence },
    wanted.promoterId,
    spanOf([wanted, ...former]),
    (takerId) => takesAll || idsOf(relieved).includes(takerId),
  );
  return { ...(await loadAbsence(planning.tx, wanted.id)), ...moved };
}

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

const one = handle(getAbsence, ({ tx, params }) => loadAbsence(tx, params.id));

const create = handle(createAbsence, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  return createOnce(tx, body.id, {
    async find(absenceId) {
      const stored = await absenceWithId(tx, absenceId).executeTakeFirst();
      return (
        stored && {
          ...stored,
          ...(await followAbsence(planning, stored.promoterId, stored, () => false)),
        }
      );
    },
    async create(absenceId) {
      checkRange(body);
      if (body.to < actor.today) throw pastDay();
      // Recording the same days again, or more of them, changes the absence that is there.
      const within = await selectAbsences(tx)
        .where("promoterId", "=", body.promoterId)
        .where("startsOn", ">=", body.from)
        .where("endsOn", "<=", body.to)
        .execute();
      if (body.onlyNew && within.length > 0) throw alreadyAbsent({ name: within[0].promoterName });
      return saveAbsence(planning, { ...body, id: absenceId }, within);
    },
  });
});

const update = handle(
  updateAbsence,
  async ({ tx, actor, params, body: { version, ...fields } }) => {
    const planning = await startPlanning(tx, actor.today);
    const before = await loadAbsence(tx, params.id);
    checkVersion(version, before);
    return saveAbsence(planning, { ...before, ...fields }, [before]);
  },
);

const callOff = handle(deleteAbsence, async ({ tx, actor: { today }, params, query }) => {
  const planning = await startPlanning(tx, today);
  const before = await loadAbsence(tx, params.id);
  checkVersion(query.version, before);
  if (before.to < today) throw notFound();
  // The days that have passed stay on record.
  if (before.from < today)
    await tx.db
      .updateTable("absences")
      .set({ endsOn: addDays(today, -1) })
      .where("id", "=", before.id)
      .execute();
  else await tx.db.deleteFrom("absences").where("id", "=", before.id).execute();

  const absence = {
    absent: { id: before.promoterId, name: before.promoterName },
    relieved: coverOf(before),
    calledOff: true,
    from: laterOf(before.from, today),
    to: before.to,
  };
  await followAbsence({ ...planning, absence }, before.promoterId, absence, () => true);
});

export const absenceHandlers = [list, one, create, update, callOff];
