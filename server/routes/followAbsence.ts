import { holdsDay, laterOf, type DayRange } from "@shelftrail/domain/rules/repeating";
import { loadCover } from "./cover";
import { holdersOf, liveRoutes, type Planning } from "./held";
import { partsOf } from "./parts";
import type { Part, Slot } from "./plan";
import { rearrange } from "./rearrange";

/**
 * Brings a promoter's pending work on some days in line with their absences as they now stand: on to
 * the cover, or back to them. Work that others already hold on a day that is still absent moves only
 * if `recalled` says so of the promoter whom it went to first.
 */
export async function followAbsence(
  planning: Planning,
  promoterId: string,
  days: DayRange,
  recalled: (firstTakerId: string) => boolean,
) {
  const range = { from: laterOf(days.from, planning.today), to: days.to };
  const [cover, holders, own] = await Promise.all([
    loadCover(planning),
    holdersOf(planning, [promoterId], range),
    liveRoutes(planning.tx)
      .select(["promoterId", "date"])
      .where("promoterId", "=", promoterId)
      .where((eb) => eb.between("date", range.from, range.to))
      .orderBy("date")
      .execute(),
  ]);
  const ahead = holders.filter(({ date }) => date >= planning.today);
  const dates = new Set([...own.map(({ date }) => date), ...ahead.flatMap(({ leftOn }) => leftOn)]);
  const wayOn = (date: string) => cover.wayFrom({ promoterId, date });
  const plans = await rearrange(planning, cover, [...ahead, ...[...dates].flatMap(wayOn)]);

  /** The day of this promoter's to which some work on `holder` must be sent again. */
  function dateToRedo({ trail }: Part, holder: Slot) {
    const index = trail.findIndex(
      (step) => step.absent && step.promoterId === promoterId && holdsDay(range, step.date),
    );
    if (index < 0 || plans.hasLeft(trail[index])) return undefined;
    const stays =
      cover.isAbsent(trail[index]) && !recalled((trail.at(index + 1) ?? holder).promoterId);
    return stays ? undefined : trail[index].date;
  }

  for (const holder of ahead) {
    const parts = plans.dayOn(holder).stops.flatMap(partsOf);
    for (const date of new Set(parts.flatMap((part) => dateToRedo(part, holder) ?? [])))
      plans.move(holder, wayOn(date), { only: (part) => dateToRedo(part, holder) === date });
  }
  for (const slot of own) {
    plans.move(slot, wayOn(slot.date));
    plans.review(slot);
  }
  return plans.save({ automatic: true });
}
