import { getUnplannedShares } from "@shelftrail/domain/api/coverage";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { lackingIn } from "../contracts/lacking";
import { handle } from "../http/handler";
import { lessRepeatsAhead } from "./proposals/repeatsAhead";

/** What the team planner would add to these days, beyond what coverage counts as missing in them. */
export const unplannedShares = handle(getUnplannedShares, async ({ tx, actor, query }) => {
  const lacks = await lackingIn(tx, { ...query, withoutWeekly: true }, actor.today);
  const goingOn = lacks.filter(({ periodEndsOn }) => periodEndsOn > query.to);
  const [shares, brands] = await Promise.all([
    lessRepeatsAhead(tx, goingOn, query.to, actor.today),
    tx.db.selectFrom("brands").select(["id", "name"]).execute(),
  ]);
  return {
    brands: [...groupBy(shares, ({ brandId }) => brandId)].map(([brandId, own]) => ({
      brandId,
      brand: brands.find(({ id }) => id === brandId)?.name ?? null,
      missing: sumOf(own, ({ missing }) => missing),
    })),
  };
});
