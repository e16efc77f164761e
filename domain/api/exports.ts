import { defineEndpoint } from "./endpoint";
import { visitFilter } from "./history";

export const SHEET_TYPES = {
  csv: "text/csv; charset=utf-8",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};
export type SheetFormat = keyof typeof SHEET_TYPES;

const report = (file: string, download: string, summary: string) =>
  defineEndpoint({
    method: "GET",
    path: `/reports/${file}`,
    summary,
    access: "office",
    query: visitFilter,
    download,
  });

const sheetReport = (name: string, summary: string) => ({
  csv: report(`${name}.csv`, SHEET_TYPES.csv, summary),
  xlsx: report(`${name}.xlsx`, SHEET_TYPES.xlsx, summary),
});

export const exportVisits = sheetReport("visits", "One row a visit: planned against done");
export const exportAnswers = sheetReport("answers", "One row an answer");
export const exportPhotoBook = report("photos.pdf", "application/pdf", "A photo book for a client");
