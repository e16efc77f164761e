import type { ProposedRoute } from "@shelftrail/domain/api/proposals";
import { sumOf } from "@shelftrail/domain/rules/sum";

export const waitMinOf = ({ waits }: ProposedRoute) => sumOf(waits, ({ waitMin }) => waitMin);

export const totalsOf = (routes: readonly ProposedRoute[]) => ({
  visits: sumOf(routes, ({ added }) => added.length),
  km: sumOf(routes, ({ plannedKm }) => plannedKm),
  kmBefore: sumOf(routes, ({ before }) => before?.km ?? 0),
  /** Some of these days have a route already. */
  fills: routes.some(({ before }) => before !== null),
  min: sumOf(routes, ({ plannedMin }) => plannedMin),
  waitMin: sumOf(routes, waitMinOf),
});
