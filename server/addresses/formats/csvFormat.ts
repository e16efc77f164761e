import type { AddressPoint } from "../load/addressPoint";

/** A row's cell under a title, or "" if the file has no such column. */
type CellReader = (title: string) => string;

export type PointAsWritten = Record<keyof AddressPoint, string>;

export interface CsvFormat {
  name: string;
  /** The title that tells this format from the others. */
  mark: string;
  needs: string[];
  /** The reader gives null for a row that the format itself marks as too vague. */
  prepare(): Promise<(cell: CellReader) => PointAsWritten | null>;
}

const SMALL_WORDS = /^(d[aeo]s?|del|of|the|and)$/;
const KEPT_IN_CAPITALS = /^([ns][ew]|x{0,3}(i[xv]|v?i{0,3}))$/;

/** Registers often write in capitals, which read badly in a list of suggestions. */
export function readableCase(name: string): string {
  if (/\p{Ll}/u.test(name)) return name;
  return name.toLowerCase().replace(/[\p{L}\d']+/gu, (word, at: number) => {
    if (KEPT_IN_CAPITALS.test(word)) return word.toUpperCase();
    return at > 0 && SMALL_WORDS.test(word) ? word : word[0].toUpperCase() + word.slice(1);
  });
}
