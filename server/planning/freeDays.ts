import { loadCover } from "../routes/cover";
import type { Planning } from "../routes/held";
import { slotKey, type Draft, type Slot } from "../routes/plan";
import { rearrange } from "../routes/rearrange";
import { usualDays } from "./usual";

/**
 * Plans earlier work again, without the promoters, stores and templates that were retired since. An
 * absent promoter's goes to their cover. Returns the drafts that added work.
 */
export async function planAgain(planning: Planning, drafts: readonly Draft[], generated = false) {
  if (drafts.length === 0) return [];
  const cover = await loadCover(planning);
  const plans = await rearrange(planning, cover, [
    ...drafts,
    ...drafts.flatMap((draft) => cover.wayFrom(draft).slice(1)),
  ]);
  const usable = drafts
    .map((draft) => ({ ...draft, stops: plans.facts.stillUsable(draft.stops) }))
    .filter((draft) => draft.stops.length > 0 && !plans.hasLeft(draft));
  for (const draft of usable) {
    const way = cover.wayFrom(draft);
    const starting = { start: draft.start ?? null, startTime: draft.startTime ?? null };
    for (const [position, stop] of draft.stops.entries())
      plans.add(way.with(0, draft), { stop: { ...stop, generated }, position, starting });
  }
  await plans.save({ automatic: true });
  return usable;
}

/** Tells the days that have no plan of their own. Holding only someone else's stops is not one. */
export async function loadFreeDays(planning: Planning, days: readonly Slot[]) {
  const planned = await usualDays(planning, days);
  return (day: Slot) => !planned.has(slotKey(day));
}
