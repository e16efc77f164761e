import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { ContractTerms } from "@shelftrail/domain/api/contracts";
import { DEFAULT_VISIT_MIN } from "@shelftrail/domain/api/routes";
import { addDays, mondayOf } from "@shelftrail/domain/rules/dates";
import { monthOf, nextPeriodStart } from "@shelftrail/domain/rules/periods";
import { dateInWords } from "../../sheets/import/dateReader";
import type { Questions } from "../../sheets/import/questions";
import { RowRefusal } from "../../sheets/read/sheetRow";

export type Line = Required<ContractTerms> & { id: string };

/** `before` is the line that the row is about, and `ended` that line cut short by new terms. */
interface LinePlan {
  line: Line;
  before?: Line;
  ended?: Line;
}

const PRICED_TERMS = ["times", "per", "priceCents"] as const;
const FOREVER = "9999-12-31";

const NO_FREQUENCY = {
  en: "This store has no line yet, so say how many visits it gets.",
  pt: "Esta loja ainda não tem linha de contrato, então informe quantas visitas ela recebe.",
};

const NEXT_PERIOD = {
  value: "next period",
  label: {
    en: "Each line's next period",
    pt: "O próximo período de cada linha",
  },
};

function daysAround(today: string) {
  const month = monthOf(today);
  const monday = mondayOf(today);
  const days = [month.from, monday, today, addDays(monday, 7), addDays(month.to, 1)];
  return [...new Set(days)].sort().map((value) => ({ value, label: dateInWords(value) }));
}

/** Where the sheet gives no day: the first day of a new line, or of new terms for the line `changed`. */
export function askFirstDay(questions: Questions, today: string, row: number, changed?: Line) {
  if (!changed) {
    return questions.ask("first day", row, () => ({
      kind: "reading",
      text: { en: "On which day do new lines start?", pt: "Em que dia começam as linhas novas?" },
      options: daysAround(today),
      assumed: today,
    }));
  }
  // A period that two lines share owes nothing, and each of them may bill its full number of visits.
  const answer = questions.ask("first day of changes", row, () => ({
    kind: "reading",
    text: {
      en: "From when do new prices and frequencies hold?",
      pt: "A partir de quando valem os valores e as frequências novas?",
    },
    options: [NEXT_PERIOD, ...daysAround(today)],
    assumed: NEXT_PERIOD.value,
  }));
  return answer === NEXT_PERIOD.value ? nextPeriodStart(changed, today) : answer;
}

export const sharesDays = (
  line: Pick<Line, "startsOn" | "endsOn">,
  from: string,
  to?: string | null,
) => line.startsOn <= (to ?? FOREVER) && from <= (line.endsOn ?? FOREVER);

/** What a row makes of the lines, oldest first, that one template has at one store. */
export function planLine(
  stated: Partial<ContractTerms>,
  lines: readonly Line[],
  today: string,
  firstDay: (changed?: Line) => string,
): LinePlan {
  const from = stated.startsOn ?? [today, stated.endsOn ?? today].sort()[0];
  const met = lines.filter((line) => sharesDays(line, from, stated.endsOn));
  const before = met.at(-1);
  if (!before) {
    const times = stated.times ?? stated.weekdays?.length;
    if (!times) throw new RowRefusal(NO_FREQUENCY);
    const ends = lines.flatMap(({ endsOn }) => (endsOn && endsOn < from ? addDays(endsOn, 1) : []));
    const startsOn = stated.startsOn ?? [firstDay(), ...ends].sort()[ends.length];
    const usual = { plannedMin: DEFAULT_VISIT_MIN, endsOn: null, weekdays: null, priceCents: null };
    return { line: { ...usual, per: "week", ...stated, times, startsOn, id: randomUUID() } };
  }

  const startsEarlier = met.length === 1 && stated.startsOn && from < before.startsOn;
  const line = { ...before, ...stated, startsOn: startsEarlier ? from : before.startsOn };
  if (PRICED_TERMS.every((term) => isDeepStrictEqual(line[term], before[term])))
    return { before, line };

  // Past visits keep the terms on which they were made.
  const startsOn = stated.startsOn && from > before.startsOn ? from : firstDay(before);
  if (startsOn <= before.startsOn) return { before, line };
  const endsOn = [addDays(startsOn, -1), before.endsOn ?? FOREVER].sort()[0];
  return { before, ended: { ...before, endsOn }, line: { ...line, startsOn, id: randomUUID() } };
}
