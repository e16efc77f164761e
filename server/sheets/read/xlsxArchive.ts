import { notASheet, sheetTooLarge } from "@shelftrail/domain/api/importProblems";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { Unzip, UnzipInflate, type UnzipFile } from "fflate";
import { Parser } from "saxen";

/** Small, because a crafted archive unpacks to a thousand times its size. */
const PACKED_BYTES_A_STEP = 1024;
/** The parser holds an unfinished text or tag whole. No cell of a real workbook comes near this. */
const LONGEST_TOKEN = 2 * MEGABYTE;
const MOST_OPEN_TAGS = 100;

/** Tags and attributes go by their names without a prefix. */
export interface XmlReader {
  open(tag: string, attribute: (name: string) => string | undefined): void;
  text?(value: string): void;
  close?(tag: string): void;
}

const unprefixed = (name: string) => name.slice(name.indexOf(":") + 1);

function xmlSink({ open, text, close }: XmlReader) {
  const decoder = new TextDecoder();
  let [unfinished, depth] = [0, 0];
  const parser = new Parser()
    .on("openTag", (tag, attributes, decode) => {
      unfinished = 0;
      if (++depth > MOST_OPEN_TAGS) throw sheetTooLarge();
      open(unprefixed(tag), (name) => {
        const all = attributes();
        const value = all[name] ?? all[`r:${name}`];
        return value && decode(value);
      });
    })
    .on("text", (value, decode) => text?.(decode(value)))
    .on("cdata", (value) => text?.(value))
    .on("closeTag", (tag) => {
      depth -= 1;
      close?.(unprefixed(tag));
    });
  return (chunk: Uint8Array, isLast: boolean) => {
    if ((unfinished += chunk.length) > LONGEST_TOKEN) throw sheetTooLarge();
    parser.write(decoder.decode(chunk, { stream: !isLast }));
    if (isLast) parser.end();
  };
}

/**
 * Gives a function that streams one of the workbook's parts through a reader, once. Only those parts
 * are unpacked, and they are measured as they go, since the sizes that they declare may be false.
 */
export function openWorkbook(bytes: Buffer) {
  const parts = new Map<string, UnzipFile>();
  const archive = new Unzip((part) => parts.set(part.name.toLowerCase(), part));
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PACKED_BYTES_A_STEP) {
    const end = at + PACKED_BYTES_A_STEP;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
  }
  if (![...parts.keys()].some((name) => /^xl\/.*\.xml$/.test(name))) throw notASheet();

  let unpacked = 0;
  return (path: string, reader: XmlReader) => {
    const part = parts.get(path.toLowerCase());
    if (!part || !parts.delete(path.toLowerCase())) throw new Error(`No part ${path}`);
    const write = xmlSink(reader);
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      if ((unpacked += chunk.length) > LIMITS.importUnpackedMb * MEGABYTE) throw sheetTooLarge();
      write(chunk, isLast);
    };
    part.start();
  };
}

export type ReadPart = ReturnType<typeof openWorkbook>;
