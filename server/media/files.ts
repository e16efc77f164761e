import { buffer } from "node:stream/consumers";
import { fileLost } from "@shelftrail/domain/api/media";
import type { Services } from "../services";
import type { Storage } from "./storage/storage";

export interface StoredName {
  companyId: string;
  id: string;
  sha256: string;
}

/** The digest is part of the name, so a second upload under one id can never replace the first. */
export const fileKey = ({ companyId, id, sha256 }: StoredName) =>
  `${companyId}/${id.slice(0, 2)}/${id}.${sha256.slice(0, 16)}`;

/** The start of an upload's SHA-256. Nothing for a key that is no upload's. */
export const digestInKey = (key: string) => /\.([\da-f]{16})$/.exec(key)?.[1];

export const thumbnailKey = (name: StoredName) => `${fileKey(name)}.thumb`;

/** The file behind a row, which an unmounted disk or half a restore can take away. */
export async function openFile({ storage, log }: Services, name: StoredName) {
  const file = await storage.open(fileKey(name));
  if (file) return file;
  log.warn({ file: fileKey(name) }, "A file is missing from storage");
  throw fileLost();
}

export const readFile = async (services: Services, name: StoredName) =>
  buffer((await openFile(services, name)).content);

/** The thumbnail goes last, so that whoever is just making one notices. */
export async function removeFile(storage: Storage, name: StoredName) {
  await storage.remove(fileKey(name));
  await storage.remove(thumbnailKey(name));
}
