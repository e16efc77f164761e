import { defineProblem } from "../problem";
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
export const exportTasks = sheetReport("tasks", "One row a task, with its outcome");
export const exportAnswers = sheetReport("answers", "One row an answer");
export const exportObservations = sheetReport("products", "One row a product that was looked at");
export const exportPhotoBook = report("photos.pdf", "application/pdf", "A photo book for a client");

export const PHOTOS_PER_BOOK = 10_000;

export const tooManyPhotos = defineProblem("too_many_photos", 413, {
  en: "A book holds at most 10,000 photos. Choose fewer days, or one brand or chain.",
  pt: "Um book comporta no máximo 10.000 fotos. Escolha menos dias, ou uma só marca ou rede.",
});
