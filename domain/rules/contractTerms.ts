import type { ContractTerms } from "../api/contracts";
import { endsBeforeStart } from "../api/schedules";
import { defineProblem } from "../problem";

const tooManyTimes = defineProblem("too_many_times", 422, ({ most }: { most: number }) => ({
  en: `A store gets one visit a day, so these days allow at most ${most}.`,
  pt: `Uma loja recebe uma visita por dia, então esses dias permitem no máximo ${most}.`,
}));

/** Why nobody could keep to these terms, and the field to change. */
export function termsProblem({ times, per, startsOn, endsOn, weekdays }: ContractTerms) {
  if (endsOn && endsOn < startsOn) return { field: "endsOn", problem: endsBeforeStart() } as const;
  const days = weekdays?.length || 7;
  const most = { week: days, fortnight: 2 * days, month: 4 * days + Math.min(days, 3) }[per];
  return times > most ? ({ field: "times", problem: tooManyTimes({ most }) } as const) : null;
}
