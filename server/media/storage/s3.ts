import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, posix } from "node:path";
import type { Readable } from "node:stream";
import { NoSuchKey, NotFound, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import type { StorageSettings } from "../../settings";
import type { Storage } from "./storage";

const CONNECT_MS = 5000;
const SILENCE_MS = 30_000;

function unlessMissing(error: Error): undefined {
  if (!(error instanceof NoSuchKey || error instanceof NotFound)) failed(error);
}

/** By this code, the request is answered as one that may succeed later. */
function failed(error: Error): never {
  throw Object.assign(error, { code: "ESTORAGE" });
}

/** `address` is `https://host/bucket`, perhaps with a folder after it. */
export function s3Storage(address: string, settings: StorageSettings): Storage {
  const { origin, pathname } = new URL(address);
  const [Bucket, ...folder] = pathname.split("/").filter(Boolean);
  const client = new S3({
    endpoint: origin,
    forcePathStyle: true,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_KEY_ID, secretAccessKey: settings.S3_SECRET },
    // Not every compatible server knows the newer checksums.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: CONNECT_MS,
      socketTimeout: SILENCE_MS,
      // A download holds its socket for as long as a slow phone reads.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  const at = (key: string) => ({ Bucket, Key: posix.join(...folder, key) });
  const incoming = join(tmpdir(), `shelftrail-incoming-${Bucket}`);

  return {
    incoming,
    async incomingPath() {
      await mkdir(incoming, { recursive: true });
      return join(incoming, randomUUID());
    },

    async keep(key, path) {
      const file = { ContentLength: (await stat(path)).size, Body: createReadStream(path) };
      await client
        .putObject({ ...at(key), ...file })
        .catch(failed)
        .finally(() => file.Body.destroy());
      await rm(path);
    },

    async open(key) {
      const file = await client.getObject(at(key)).catch(unlessMissing);
      return file && { content: file.Body as Readable, bytes: Number(file.ContentLength) };
    },

    has: async (key) => Boolean(await client.headObject(at(key)).catch(unlessMissing)),
    remove: async (key) => void (await client.deleteObject(at(key)).catch(failed)),

    async removeFolder(key) {
      const pages = paginateListObjectsV2({ client }, { Bucket, Prefix: `${at(key).Key}/` });
      for await (const { Contents = [] } of pages)
        for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
    },
  };
}
