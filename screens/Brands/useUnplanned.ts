import type { BrandFilter } from "@shelftrail/domain/api/brands";
import { getCoverageTotals, getUnplannedShares } from "@shelftrail/domain/api/coverage";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import type { DayRange } from "@shelftrail/domain/rules/periods";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { useApiQuery } from "../../hooks";

const missingIn = (parts: { missing: number }[]) => sumOf(parts, ({ missing }) => missing);

/** The contracted tasks that a week lacks: those due in it, and its share of longer periods. */
export function useUnplanned(query: DayRange & BrandFilter, enabled = true) {
  const due = useApiQuery(getCoverageTotals, { query }, { enabled });
  const shares = useApiQuery(getUnplannedShares, { query }, { enabled });
  const parts = enabled ? [...(due.data?.brands ?? []), ...(shares.data?.brands ?? [])] : [];
  const brands = [...groupBy(parts, ({ brandId }) => brandId)]
    .map(([brandId, own]) => ({ brandId, brand: own[0].brand, missing: missingIn(own) }))
    .filter(({ missing }) => missing > 0)
    .sort((a, b) => b.missing - a.missing);
  return { missing: missingIn(brands), brands };
}
