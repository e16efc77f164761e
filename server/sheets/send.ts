import type { SheetFormat } from "@shelftrail/domain/api/exports";
import { create as contentDisposition } from "content-disposition";
import type { FastifyReply } from "fastify";
import type { SheetLayout } from "./layout";
import { writeCsv } from "./writeCsv";
import { writeXlsx } from "./writeXlsx";

export const offerAs = (reply: FastifyReply, fileName: string) =>
  void reply.header("content-disposition", contentDisposition(fileName));

/** The body of a download, which is offered as `baseName` with the format's ending. */
export function sheetDownload<Row>(
  reply: FastifyReply,
  baseName: string,
  format: SheetFormat,
  sheet: SheetLayout<Row>,
) {
  offerAs(reply, `${baseName}.${format}`);
  return format === "csv" ? writeCsv(sheet) : writeXlsx(sheet);
}
