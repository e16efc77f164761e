import type { ImportKind, ImportReport } from "@shelftrail/domain/api/imports";
import type { Tone } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";

/** The counts that add up to a sheet's rows, and then the visits that it takes off. None is zero. */
export function useTotals(
  kind: ImportKind,
  { created, updated, unchanged, problems, removals }: ImportReport,
) {
  const t = useTexts("imports");
  const format = useFormat();
  const total = (label: string, count: number, tone?: Tone) => ({
    label,
    count,
    value: format.number(count),
    tone,
  });
  return [
    total(t(`${kind}.created`, { count: created }), created, "success"),
    total(t("totals.updated", { count: updated }), updated, "info"),
    total(t("totals.unchanged"), unchanged),
    total(t("totals.leftOut"), problems.length, "error"),
    total(t("totals.removed", { count: removals.length }), removals.length, "warning"),
  ].filter(({ count }) => count > 0);
}
