import type { SheetOutline } from "@shelftrail/domain/api/imports";
import { useTexts } from "../../hooks";

/** A column with no title goes by its number. */
export function useColumnTitles({ columns }: SheetOutline) {
  const t = useTexts("imports");
  return columns.map(({ title }, index) => title || t("columns.numbered", { number: index + 1 }));
}
