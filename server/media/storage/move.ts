import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { copyFile, readdir } from "node:fs/promises";
import { join, posix } from "node:path";
import type { Readable } from "node:stream";
import { workAhead } from "../../jobs/workAhead";
import { digestInKey } from "../files";
import type { Storage } from "./storage";

const AT_ONCE = 8;

async function* keysIn(root: string, folder = ""): AsyncGenerator<string> {
  for (const entry of await readdir(join(root, folder), { withFileTypes: true })) {
    const key = posix.join(folder, entry.name);
    if (entry.isDirectory()) yield* keysIn(root, key);
    else if (digestInKey(key)) yield key;
  }
}

async function isWhole(key: string, content: Readable | undefined) {
  const digest = createHash("sha256");
  for await (const chunk of content ?? []) digest.update(chunk);
  return digest.digest("hex").startsWith(digestInKey(key)!);
}

/**
 * Copies the uploads of a media folder into a storage, and reads each back against the digest in
 * its name. Thumbnails are left behind, since they are made again.
 */
export function copyFolder(root: string, storage: Storage) {
  const arrived = async (key: string) => isWhole(key, (await storage.open(key))?.content);
  async function copy(key: string): Promise<"there" | "copied" | "damaged" | "altered"> {
    if (await arrived(key)) return "there";
    if (!(await isWhole(key, createReadStream(join(root, key))))) return "damaged";
    const path = await storage.incomingPath();
    await copyFile(join(root, key), path);
    await storage.keep(key, path);
    return (await arrived(key)) ? "copied" : "altered";
  }
  return workAhead(keysIn(root), AT_ONCE, async (key) => ({ key, outcome: await copy(key) }));
}
