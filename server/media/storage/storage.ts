import { rm, writeFile } from "node:fs/promises";
import type { Readable } from "node:stream";

/** Where photos and documents are kept. A key is a relative path with forward slashes. */
export interface Storage {
  /** A local folder for files that are still arriving or being checked. */
  incoming: string;
  /** A new path in that folder. */
  incomingPath(): Promise<string>;
  /** Moves a flushed file of `incoming` to its key. Once this resolves, it outlasts a power cut. */
  keep(key: string, path: string): Promise<void>;
  /** Nothing if there is no such file. */
  open(key: string): Promise<{ content: Readable; bytes: number } | undefined>;
  has(key: string): Promise<boolean>;
  remove(key: string): Promise<void>;
  removeFolder(key: string): Promise<void>;
}

export async function keepBytes(storage: Storage, key: string, bytes: Buffer) {
  const path = await storage.incomingPath();
  try {
    await writeFile(path, bytes, { flush: true });
    await storage.keep(key, path);
  } finally {
    await rm(path, { force: true });
  }
}
