import { readWeekdays, withPlainDays } from "@shelftrail/domain/rules/weekdays";
import { YES_OR_NO } from "./cells";
import { looksLikeDate } from "./dates";
import type { Table } from "./readTable";
import { quote, RowRefusal } from "./sheetRow";

/** A column whose title says when its visits are, such as "SEG", "S1-LUNES", "Semana 2" or "01/03". */
export interface DayColumn {
  index: number;
  weekday?: number;
  week?: number;
  date?: string;
}

const WEEK =
  /(?<![a-z])(?:s|sem|semana|w|wk|week)[-_. ]*0?(\d)(?!\d)|(?<!\d)(\d) ?(?:[aªº°]|st|nd|rd|th)? *(?:semana|sem|week)\b/;

/** Initials tell their days only as a run, from Monday or from Sunday. */
const RUNS_OF_INITIALS = ["dstqqssd", "dlmmjvsd", "dlmxjvsd", "dlmwjvsd", "smtwtfss"];
const SHORTEST_RUN = 5;

function readTitle(title: string): Omit<DayColumn, "index"> | undefined {
  if (title.length > 60) return undefined;
  if (looksLikeDate(title)) return { date: title };
  const plain = withPlainDays(title);
  const [, before, after] = WEEK.exec(plain) ?? [];
  const week = Number(before ?? after) || undefined;
  const rest = plain.replace(WEEK, "").replace(/^[-_ .(/]+|[-_ .()/]+$/g, "");
  const days = rest.length > 1 ? readWeekdays(rest, "and") : undefined;
  if (days?.length === 1) return { weekday: days[0], week };
  return week && !rest ? { week } : undefined;
}

/** The titles, with each run of initials spelled out. */
function spelledOut(titles: readonly string[]) {
  const letters = titles
    .map((title) => (/^[a-z]{1,2}$/i.test(title) ? title[0].toLowerCase() : " "))
    .join("");
  const spelled = [...titles];
  for (let at = 0; at < letters.length; at++) {
    const [run] = [7, 6, SHORTEST_RUN].flatMap((length) =>
      [1, 0].flatMap((first) =>
        RUNS_OF_INITIALS.some((week) => letters.startsWith(week.slice(first, first + length), at))
          ? { first, length }
          : [],
      ),
    );
    if (!run) continue;
    const names = "sun mon tue wed thu fri sat sun".split(" ");
    spelled.splice(at, run.length, ...names.slice(run.first, run.first + run.length));
    at += run.length - 1;
  }
  return spelled;
}

const readTitles = (titles: readonly string[]) => spelledOut(titles).map(readTitle);

/** The table under its last line of titles, where weekdays stand on a line below the others. */
export function underAllTitles(table: Table): Table {
  const [first, ...lines] = table.lines;
  const read = readTitles(first.cells);
  const isTitles =
    lines.length > 0 &&
    read.filter((column) => column?.weekday).length > 2 &&
    first.cells.every((cell, i) => !cell || read[i] || cell === table.titles[i]);
  if (!isTitles) return table;
  const titles = table.titles.map((title, i) => first.cells[i] || title);
  return { ...table, above: table.titles, titles, lines };
}

/** A week that is named above a weekday's title holds for the columns that follow it. */
export function dayColumnsOf({ titles, above }: Table): DayColumn[] {
  let week: number | undefined;
  return readTitles(titles).flatMap((column, index) => {
    const group = readTitle(above[index] ?? "");
    week = above[index] ? group?.week : week;
    if (!column) return [];
    return { index, ...column, week: column.week ?? week, date: column.date ?? group?.date };
  });
}

const TICK = /^([✓✔☑✅√×●•*]\ufe0f?|ok)$/iu;

/** An order, or a time in the store, in place of an X. */
export const isFigure = (text: string) => /^\d[\d:.,]*( ?(h|min)[\w ]*)?$/i.test(text);

/** Undefined if the text is neither a mark nor the lack of one. */
export const markIn = (text: string) => text !== "" && (TICK.test(text) || YES_OR_NO.parse(text));

export function isMarked({ title, text }: { title: string; text: string }) {
  const mark = markIn(text);
  if (mark !== undefined || isFigure(text)) return mark ?? true;
  throw new RowRefusal({
    en: `${title} ${quote(text)}: Mark a visit with X, or leave the cell blank.`,
    pt: `${title} ${quote(text)}: Marque a visita com X ou deixe a célula em branco.`,
  });
}
