import { visitFilter } from "@shelftrail/domain/api/history";
import { addDays } from "@shelftrail/domain/rules/dates";
import { useToday } from "../../hooks";
import type { VisitFilterParams } from "../../types/navigation/reports";

export const USUAL_DAYS = 30;

/** The filter in a screen's address. What cannot be read is left out, and the period is never open. */
export function useVisitFilter(params: VisitFilterParams = {}) {
  const today = useToday();
  const { shape } = visitFilter;
  const to = shape.to.safeParse(params.to).data ?? today;
  const narrowing = {
    brand: shape.brand.safeParse(params.brand).data,
    chain: shape.chain.safeParse(params.chain).data,
    storeId: shape.storeId.safeParse(params.storeId).data,
    promoterId: shape.promoterId.safeParse(params.promoterId).data,
    status: shape.status.safeParse(params.status).data,
  };
  return {
    filter: {
      from: shape.from.safeParse(params.from).data ?? addDays(to, 1 - USUAL_DAYS),
      to,
      ...narrowing,
    },
    /** How many filters are on, besides the period. */
    narrowedBy: Object.values(narrowing).filter(Boolean).length,
  };
}

export type Filtering = ReturnType<typeof useVisitFilter>;
