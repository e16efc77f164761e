import type { Language } from "@shelftrail/domain/language";

export interface SheetColumn<Row> {
  title: string;
  /** In characters. */
  width?: number;
  /** Marks texts that a workbook holds as dates: `YYYY-MM-DD`, or `YYYY-MM-DD HH:MM`. */
  kind?: "day" | "moment";
  value(row: Row): string | number | null;
  /** Where the cell leads in a workbook. */
  link?(row: Row): string | null;
}

/** A table to be written. Rows come in batches of some hundreds, so that memory stays flat. */
export interface SheetLayout<Row> {
  name: string;
  language: Language;
  columns: readonly SheetColumn<Row>[];
  batches: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;
}
