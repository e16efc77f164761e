import {
  badgeRevoked,
  badgeUnknown,
  holderInactive,
  reissueBadge,
  renewBadge,
  revokeBadge,
  validityPast,
} from "@shelftrail/domain/api/badges";
import { aYearAfter } from "@shelftrail/domain/rules/badge";
import { sql, type UpdateObject } from "kysely";
import type { Tables } from "../db/tables";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { issueBadge } from "./records";

const changeBadge = ({ db }: Tx, id: string, fields: UpdateObject<Tables, "badges">) =>
  db
    .updateTable("badges")
    .set(fields)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow(() => badgeUnknown());

export const revoke = handle(revokeBadge, ({ tx, params }) =>
  changeBadge(tx, params.id, { status: "revoked" }),
);

export const renew = handle(renewBadge, async ({ tx, actor: { today }, params, body }) => {
  const badge = await changeBadge(tx, params.id, {
    validUntil: body.validUntil ?? sql`greatest(valid_until, ${aYearAfter(today)})`,
  });
  if (badge.status === "revoked") throw badgeRevoked();
  if (badge.validUntil < today) throw validityPast();
  return badge;
});

export const reissue = handle(reissueBadge, async ({ tx, actor, params }) => {
  const holder = await tx.db
    .selectFrom("users")
    .select(["id", "status"])
    .where("id", "=", tx.db.selectFrom("badges").select("userId").where("id", "=", params.id))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => badgeUnknown());
  if (holder.status !== "active") throw holderInactive();
  return issueBadge(tx, holder.id, actor.today);
});
