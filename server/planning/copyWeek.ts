import { copyLastWeek } from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { fallsOn, stopsTogether, withoutStops } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadCompany } from "../accounts/records";
import { handleInSteps } from "../http/handler";
import type { Planning } from "../routes/held";
import { slotKey, type Slot } from "../routes/plan";
import { repeatingDaysOf, type RepeatingDay } from "../routes/repeatingRoom";
import { daysOfWeek, weekBefore } from "./board";
import { planAgain } from "./freeDays";
import { daysInTurns } from "./turns";
import { usualDays, type UsualDay } from "./usual";

/** What a day gives to the one a week later. Stops that repeat to a rhythm of their own keep to it. */
function stopsToCopy(model: UsualDay, there: UsualDay | undefined, repeating: RepeatingDay[] = []) {
  const [then, now] = [0, 7].map((later) =>
    repeating.filter((day) => fallsOn(day, addDays(model.date, later))),
  );
  const [ended, begun] = [
    then.filter((day) => !now.includes(day)),
    now.filter((day) => !then.includes(day)),
  ];
  const kept = withoutStops(model.stops, ended, now);
  if (!there) return stopsTogether([{ stops: kept }, ...begun]);
  // A generated draft that holds only, say, this week's fortnightly stops still needs last week's.
  return there.untouched && begun.length === now.length ? withoutStops(kept, [there], []) : [];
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
  const targets = [...models.values()]
    .map((model) => ({ ...model, date: addDays(model.date, 7), model }))
    .filter(({ date }) => date >= today && !holidays.includes(date));
  const planned = await usualDays(planning, targets);
  const drafts = targets.map(({ model, ...day }) => ({
    ...day,
    stops: stopsToCopy(model, planned.get(slotKey(day)), daysOf.get(day.promoterId)),
  }));
  const { length } = await planAgain(
    planning,
    drafts.filter(({ stops }) => stops.length > 0),
  );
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
