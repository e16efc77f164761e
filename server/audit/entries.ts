import { listLog, LOGGED_ACTIONS, type FieldChanges } from "@shelftrail/domain/api/audit";
import { sql } from "kysely";
import { z } from "zod";
import { readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";
import { pseudonymOf } from "./pseudonym";

/** Their values are stored as ids and given as names. */
const PERSON_FIELDS = ["supervisor", "successor"];

const peopleIn = (changes: FieldChanges) =>
  PERSON_FIELDS.flatMap((field) => Object.values(changes[field] ?? {}));

function withNames(changes: FieldChanges, nameOf: (id: string) => string): FieldChanges {
  const named = (value: unknown) => (typeof value === "string" ? nameOf(value) : value);
  return Object.fromEntries(
    Object.entries(changes).map(([field, { from, to }]) => [
      field,
      PERSON_FIELDS.includes(field) ? { from: named(from), to: named(to) } : { from, to },
    ]),
  );
}

export const listEntries = handle(listLog, async ({ tx, query, language }) => {
  const { topic, userId, limit } = query;
  let select = tx.db.selectFrom("auditLog").selectAll().orderBy("id", "desc");
  if (topic) select = select.where("action", "in", LOGGED_ACTIONS[topic]);
  if (userId) select = select.where((eb) => eb.or({ userId, actorId: userId }));
  const after = readCursor(query, z.tuple([z.int()]));
  if (after) select = select.where("id", "<", after[0]);
  const rows = await select.limit(limit + 1).execute();
  const { items, nextCursor } = toPage(rows, query, ({ id }) => [id]);

  const cited = items.flatMap((entry) => [entry.actorId, entry.userId, ...peopleIn(entry.changes)]);
  const people = await tx.db
    .selectFrom("users")
    .select(["id", "name"])
    .where(sql<boolean>`id = any (${cited})`)
    .execute();
  const names = new Map(people.map(({ id, name }) => [id, name]));
  const nameOf = (id: string) => names.get(id) ?? pseudonymOf(id, language);
  return {
    items: items.map((entry) => ({
      ...entry,
      actorName: nameOf(entry.actorId),
      userId: entry.userId && names.has(entry.userId) ? entry.userId : null,
      userName: entry.userId && nameOf(entry.userId),
      changes: withNames(entry.changes, nameOf),
    })),
    nextCursor,
  };
});
