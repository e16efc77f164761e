import { copyLastWeek } from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { fallsOn, stopsTogether, withoutStops } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadCompany } from "../accounts/records";
import { handleInSteps } from "../http/handler";
import type { Planning } from "../routes/held";
import type { Slot } from "../routes/plan";
import { repeatingDaysOf, type RepeatingDay } from "../routes/repeatingRoom";
import { daysOfWeek, weekBefore } from "./board";
import { loadFreeDays, planAgain } from "./freeDays";
import { daysInTurns } from "./turns";
import { usualDays, type UsualDay } from "./usual";

/** The same day a week later. Stops that repeat to a rhythm of their own keep to it. */
function aWeekLater(model: UsualDay, repeating: RepeatingDay[] = []) {
  const date = addDays(model.date, 7);
  const [then, now] = [model.date, date].map((on) => repeating.filter((day) => fallsOn(day, on)));
  const kept = withoutStops(
    model.stops,
    then.filter((day) => !now.includes(day)),
    now,
  );
  return {
    ...model,
    date,
    stops: stopsTogether([{ stops: kept }, ...now.filter((day) => !then.includes(day))]),
  };
}

async function copySome(planning: Planning, slots: Slot[]) {
  const { tx, today } = planning;
  const [models, repeating, { holidays }] = await Promise.all([
    usualDays(planning, slots),
    repeatingDaysOf(
      tx,
      slots.map(({ promoterId }) => promoterId),
    ),
    loadCompany(tx),
  ]);
  const daysOf = groupBy(repeating, ({ promoterId }) => promoterId);
  const drafts = [...models.values()]
    .map((model) => aWeekLater(model, daysOf.get(model.promoterId)))
    .filter(({ date }) => date >= today && !holidays.includes(date));
  const { length } = await planAgain(planning, drafts.filter(await loadFreeDays(planning, drafts)));
  return { created: length, skipped: models.size - length };
}

export const copyWeek = handleInSteps(
  copyLastWeek,
  async ({ transact, actor: { today }, body }) => {
    const slots = await transact((tx) => daysOfWeek(tx, weekBefore(body)));
    const turns = await daysInTurns({ transact, today }, slots, copySome);
    return {
      created: sumOf(turns, ({ created }) => created),
      skipped: sumOf(turns, ({ skipped }) => skipped),
    };
  },
);
