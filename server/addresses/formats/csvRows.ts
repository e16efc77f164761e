import { PassThrough, pipeline, Readable } from "node:stream";
import { createGunzip } from "node:zlib";
import Papa from "papaparse";

const UNZIPPED_CHUNK_BYTES = 256 * 1024;

/** So many chunks in a row with no end of a row: a quote was opened and never closed. */
const MOST_CHUNKS_A_ROW = 8;

const EXPLANATIONS: Record<string, string> = {
  ERR_ENCODING_INVALID_ENCODED_DATA: "It is not UTF-8 text. Save it as a UTF-8 CSV file.",
  Z_BUF_ERROR: "The archive is incomplete. Download it again.",
  Z_DATA_ERROR: "The archive is damaged. Download it again.",
};

async function* textOf(bytes: AsyncIterable<Buffer>) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let afterReturn = false;
  for await (const chunk of bytes) {
    const text = decoder.decode(chunk, { stream: true });
    // Files that were joined together mix their line ends, and one may fall across two chunks.
    yield text.slice(afterReturn && text[0] === "\n" ? 1 : 0).replace(/\r\n?/g, "\n");
    afterReturn = text.endsWith("\r");
  }
}

/** Every format has a street column, so the mark beside that title is the separator. */
const separatorIn = (start: string) =>
  /(?<=(?:street|seglogr)"? *)[,;\t|]|[,;\t|](?= *"?street\b)/i.exec(start)?.[0] ?? ",";

/** Batches of rows. The file is read no faster than they are taken. */
export async function* csvRows(
  open: () => Readable,
  { gzipped }: { gzipped: boolean },
): AsyncGenerator<string[][]> {
  const batches = new PassThrough({ objectMode: true, highWaterMark: 1 });
  const fail = (error: NodeJS.ErrnoException | null) =>
    error && batches.destroy(new Error(EXPLANATIONS[error.code ?? ""] ?? error.message));
  const bytes = gzipped
    ? pipeline(open(), createGunzip({ chunkSize: UNZIPPED_CHUNK_BYTES }), fail)
    : open();
  const text = Readable.from(textOf(bytes), { highWaterMark: 1 });

  let rowsRead = 0;
  let barrenChunks = 0;
  batches.on("drain", () => text.resume());
  Papa.parse<string[]>(text, {
    delimiter: separatorIn,
    newline: "\n",
    chunk({ data, errors }) {
      barrenChunks = data.length > 0 ? 0 : barrenChunks + 1;
      // A stray quote swallows rows up to the next one. A row that the chunk cuts is judged later.
      const unclosed = errors.find(
        ({ code, row = 0 }) => code === "MissingQuotes" || row < data.length,
      );
      if (unclosed || barrenChunks > MOST_CHUNKS_A_ROW) {
        fail(
          new Error(`Row ${rowsRead + (unclosed?.row ?? 0) + 1} does not end. Check its quotes.`),
        );
      }
      rowsRead += data.length;
      if (!batches.write(data)) text.pause();
    },
    complete: () => batches.end(),
    error: fail,
  });
  try {
    yield* batches;
  } finally {
    text.destroy();
  }
}
