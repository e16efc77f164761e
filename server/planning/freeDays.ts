import { followAbsences } from "../routes/cover";
import { onFreeDays, type Planning } from "../routes/held";
import { newPlan, type Draft } from "../routes/plan";
import { saveRoutes } from "../routes/save";
import { loadSetting } from "../routes/setting";

/**
 * Plans earlier work again on those of these days that have no route, without the promoters, stores
 * and templates that were retired since. Returns the drafts that added work, a cover's included.
 */
export async function fillFreeDays(planning: Planning, drafts: readonly Draft[]) {
  const free = await onFreeDays(planning.tx, drafts);
  if (free.length === 0) return [];
  const setting = await loadSetting(planning.tx, free);
  const plans = free
    .map((draft) =>
      newPlan({ ...draft, published: false, stops: setting.stillUsable(draft.stops) }),
    )
    .filter(({ promoterId, stops }) => stops.length > 0 && !setting.whyNotAssignable(promoterId));
  const edits = plans.map((after) => ({ after }));
  await saveRoutes(planning, edits, setting);
  const { needless } = await followAbsences(planning, plans);
  return plans.filter(({ id }) => !needless.includes(id));
}
