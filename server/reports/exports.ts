import {
  exportAnswers,
  exportObservations,
  exportPhotoBook,
  exportTasks,
  exportVisits,
} from "@shelftrail/domain/api/exports";
import type { VisitFilter } from "@shelftrail/domain/api/history";
import type { Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handleInSteps, type Call, type Transact } from "../http/handler";
import type { SheetColumn, SheetLayout } from "../sheets/layout";
import { offerAs, sheetDownload } from "../sheets/send";
import { withAbsences } from "./absentRows";
import { answerColumns, answerRows } from "./answerSheet";
import { gatherBook } from "./book/contents";
import { writeBook } from "./book/writeBook";
import type { Edition } from "./columns";
import { localTimeIn } from "./localTime";
import { readInBatches, selectionOf, type Selection } from "./matching";
import { productColumns, productRows } from "./productSheet";
import { taskColumns, taskRows } from "./taskSheet";
import { visitRows } from "./visitRows";
import { visitColumns } from "./visitSheet";
import { WORDS } from "./words";

type ExportCall = Call<typeof exportPhotoBook> & { actor: Actor; transact: Transact };

async function versionFinder({ db }: Tx): Promise<Edition["versionOf"]> {
  const versions = await db
    .selectFrom("templateVersions as tv")
    .leftJoin("brands as b", "b.id", "tv.brandId")
    .select(["tv.templateId", "tv.version", "tv.name", "b.name as brand"])
    .execute();
  const byKey = new Map(versions.map((found) => [found.templateId + found.version, found]));
  return ({ templateId, templateVersion }) => byKey.get(templateId + templateVersion);
}

const editionOf = (
  { transact, query, language, actor, services }: ExportCall,
  forClient: boolean,
) =>
  transact(async (tx): Promise<Edition> => ({
    selection: { ...(await selectionOf(tx, query)), forClient },
    versionOf: await versionFinder(tx),
    language,
    words: WORDS[language],
    today: actor.today,
    localTime: localTimeIn(actor.timezone),
    publicUrl: services.settings.PUBLIC_URL,
  }));

const baseName = (title: string, { brand, chain, from, to }: VisitFilter) =>
  [title, brand, chain, from, to]
    .flatMap(
      (part) =>
        part
          ?.slice(0, 40)
          .match(/[\p{L}\p{N}]+/gu)
          ?.join("-") ?? [],
    )
    .join("_");

interface SheetReport<Row> {
  title: "visits" | "tasks" | "answers" | "products";
  /** Few enough that a batch holds the event loop for some milliseconds only. */
  visitsPerBatch: number;
  rows(tx: Tx, selection: Selection, visitIds: string[]): Promise<Row[]>;
  columns(edition: Edition): SheetColumn<Row>[];
  withMoreRows?(
    sheet: SheetLayout<Row>,
    edition: Edition,
    transact: Transact,
  ): SheetLayout<unknown>;
}

const inBothFormats = <Row>(endpoints: typeof exportVisits, report: SheetReport<Row>) =>
  (["csv", "xlsx"] as const).map((format) =>
    handleInSteps(endpoints[format], async (call) => {
      const { query, language, transact } = call;
      const edition = await editionOf(call, Boolean(query.brand));
      const sheet = {
        name: edition.words[report.title],
        language,
        columns: report.columns(edition),
        batches: readInBatches(transact, edition.selection, report.visitsPerBatch, report.rows),
      };
      const whole = report.withMoreRows?.(sheet, edition, transact) ?? sheet;
      return sheetDownload(call.reply, baseName(sheet.name, query), format, whole);
    }),
  );

const photoBook = handleInSteps(exportPhotoBook, async (call) => {
  const book = await gatherBook(call.transact, await editionOf(call, true), call.services);
  offerAs(call.reply, `${baseName(book.words.photoBook, call.query)}.pdf`);
  return writeBook(book);
});

export const exportHandlers = [
  ...inBothFormats(exportVisits, {
    title: "visits",
    visitsPerBatch: 150,
    rows: visitRows,
    columns: visitColumns,
    withMoreRows: withAbsences,
  }),
  ...inBothFormats(exportTasks, {
    title: "tasks",
    visitsPerBatch: 150,
    rows: taskRows,
    columns: taskColumns,
  }),
  ...inBothFormats(exportAnswers, {
    title: "answers",
    visitsPerBatch: 60,
    rows: answerRows,
    columns: answerColumns,
  }),
  ...inBothFormats(exportObservations, {
    title: "products",
    visitsPerBatch: 20,
    rows: productRows,
    columns: productColumns,
  }),
  photoBook,
];
