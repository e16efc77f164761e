import type { SheetFormat } from "@shelftrail/domain/api/exports";
import { create as contentDisposition } from "content-disposition";
import type { FastifyReply } from "fastify";
import type { SheetLayout } from "./layout";
import { writeCsv } from "./writeCsv";
import { writeXlsx } from "./writeXlsx";

/** In plain letters, which are all that Android can read from the header. */
export function offerAs(reply: FastifyReply, fileName: string) {
  const plain = fileName
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .replace(/[^\w .-]+/g, "-");
  void reply.header("content-disposition", contentDisposition(plain));
}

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
