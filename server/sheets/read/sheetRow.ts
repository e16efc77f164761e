import type { RowNote } from "@shelftrail/domain/api/imports";
import type { Language, Translated } from "@shelftrail/domain/language";
import { describeIssue } from "@shelftrail/domain/validation";
import type { z } from "zod";
import { keysIn, titleKey, type Mapping } from "./columns";

/** Why one row cannot be stored. The rest of its sheet goes on. */
export class RowRefusal {
  /** The key of a question whose answer would let it in. */
  readonly question?: string;
  /** The row is meant to add nothing, rather than misread. */
  readonly isFinal?: boolean;

  constructor(
    readonly text: Translated,
    { question, isFinal }: Pick<RowRefusal, "question" | "isFinal"> = {},
  ) {
    this.question = question;
    this.isFinal = isFinal;
  }

  ofRow(row: number, language: Language): RefusedRow {
    return { row, problem: this.text[language], question: this.question };
  }
}

export function attempt<Value>(work: () => Value): { value?: Value; refusal?: RowRefusal } {
  try {
    return { value: work() };
  } catch (error) {
    if (!(error instanceof RowRefusal)) throw error;
    return { refusal: error };
  }
}

/** What the user should know of a row that is stored. */
export type Note = Translated & Pick<RowNote, "kind">;
export type WordedNote = Omit<RowNote, "row">;

export const inLanguage = (note: Note, language: Language): WordedNote => ({
  kind: note.kind,
  message: note[language],
});

export interface RefusedRow {
  row: number;
  problem: string;
  question?: string;
}

export function unlessRefused<Result>(
  row: number,
  language: Language,
  work: () => Result,
): Result | RefusedRow {
  const { value, refusal } = attempt(work);
  return refusal?.ofRow(row, language) ?? (value as Result);
}

const LONGEST_QUOTE = 80;

export const quote = (value: string) =>
  `"${value.length > LONGEST_QUOTE ? `${[...value.slice(0, LONGEST_QUOTE)].slice(0, -1).join("")}…` : value}"`;

/** Reads a cell. Undefined means that it cannot, and `fix` then says what to write instead. */
export interface CellParser<Value> {
  parse(text: string): Value | undefined;
  fix: Translated;
}

/** A parser of words, given each value's spellings with commas between. */
export function oneOf<Value>(spellings: [Value, string][], fix: Translated): CellParser<Value> {
  const values = new Map(
    spellings.flatMap(([value, list]) => keysIn(list).map((key) => [key, value] as const)),
  );
  return { parse: (text) => values.get(titleKey(text.replace(/^(\d)[.,]0+$/, "$1"))), fix };
}

/** One row, read field by field. A blank cell gives undefined, and a wrong one a `RowRefusal`. */
export class SheetRow<Field extends string> {
  readonly notes: Note[] = [];

  constructor(
    private readonly cells: readonly string[],
    private readonly titles: readonly string[],
    private readonly mapping: Mapping<Field>,
  ) {}

  hasColumn(field: Field) {
    return this.mapping[field] !== undefined;
  }

  title(field: Field): string {
    return this.titles[this.mapping[field] ?? this.titles.length] ?? "";
  }

  column(index: number) {
    return { title: this.titles[index], text: this.cells[index] ?? "" };
  }

  text(field: Field): string {
    return this.cells[this.mapping[field] ?? this.cells.length] ?? "";
  }

  /** The cell's text, or `value` made from it, as the API's own schema takes it. */
  checked<Value>(
    field: Field,
    schema: z.ZodType<Value>,
    value: unknown = this.text(field),
  ): Value | undefined {
    if (value === "") return undefined;
    const result = schema.safeParse(value);
    if (!result.success) throw this.refusal(field, describeIssue(result.error.issues[0]));
    return result.data;
  }

  parsed<Value>(field: Field, { parse, fix }: CellParser<Value>): Value | undefined {
    if (!this.text(field)) return undefined;
    const value = parse(this.text(field));
    if (value === undefined) throw this.refusal(field, fix);
    return value;
  }

  private refusal(field: Field, fix: Translated) {
    const cell = `${this.title(field)} ${quote(this.text(field))}`.trim();
    return new RowRefusal({ en: `${cell}: ${fix.en}`, pt: `${cell}: ${fix.pt}` });
  }
}
