import { getToday, type Today } from "@shelftrail/domain/api/today";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { buildAgenda, companyDay, readPlan } from "../services/outbox/agenda";
import { queryKeyOf } from "../services/queryService";
import type { StoreState } from "../store";
import { useApiQuery } from "./useApiQuery";
import { useCompanyZone, useToday } from "./useFormat";
import { useIsShown } from "./useIsShown";
import { useServices } from "./useServices";
import { useAppSelector } from "./useStore";

const SPARING = { staleTime: 5 * MINUTE_MS };
const WATCHFUL = { refetchInterval: 5 * MINUTE_MS };

const ownWork = ({ outbox: { ready, items, started, confirmed, drafts } }: StoreState) => ({
  ready,
  items,
  started,
  confirmed,
  drafts,
});
type Work = ReturnType<typeof ownWork>;

const neverChanged = () => true;

const besidesProducts = ({ items }: Work) =>
  items.filter((item) => item.kind !== "change" || item.change.type !== "product");

/** For those who need not hear of each product that is checked. */
export const sameButForProducts = (a: Work, b: Work) =>
  a.ready === b.ready &&
  a.started === b.started &&
  shallowEqual(besidesProducts(a), besidesProducts(b));

/**
 * The promoter's stops: the cached plan with the outbox laid over it. It rests while its screen is
 * covered. Only a screen that must `watch` the plan for changes asks for it on each showing.
 */
export function useAgenda({
  watch = false,
  isSame = (a: Work, b: Work) => shallowEqual(a, b),
} = {}) {
  const zone = useCompanyZone();
  const query = useApiQuery(getToday, undefined, {
    persist: true,
    ...(watch ? WATCHFUL : SPARING),
  });
  const work = useAppSelector(ownWork, useIsShown() ? isSame : neverChanged);
  // Until the outbox is read, the plan alone would show finished work as still to do.
  const plan = work.ready ? readPlan(query.data) : undefined;
  const { error, fetchStatus, refetch, dataUpdatedAt: fetchedAt } = query;
  return {
    query: { data: plan, error, fetchStatus, refetch },
    plan,
    fetchedAt,
    work,
    today: companyDay(zone, useToday(), plan && { date: plan.date, fetchedAt }),
    agenda: useMemo(() => buildAgenda(plan, work, zone), [plan, work, zone]),
  };
}

/** Reads the agenda as it stands when it is called, for an action that outlasts its render. */
export function useAgendaReader() {
  const { queries, outbox } = useServices();
  const zone = useCompanyZone();
  return () =>
    buildAgenda(queries.client.getQueryData<Today>(queryKeyOf(getToday)), outbox.state(), zone);
}
