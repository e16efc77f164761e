import type { EveryWeeks } from "@shelftrail/domain/api/schedules";
import { addDays, DAY_MS, mondayOf } from "@shelftrail/domain/rules/dates";
import { nextOccurrence } from "@shelftrail/domain/rules/repeating";
import { dateInWords } from "../../sheets/import/dateReader";
import type { Questions } from "../../sheets/import/questions";
import { bestOf } from "../../sheets/read/grid";
import type { StandingPlan } from "./standingPlan";
import type { WantedRow } from "./wantedRows";
import type { Repeated } from "./whenReader";

/** The same for all dates on which one rhythm falls. */
export const beatOf = (date: string, everyWeeks: EveryWeeks) =>
  `${everyWeeks} ${(Date.parse(date) / DAY_MS) % (7 * everyWeeks)}`;

/**
 * Gives a function that tells the next date of a repeated visit. A sheet's "week 1" is the one that
 * fits the plan as it stands, so that importing it in a later week shifts nothing.
 */
export function cycleReader(
  wanted: readonly WantedRow[],
  { days }: StandingPlan,
  questions: Questions,
  today: string,
) {
  const monday = mondayOf(today);
  const dates = Array.from({ length: 8 * 7 }, (_, i) => addDays(monday, i));
  function nextIn(weeksAhead: number, { weekday, everyWeeks }: Repeated) {
    const index = 7 * (weeksAhead % everyWeeks) + weekday - 1;
    return dates[dates[index] < today ? index + 7 * everyWeeks : index];
  }

  const held = new Set(
    days.flatMap(({ promoterId, date, everyWeeks, stops }) =>
      everyWeeks === 1
        ? []
        : stops.map(({ storeId }) => promoterId + storeId + beatOf(date, everyWeeks)),
    ),
  );
  const isHeld = ({ promoter, store }: WantedRow, visit: Repeated, weeksAhead: number) =>
    held.has(promoter.id + store.id + beatOf(nextIn(weeksAhead, visit), visit.everyWeeks));
  const heldWeek = (row: WantedRow, visit: Repeated) =>
    visit.week ? undefined : [0, 1, 2, 3].find((ahead) => isHeld(row, visit, ahead));

  const open = wanted.flatMap((row) =>
    row.when.flatMap((visit) =>
      "date" in visit ||
      visit.everyWeeks === 1 ||
      visit.startsOn ||
      heldWeek(row, visit) !== undefined
        ? []
        : { row, visit },
    ),
  );

  function askFirstWeek() {
    const cycle = open.some(({ visit }) => visit.everyWeeks === 4) ? 4 : 2;
    const weeks = [0, 1, 2, 3].slice(0, cycle);
    const fit = (first: number) =>
      open.filter(({ row, visit }) => isHeld(row, visit, first + (visit.week ?? 1) - 1)).length +
      (first === (today === monday ? 0 : 1) ? 0.5 : 0);
    const answer = questions.ask("first week", undefined, () => ({
      kind: "reading",
      text: {
        en: `Some visits are in a cycle of ${cycle} weeks. Which is its first week?`,
        pt: `Algumas visitas seguem um ciclo de ${cycle} semanas. Qual é a primeira semana dele?`,
      },
      options: weeks.map((ahead) => {
        const { en, pt } = dateInWords(dates[7 * ahead]);
        return {
          value: dates[7 * ahead],
          label: { en: `The week of ${en}`, pt: `A semana de ${pt}` },
        };
      }),
      assumed: dates[7 * bestOf(weeks, fit)],
    }));
    return dates.indexOf(answer) / 7;
  }
  const firstWeek = open.length > 0 ? askFirstWeek() : 0;

  return (row: WantedRow, visit: Repeated): string => {
    const { startsOn, everyWeeks, week = 1 } = visit;
    const stated = startsOn && nextOccurrence({ ...visit, startsOn, endsOn: null }, today);
    if (stated) return stated;
    return nextIn(everyWeeks === 1 ? 0 : (heldWeek(row, visit) ?? firstWeek + week - 1), visit);
  };
}
