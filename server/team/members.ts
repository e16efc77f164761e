import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import {
  getTeamSummary,
  getUser,
  listUsers,
  type Attention,
  type Member,
} from "@shelftrail/domain/api/users";
import type { BadgeSummary } from "@shelftrail/domain/api/badgeSummary";
import { badgeStatusOn, renewalHorizon } from "@shelftrail/domain/rules/badge";
import { digitsOf } from "@shelftrail/domain/rules/phone";
import { sql, type Expression } from "kysely";
import { z } from "zod";
import { ensureBadge } from "../badges/records";
import { cursorText, readCursor, toPage } from "../db/paging";
import { inTeamOf } from "../db/scope";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";

const currentBadge = sql<BadgeSummary | null>`(
  select json_build_object('id', b.id, 'issuedAt', issued_at, 'validUntil', valid_until, 'status', b.status)
  from badges b where user_id = users.id and not replaced)`;

const supervisorName = sql<
  string | null
>`(select s.name from users s where s.id = users.supervisor_id)`;

const teamSize = sql<number>`case when role = 'promoter' then 0 else (
  select count(*) from users led where led.supervisor_id = users.id and led.status <> 'inactive') end`;

const selectMembers = ({ db }: Tx) =>
  db
    .selectFrom("users")
    .selectAll()
    .select([
      currentBadge.as("badge"),
      supervisorName.as("supervisorName"),
      teamSize.as("teamSize"),
    ]);

const asOf = (today: string, { badge, ...user }: Member): Member => ({
  ...user,
  badge: badge && { ...badge, status: badgeStatusOn(today, badge) },
});

const needs = (today: string): Record<Attention, Expression<boolean>> => ({
  photo: sql`status = 'active' and pending_photo_url is not null`,
  badge: sql`id in (
    select user_id from badges b where b.status = 'valid' and valid_until <= ${renewalHorizon(today)})`,
});

export async function loadMember(tx: Tx, userId: string, today: string): Promise<Member> {
  const row = await selectMembers(tx)
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(() => notFound());
  if (row.status === "active") row.badge ??= await ensureBadge(tx, userId, today);
  return asOf(today, row);
}

export const showMember = handle(getUser, ({ tx, actor, params }) =>
  loadMember(tx, params.id, actor.today),
);

function matches(word: string) {
  const digits = /\p{L}/u.test(word) ? "" : digitsOf(word);
  return sql<boolean>`(strpos(name_key, plain_words(${word})) > 0
    or strpos(email, ${word.toLowerCase()}) > 0
    or strpos(regexp_replace(phone, '[^0-9]', '', 'g'), ${digits || null}) > 0)`;
}

export const listMembers = handle(listUsers, async ({ tx, actor: { today }, query }) => {
  const { role, status, supervisorId, attention } = query;
  let select = selectMembers(tx)
    .where((eb) => eb.and({ role, status }))
    .where(inTeamOf(supervisorId, "users.id"));
  if (!query.withInactive) select = select.where("status", "<>", "inactive");
  if (attention) select = select.where(needs(today)[attention]);
  for (const word of query.q?.match(/\S+/g) ?? []) select = select.where(matches(word));
  const after = readCursor(query, z.tuple([cursorText, id]));
  if (after) select = select.where(sql<boolean>`(name_key, id) > (${after[0]}, ${after[1]})`);

  const rows = await select
    .orderBy("nameKey")
    .orderBy("id")
    .limit(query.limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, query, (row) => [row.nameKey, row.id]);
  return { items: items.map((row) => asOf(today, row)), nextCursor };
});

export const summariseTeam = handle(getTeamSummary, async ({ tx, actor: { today } }) => {
  const count = (condition: Expression<boolean>) =>
    sql<number>`count(*) filter (where ${condition})`;
  const { photo, badge, ...status } = await tx.db
    .selectFrom("users")
    .select([
      count(sql`status = 'active'`).as("active"),
      count(sql`status = 'pending'`).as("pending"),
      count(sql`status = 'inactive'`).as("inactive"),
      count(needs(today).photo).as("photo"),
      count(needs(today).badge).as("badge"),
    ])
    .executeTakeFirstOrThrow();
  return { status, attention: { photo, badge } };
});
