import { buffer } from "node:stream/consumers";
import { sheetTooLarge } from "@shelftrail/domain/api/importProblems";
import { IMPORT_CALLS, MOST_ROWS_AT_ONCE } from "@shelftrail/domain/api/imports";
import { unreadableRequest } from "@shelftrail/domain/api/problems";
import { fairGate, memoryHungry } from "../../fairGate";
import { handleInSteps, type Handler } from "../../http/handler";
import { readUpload } from "../../http/upload";
import { runThread } from "../../jobs/thread";
import type { Subject } from "../../subject";
import type { ParsedSheet, SheetUpload } from "../read/parseSheet";
import { prepareImport, reportOf, type Importer } from "./importer";
import { importJob, queueImport } from "./longImport";

const READER_HEAP_MB = 320;

/** A file is held whole until it is parsed, so the others wait unread. */
const uploads = fairGate({ total: 12, each: 3 });

const parseOnThread = (thread: string, upload: SheetUpload) =>
  runThread<SheetUpload, ParsedSheet>(thread, upload, { maxHeapMb: READER_HEAP_MB }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === "ERR_WORKER_OUT_OF_MEMORY" ? sheetTooLarge() : error;
    },
  );

/** Answers a short sheet at once, and hands a long one to a job. */
export function importHandler<Values>(importer: Importer<Values>) {
  const endpoint = IMPORT_CALLS[importer.kind];
  return handleInSteps(endpoint, async (call) => {
    const { request, reply, services, transact, language, now } = call;
    const { id, companyId, timezone, today } = call.actor;
    const { sheet, fields } = await uploads.run(companyId, async () => {
      if (request.raw.destroyed) throw unreadableRequest();
      const { content: bytes, fields } = await readUpload(request, endpoint, buffer);
      const parse = () => parseOnThread(importer.thread, { ...fields, bytes, language });
      return { fields, sheet: await memoryHungry.run(companyId, parse) };
    });
    const order = {
      actor: { id, companyId, timezone, today },
      language,
      dryRun: call.query.dryRun,
      answers: fields.answers ?? {},
      brandId: fields.brandId,
      templateId: fields.templateId,
    };

    if (sheet.outline.rows > MOST_ROWS_AT_ONCE) {
      reply.status(202);
      return transact((tx) => queueImport(tx, importer, sheet, order, now));
    }
    const store = await prepareImport(importer, sheet.batches, {
      ...order,
      services,
      transact,
      onProgress() {},
    });
    return reportOf(sheet.outline, order.dryRun, await transact(store));
  });
}

export const importSubject = <Values>(
  importer: Importer<Values>,
  exports: Handler[] = [],
): Subject => ({
  handlers: [importHandler(importer), ...exports],
  jobs: [importJob(importer)],
});
