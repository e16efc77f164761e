import { id } from "@shelftrail/domain/api/fields";
import type { FindingParams } from "../../types/navigation/brands";
import { useVisitFilter } from "../Reports/useVisitFilter";

/** The filter in the screen's address, and the product that is in focus. */
export function useFindingFilter(params: FindingParams) {
  const { from, to, brand, chain } = useVisitFilter(params).filter;
  return { filter: { from, to, brand, chain }, productId: id.safeParse(params.productId).data };
}

export type Focus = ReturnType<typeof useFindingFilter> & {
  onProduct(productId: string | undefined): void;
};
