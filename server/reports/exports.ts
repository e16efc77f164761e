import { exportAnswers, exportPhotoBook, exportVisits } from "@shelftrail/domain/api/exports";
import type { VisitFilter } from "@shelftrail/domain/api/history";
import type { Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handleInSteps, type Call, type Transact } from "../http/handler";
import type { SheetColumn } from "../sheets/layout";
import { offerAs, sheetDownload } from "../sheets/send";
import { answerColumns, answerRows } from "./answerSheet";
import { gatherBook } from "./book/contents";
import { writeBook } from "./book/writeBook";
import type { Edition } from "./columns";
import { localTimeIn } from "./localTime";
import { readInBatches, selectionOf, type Selection } from "./matching";
import { visitRows } from "./visitRows";
import { visitColumns } from "./visitSheet";
import { WORDS } from "./words";

type ExportCall = Call<typeof exportPhotoBook> & { actor: Actor; transact: Transact };

const editionOf = async ({
  transact,
  query,
  language,
  actor,
  services,
}: ExportCall): Promise<Edition> => ({
  selection: await transact((tx) => selectionOf(tx, query)),
  language,
  words: WORDS[language],
  localTime: localTimeIn(actor.timezone),
  publicUrl: services.settings.PUBLIC_URL,
});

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
  title: "visits" | "answers";
  /** Few enough that a batch holds the event loop for some milliseconds only. */
  visitsPerBatch: number;
  rows(tx: Tx, selection: Selection, visitIds: string[]): Promise<Row[]>;
  columns(edition: Edition): SheetColumn<Row>[];
}

const inBothFormats = <Row>(endpoints: typeof exportVisits, report: SheetReport<Row>) =>
  (["csv", "xlsx"] as const).map((format) =>
    handleInSteps(endpoints[format], async (call) => {
      const edition = await editionOf(call);
      const name = edition.words[report.title];
      return sheetDownload(call.reply, baseName(name, call.query), format, {
        name,
        language: call.language,
        columns: report.columns(edition),
        batches: readInBatches(
          call.transact,
          edition.selection,
          report.visitsPerBatch,
          report.rows,
        ),
      });
    }),
  );

const photoBook = handleInSteps(exportPhotoBook, async (call) => {
  const { transact, actor, services } = call;
  const book = await gatherBook(
    transact,
    await editionOf(call),
    actor.today,
    services.settings.MEDIA_DIR,
  );
  offerAs(call.reply, `${baseName(book.words.photoBook, call.query)}.pdf`);
  return writeBook(book);
});

export const exportHandlers = [
  ...inBothFormats(exportVisits, {
    title: "visits",
    visitsPerBatch: 150,
    rows: visitRows,
    columns: visitColumns,
  }),
  ...inBothFormats(exportAnswers, {
    title: "answers",
    visitsPerBatch: 60,
    rows: answerRows,
    columns: answerColumns,
  }),
  photoBook,
];
