import { badgeUnknown, checkBadge, getMyBadge } from "@shelftrail/domain/api/badges";
import { doorLink } from "@shelftrail/domain/rules/badge";
import { handle, handleInSteps } from "../http/handler";
import { findCard, loadCard } from "./card";
import { ensureBadge } from "./records";
import { signBadge, tokenFits } from "./token";

export const showOwnBadge = handle(getMyBadge, async ({ tx, actor, now, services }) => {
  const { id, validUntil } = await ensureBadge(tx, actor.id, actor.today);
  const card = await loadCard(tx, id, now);
  if (!card) throw badgeUnknown();
  const token = signBadge(services.settings, id, validUntil);
  return { ...card, token, qr: doorLink(services.settings.PUBLIC_URL, { id, token }) };
});

export const giveVerdict = handleInSteps(checkBadge, async (call) => {
  const { actor, params, query, now, services } = call;
  const forged = query.token !== undefined && !tokenFits(services.settings, params.id, query.token);
  const card = forged ? undefined : await findCard(services, params.id, now);
  if (!card) throw badgeUnknown();
  const { id, status, checkedAt } = card;
  return card.companyId === actor.companyId ? card : { id, status, checkedAt };
});
