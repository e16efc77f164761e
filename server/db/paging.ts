import { storableText, type Page, type PageQuery } from "@shelftrail/domain/api/fields";
import { defineProblem } from "@shelftrail/domain/problem";
import { z } from "zod";

const badCursor = defineProblem("bad_cursor", 400, {
  en: "This page of the list cannot be found. Start from the first page.",
  pt: "Esta página da lista não foi encontrada. Comece pela primeira.",
});

/** A text in a cursor's sort key. */
export const cursorText = z.string().overwrite(storableText);

/** The sort key of the last row of the page before, or undefined on the first page. */
export function readCursor<Key extends z.ZodType>(
  { cursor }: PageQuery,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw badCursor();
  }
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(keyOf(items[limit - 1]))).toString("base64url")
      : null;
  return { items, nextCursor };
}
