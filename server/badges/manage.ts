import {
  badgeReplaced,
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
import { differences, logChange, logEdit } from "../audit/log";
import type { Tables } from "../db/tables";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { ensureBadge, issueBadge } from "./records";

const changeBadge = ({ db }: Tx, id: string, fields: UpdateObject<Tables, "badges">) =>
  db
    .updateTable("badges")
    .set(fields)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Loads a badge under its holder's lock, so that changes to one person's badges take turns. */
async function holdBadge({ db }: Tx, id: string) {
  const select = db.selectFrom("badges").where("id", "=", id);
  const holder = await db
    .selectFrom("users")
    .select(["id", "status"])
    .where("id", "=", select.select("userId"))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => badgeUnknown());
  return { holder, badge: await select.selectAll().executeTakeFirstOrThrow() };
}

// A badge's id is its version: a change that names a replaced one was made from an older screen.

export const revoke = handle(revokeBadge, async ({ tx, actor, params: { id } }) => {
  const { holder, badge } = await holdBadge(tx, id);
  if (badge.replaced) throw badgeReplaced();
  if (badge.status === "revoked") return badge;
  await logChange(tx, actor.id, {
    action: "badge_revoked",
    userId: holder.id,
    changes: { badge: { to: id } },
  });
  return changeBadge(tx, id, { status: "revoked" });
});

export const renew = handle(renewBadge, async ({ tx, actor, params: { id }, body }) => {
  const { holder, badge } = await holdBadge(tx, id);
  if (badge.status === "revoked") throw badgeRevoked();
  const renewed = await changeBadge(tx, id, {
    validUntil: body.validUntil ?? sql`greatest(valid_until, ${aYearAfter(actor.today)})`,
  });
  if (renewed.validUntil < actor.today) throw validityPast();
  const changes = differences(badge, renewed, ["validUntil"]);
  await logEdit(tx, actor.id, { action: "badge_renewed", userId: holder.id, changes });
  return renewed;
});

/** A badge is replaced once. Asking again gives the one that took its place. */
export const reissue = handle(reissueBadge, async ({ tx, actor, params: { id } }) => {
  const { holder, badge } = await holdBadge(tx, id);
  if (holder.status !== "active") throw holderInactive();
  if (badge.replaced) {
    const present = await ensureBadge(tx, holder.id, actor.today);
    if (present.status === "revoked") throw badgeReplaced();
    return present;
  }
  const issued = await issueBadge(tx, holder.id, actor.today);
  await logChange(tx, actor.id, {
    action: "badge_reissued",
    userId: holder.id,
    changes: { badge: { from: id, to: issued.id } },
  });
  return issued;
});
