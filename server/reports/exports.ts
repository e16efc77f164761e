import {
  exportAnswers,
  exportObservations,
  exportPhotoBook,
  exportTasks,
  exportVisits,
} from "@shelftrail/domain/api/exports";
import { handleInSteps, type Call, type Transact } from "../http/handler";
import type { SheetLayout } from "../sheets/layout";
import { offerAs, sheetDownload } from "../sheets/send";
import { withAbsences } from "./absentRows";
import { gatherBook } from "./book/contents";
import { writeBook } from "./book/writeBook";
import { baseName, editionOf, type Edition } from "./edition";
import { selectionOf } from "./matching";
import { SHEETS } from "./sheets";

const editionFor = (
  call: Call<typeof exportPhotoBook> & { transact: Transact },
  forClient: boolean,
) =>
  call.transact(async (tx) =>
    editionOf(tx, { ...(await selectionOf(tx, call.query)), forClient }, call),
  );

const inBothFormats = (
  endpoints: typeof exportVisits,
  sheetOf: (edition: Edition, transact: Transact) => SheetLayout<unknown>,
) =>
  (["csv", "xlsx"] as const).map((format) =>
    handleInSteps(endpoints[format], async (call) => {
      const sheet = sheetOf(await editionFor(call, Boolean(call.query.brand)), call.transact);
      const columns = sheet.columns.filter(({ link }) => format === "xlsx" || !link);
      return sheetDownload(call.reply, baseName(sheet.name, call.query), format, {
        ...sheet,
        columns,
      });
    }),
  );

const photoBook = handleInSteps(exportPhotoBook, async (call) => {
  const book = await gatherBook(await editionFor(call, true), call.transact);
  offerAs(call.reply, `${baseName(book.words.photoBook, call.query)}.pdf`);
  return writeBook(book);
});

export const exportHandlers = [
  ...inBothFormats(exportVisits, (...given) => withAbsences(SHEETS.visits(...given), ...given)),
  ...inBothFormats(exportTasks, SHEETS.tasks),
  ...inBothFormats(exportAnswers, SHEETS.answers),
  ...inBothFormats(exportObservations, SHEETS.products),
  photoBook,
];
