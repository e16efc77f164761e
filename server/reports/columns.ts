import type { Language } from "@shelftrail/domain/language";
import { EXCEPTION_NAMES, STATUS_NAMES } from "@shelftrail/domain/visitWords";
import type { SheetColumn } from "../sheets/layout";
import type { Selection } from "./matching";
import type { VisitRow } from "./visitRows";
import type { Words } from "./words";

/** What one export shows, and for whom. */
export interface Edition {
  selection: Selection;
  language: Language;
  words: Words;
  localTime(instant: string): string;
  publicUrl: string;
}

type AnyRow = Pick<
  VisitRow,
  "id" | "date" | "promoterName" | "storeCode" | "storeName" | "storeChain" | "status" | "flags"
>;

/** A sheet's own columns, between those that say which visit a row belongs to. */
export const amongVisitColumns = <Row extends AnyRow>(
  { words, language }: Edition,
  own: SheetColumn<Row>[],
): SheetColumn<Row>[] => [
  { title: words.date, kind: "day", width: 12, value: (row) => row.date },
  { title: words.promoter, width: 26, value: (row) => row.promoterName },
  { title: words.storeCode, value: (row) => row.storeCode },
  { title: words.store, width: 34, value: (row) => row.storeName },
  { title: words.chain, width: 20, value: (row) => row.storeChain },
  { title: words.status, value: (row) => STATUS_NAMES[language][row.status] },
  ...own,
  {
    title: words.flags,
    width: 34,
    value: (row) => row.flags.map((flag) => EXCEPTION_NAMES[language][flag]).join(", "),
  },
  { title: words.visitId, width: 38, value: (row) => row.id },
];
