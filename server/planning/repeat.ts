import type { EveryWeeks } from "@shelftrail/domain/api/schedules";
import { addDays, weekdayOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { everCoincide, fallsOn, laterOf, withoutStops } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { statement } from "../db/transaction";
import type { CompanyDay } from "../jobs/eachCompany";
import { idsOf, type Planning } from "../routes/held";
import { sameStops, type Slot } from "../routes/plan";
import { repeatingDaysOf, type RepeatingDay } from "../routes/repeatingRoom";
import { generate } from "./generate";
import { saveSchedules } from "./scheduleWrites";
import { daysInTurns } from "./turns";
import { usualDays, type UsualDay } from "./usual";

interface Rhythm {
  everyWeeks: EveryWeeks;
  /** Stops that repeat more seldom go on doing so, rather than take this rhythm. */
  keepsRarer?: boolean;
}

const inheritGeneratedDays = statement(`
  insert into generated_days (schedule_id, date)
  select heir, date from unnest($1::uuid[], $2::uuid[]) line (ended, heir) join generated_days on schedule_id = ended
  on conflict do nothing`);

/** What a day is to become, with the repeating days that it takes the place of: its own first, if it has one. */
function successionOf(model: UsualDay, theirs: RepeatingDay[], { everyWeeks, keepsRarer }: Rhythm) {
  const rhythm = { weekday: weekdayOf(model.date), everyWeeks, startsOn: model.date, endsOn: null };
  const gives = (day: RepeatingDay) => fallsOn(day, model.date);
  const rarer = theirs.filter((day) => keepsRarer && day.everyWeeks > everyWeeks);
  const rivals = theirs
    .filter((day) => !rarer.includes(day) && everCoincide(day, rhythm))
    .sort((a, b) => Number(gives(b)) - Number(gives(a)));
  const ends = rivals.flatMap(({ endsOn }) => endsOn ?? []);
  const inStep = rivals.slice(0, 1).find((day) => gives(day) && day.everyWeeks === everyWeeks);
  const day = {
    ...rhythm,
    promoterId: model.promoterId,
    startsOn: inStep?.startsOn ?? model.date,
    endsOn: ends.length > 0 && ends.length === rivals.length ? ends.reduce(laterOf) : null,
    startLat: model.start?.lat ?? null,
    startLon: model.start?.lon ?? null,
    startTime: model.startTime,
    stops: withoutStops(model.stops, rarer.filter(gives), rivals.filter(gives)),
  };
  const same =
    rivals.length === 1 &&
    inStep !== undefined &&
    (["startLat", "startLon", "startTime"] as const).every(
      (field) => inStep[field] === day[field],
    ) &&
    sameStops(inStep.stops, day.stops);
  return { model, day, rivals, same };
}

async function repeatSome(planning: Planning, slots: Slot[], rhythm: Rhythm) {
  const promoterIds = slots.map(({ promoterId }) => promoterId);
  const [models, present] = await Promise.all([
    usualDays(planning, slots),
    repeatingDaysOf(planning.tx, promoterIds),
  ]);
  const daysOf = groupBy(present, ({ promoterId }) => promoterId);
  // Of two days that would fall on the same dates, the later one stands.
  const wanted = [...models.values()]
    .sort((a, b) => b.date.localeCompare(a.date))
    .map((model) => successionOf(model, daysOf.get(model.promoterId) ?? [], rhythm))
    .filter(({ day }) => day.stops.length > 0)
    .filter(
      ({ day }, index, all) =>
        !all
          .slice(0, index)
          .some((later) => later.day.promoterId === day.promoterId && everCoincide(day, later.day)),
    );
  const changing = wanted.filter(({ same }) => !same);
  const replacing = changing.filter(({ rivals }) => rivals.length > 0);
  const ended = replacing.flatMap(({ rivals: [heir, ...rest] }) =>
    rest.map(({ id }) => ({ id, heirId: heir.id })),
  );

  if (replacing.length > 0) {
    // Dates before the repeated day keep the old stops, so their drafts are made first.
    const to = addDays(replacing.map(({ model }) => model.date).reduce(laterOf), -1);
    await generate(planning, promoterIds, { to });
    await planning.tx.run(inheritGeneratedDays, [idsOf(ended), ended.map(({ heirId }) => heirId)]);
  }
  const modelsOf = groupBy(
    changing.map(({ model }) => model),
    ({ promoterId, date }) => promoterId + weekdayOf(date),
  );
  const redone = await saveSchedules(planning, {
    created: changing.flatMap(({ day, rivals }) => (rivals.length === 0 ? day : [])),
    changed: replacing.map(({ day, rivals }) => ({ ...day, id: rivals[0].id })),
    removed: idsOf(ended),
    spared: ({ promoterId, date }) =>
      modelsOf.get(promoterId + weekdayOf(date))?.some((model) => date <= model.date) ?? false,
  });
  return { schedules: wanted.length, created: redone + (await generate(planning, promoterIds)) };
}

/**
 * Repeats the usual plan of each of these days. A repeating day that would fall on the same dates is
 * changed in place, so it keeps its end and remembers which drafts it has given.
 */
export async function repeat(company: CompanyDay, slots: readonly Slot[], rhythm: Rhythm) {
  const turns = await daysInTurns(company, slots, (planning, some) =>
    repeatSome(planning, some, rhythm),
  );
  return {
    schedules: sumOf(turns, ({ schedules }) => schedules),
    created: sumOf(turns, ({ created }) => created),
  };
}
