import { notInSheet } from "@shelftrail/domain/api/importProblems";
import type { SheetChoices } from "@shelftrail/domain/api/imports";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { plainText } from "../../addresses/words/normalise";
import type { TitleCounter } from "./grid";
import type { Table } from "./readTable";

/** How to recognise one field's column. Titles are listed with commas between, the surest first. */
interface FieldClues {
  titles: string;
  /** Titles that may mean something else. They count only if the values pass `fits`. */
  maybe?: string;
  /** Words that a longer title may start with, as in "Endereço de entrega". They too need `fits`. */
  starts?: string;
  fits?: (values: readonly string[], rows: number) => boolean;
  /** Values that fit are enough, under any title. */
  byValues?: boolean;
  /** Values that are enough in a column with no title. */
  untitled?: (values: readonly string[]) => boolean;
  /** Values that rule the column out, whatever its title. */
  unless?: (values: readonly string[]) => boolean;
}

export type Clues<Field extends string> = Record<Field, FieldClues>;
export type Mapping<Field extends string> = Partial<Record<Field, number>>;

const FILLER_WORDS = /^(d[aeo]s?|del|la|of|the)$/;

/** Letters and digits alone, so that "Nome da Loja", "NOME_LOJA" and "nomeLoja" are alike. */
const titleWords = (title: string) =>
  plainText(title.slice(0, 100))
    .replace(/\(.*?\)|\br?\$/g, "")
    .split(/[^a-z\d]+/)
    .filter((word) => word && !FILLER_WORDS.test(word));

export const titleKey = (title: string) => titleWords(title).join("");

/** Each of some words before and after each of the others. */
export const pairedTitles = (words: string, others: string) =>
  words
    .split(",")
    .flatMap((word) =>
      others.split(",").flatMap((other) => [`${word} ${other}`, `${other} ${word}`]),
    )
    .join();

const keysOfLists = new Map<string, string[]>();

export function keysIn(list = ""): string[] {
  const keys = keysOfLists.get(list) ?? list.split(",").map(titleKey).filter(Boolean);
  keysOfLists.set(list, keys);
  return keys;
}

/** The titles without a first word that most of them share, as in "pdv_nome" and "pdv_lat". */
function withoutSharedStart(titles: readonly string[]): string[] {
  const words = titles.map(titleWords);
  const started = groupBy(
    words.filter(({ length }) => length > 1),
    ([first]) => first,
  );
  const enough = Math.max(1, titles.filter(Boolean).length / 2);
  return words.map(([first, ...rest]) =>
    (started.get(first)?.length ?? 0) > enough ? rest.join(" ") : "",
  );
}

export function titleCounter(clues: Clues<string>): TitleCounter {
  const fieldOf = new Map(
    Object.entries(clues).flatMap(([field, { titles, maybe }]) =>
      [...keysIn(titles), ...keysIn(maybe)].map((key) => [key, field] as const),
    ),
  );
  const fieldsIn = (titles: readonly string[]) =>
    titles.flatMap((title) => fieldOf.get(titleKey(title)) ?? []);
  return (cells) => {
    const bare = fieldsIn(withoutSharedStart(cells));
    return new Set([...fieldsIn(cells), ...(bare.length > 1 ? bare : [])]).size;
  };
}

/** Lower is surer; undefined if the column is not this field's. */
function rankOf(clue: FieldClues, title: string, fits: () => boolean): number | undefined {
  const sure = keysIn(clue.titles).indexOf(titleKey(title));
  if (sure >= 0) return sure;
  const maybe = keysIn(clue.maybe).indexOf(titleKey(title));
  const ranks = [
    maybe >= 0 && 100 + maybe,
    keysIn(clue.starts).includes(titleWords(title)[0]) && 200,
    clue.byValues && 300,
  ];
  const rank = ranks.find(Boolean);
  return rank && fits() ? rank : undefined;
}

function chosenColumn({ titles }: Table, choice: string | number): number {
  const index =
    typeof choice === "number"
      ? choice
      : titles.includes(choice)
        ? titles.indexOf(choice)
        : titles.map(titleKey).indexOf(titleKey(choice));
  if (index < 0 || index >= titles.length) throw notInSheet({ name: String(choice) });
  return index;
}

/** Each field's column: the one that the user chose, or else the likeliest of those left. */
export function mapColumns<Field extends string>(
  table: Table,
  clues: Clues<Field>,
  chosen: SheetChoices["mapping"] = {},
): Mapping<Field> {
  const mapping: Mapping<string> = {};
  for (const [field, choice] of Object.entries(chosen)) {
    if (choice !== null && choice !== "") mapping[field] = chosenColumn(table, choice);
  }

  const bareTitles = withoutSharedStart(table.titles);
  const guesses = table.titles.flatMap((title, index) => {
    const values = table.lines.map(({ cells }) => cells[index]).filter(Boolean);
    return Object.entries<FieldClues>(clues).flatMap(([field, clue]) => {
      const fits = () => values.length > 0 && (clue.fits?.(values, table.lines.length) ?? true);
      if (field in chosen || clue.unless?.(values)) return [];
      const ranks = [title, bareTitles[index] || []]
        .flat()
        .map((reading) => rankOf(clue, reading, fits) ?? Infinity);
      const rank = Math.min(...ranks, !title && clue.untitled?.(values) ? 400 : Infinity);
      return rank === Infinity ? [] : { field, index, rank: rank + (values.length > 0 ? 0 : 1000) };
    });
  });
  for (const { field, index } of guesses.sort((a, b) => a.rank - b.rank)) {
    if (!Object.values(mapping).includes(index)) mapping[field] ??= index;
  }
  return mapping;
}

const VALUES_SAMPLED = 50;

/** For `fits`: whether most values pass a test. */
export const mostly = (test: (value: string) => unknown) => (values: readonly string[]) => {
  const sample = values.slice(0, VALUES_SAMPLED);
  return sample.filter(test).length > sample.length * 0.6;
};
