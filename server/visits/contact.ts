import { APP_VERSION_HEADER } from "@shelftrail/domain/api/endpoint";
import { needsUpdate } from "@shelftrail/domain/rules/appVersion";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { statement, type Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import type { Exchange } from "../http/handler";

// It never waits for the row, so it cannot deadlock with someone who is editing this user.
const touchUser = statement(`
  update users set last_contact_at = $2
  where id = (select id from users where id = $1 for no key update skip locked)`);

/** Remembers, to the minute, when a phone last reached the server. */
export async function noteContact(tx: Tx, actor: Actor, now: Date) {
  if (actor.lastContactAt && Math.abs(now.getTime() - Date.parse(actor.lastContactAt)) < MINUTE_MS)
    return;
  await tx.run(touchUser, [actor.id, now]);
}

/** The least version that the operator asks for, if the calling app is older. */
export function updateRequest({ request, services }: Exchange) {
  const least = services.settings.MIN_APP_VERSION;
  return needsUpdate(request.headers[APP_VERSION_HEADER]?.toString(), least) ? least : undefined;
}
