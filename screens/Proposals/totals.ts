import type { ProposedRoute } from "@shelftrail/domain/api/proposals";
import { sumOf } from "@shelftrail/domain/rules/sum";

export const waitMinOf = ({ waits }: ProposedRoute) => sumOf(waits, ({ waitMin }) => waitMin);

export const totalsOf = (routes: readonly ProposedRoute[]) => ({
  visits: sumOf(routes, ({ storeIds }) => storeIds.length),
  km: sumOf(routes, ({ plannedKm }) => plannedKm),
  min: sumOf(routes, ({ plannedMin }) => plannedMin),
  waitMin: sumOf(routes, waitMinOf),
});
