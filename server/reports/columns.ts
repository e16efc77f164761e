import type { VisitStatus } from "@shelftrail/domain/api/visits";
import { EXCEPTION_NAMES, OUTCOME_NAMES, STATUS_NAMES } from "@shelftrail/domain/visitWords";
import type { SheetColumn } from "../sheets/layout";
import type { Edition } from "./edition";
import type { VisitRow } from "./visitRows";

type AnyRow = Pick<
  VisitRow,
  | "id"
  | "date"
  | "promoterName"
  | "storeCode"
  | "storeName"
  | "storeChain"
  | "flags"
  | "shownStatus"
>;

/** A brand is told whether its own work was done, and not how the stop as a whole ended. */
export const statusName = ({ selection, language }: Edition, status: VisitStatus) =>
  selection.brand && status === "skipped"
    ? OUTCOME_NAMES[language].not_done
    : STATUS_NAMES[language][status];

/**
 * A sheet's own columns, between those that say which visit a row belongs to. Spreadsheets read
 * columns by position, so a new one goes at the end of `trailing`.
 */
export function amongVisitColumns<Row extends AnyRow>(
  edition: Edition,
  own: SheetColumn<Row>[],
  trailing: (SheetColumn<Row> | false)[] = [],
): SheetColumn<Row>[] {
  const { words, language, selection } = edition;
  const flagsOf = ({ flags }: Row) =>
    flags.flatMap((flag) =>
      selection.brand && flag === "skipped" ? [] : EXCEPTION_NAMES[language][flag],
    );
  return [
    { title: words.date, kind: "day", width: 12, value: (row) => row.date },
    { title: words.promoter, width: 26, value: (row) => row.promoterName },
    { title: words.storeCode, value: (row) => row.storeCode },
    { title: words.store, width: 34, value: (row) => row.storeName },
    { title: words.chain, width: 20, value: (row) => row.storeChain },
    { title: words.status, value: (row) => statusName(edition, row.shownStatus) },
    ...own,
    { title: words.flags, width: 34, value: (row) => flagsOf(row).join(", ") },
    { title: words.visitId, width: 38, value: (row) => row.id },
    ...trailing.filter((column) => column !== false),
  ];
}

export const momentColumn = <Row>(
  { localTime }: Edition,
  title: string,
  instantOf: (row: Row) => string | null,
): SheetColumn<Row> => ({
  title,
  kind: "moment",
  width: 18,
  value(row) {
    const instant = instantOf(row);
    return instant && localTime(instant);
  },
});
