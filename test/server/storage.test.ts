import { createHash, randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { afterAll, describe, expect, test } from "vitest";
import { fileKey, thumbnailKey } from "../../server/media/files";
import { openStorage } from "../../server/media/storage";
import { diskStorage } from "../../server/media/storage/disk";
import { copyFolder } from "../../server/media/storage/move";
import { keepBytes } from "../../server/media/storage/storage";
import { readStorageSettings } from "../../server/settings";

const scratch = await mkdtemp(join(tmpdir(), "shelftrail-storage-"));
afterAll(() => rm(scratch, { recursive: true }));

// With S3_URL and its key set, the same tests also run against that server.
const storages = [["a folder", await diskStorage(join(scratch, "media"))]];
if (process.env.S3_URL) storages.push(["S3", await openStorage(readStorageSettings(process.env))]);

describe.each(storages)("%s", (_, storage) => {
  const folders = [];
  const newFolder = () => folders[folders.push(randomUUID()) - 1];
  afterAll(() => Promise.all(folders.map(storage.removeFolder)));
  const read = async (key) => buffer((await storage.open(key)).content);

  test("gives back what it keeps, byte for byte, and leaves nothing among the incoming", async () => {
    const [key, bytes] = [`${newFolder()}/ab/file`, randomBytes(3_000_000)];
    await Promise.all([keepBytes(storage, key, bytes), keepBytes(storage, key, bytes)]);
    const file = await storage.open(key);
    expect([file.bytes, (await buffer(file.content)).equals(bytes)]).toEqual([bytes.length, true]);
    expect(await readdir(storage.incoming)).toEqual([]);
  });

  test("tells a missing file from a failure, and removes one any number of times", async () => {
    const key = `${newFolder()}/ab/file`;
    await keepBytes(storage, key, Buffer.from("photo"));
    expect(await storage.has(key)).toBe(true);
    await storage.remove(key);
    await storage.remove(key);
    expect([await storage.has(key), await storage.open(key)]).toEqual([false, undefined]);
  });

  test("removes one company's folder, and none whose name only begins alike", async () => {
    const folder = newFolder();
    folders.push(`${folder}0`);
    const keys = [`${folder}/a/1`, `${folder}/b/2`, `${folder}0/a/1`];
    for (const key of keys) await keepBytes(storage, key, Buffer.from(key));
    await storage.removeFolder(folder);
    expect(await Promise.all(keys.map(storage.has))).toEqual([false, false, true]);
  });

  test("takes a media folder, verified, and names a damaged file", async () => {
    const companyId = newFolder();
    const root = join(scratch, companyId);
    const [whole, cutOff, damaged] = [1, 2, 3].map(() => {
      const bytes = randomBytes(1000);
      const sha256 = createHash("sha256").update(bytes).digest("hex");
      return { companyId, id: randomUUID(), sha256, bytes };
    });
    const disk = await diskStorage(root);
    for (const file of [whole, cutOff]) await keepBytes(disk, fileKey(file), file.bytes);
    await keepBytes(disk, fileKey(damaged), damaged.bytes.subarray(1));
    await keepBytes(disk, thumbnailKey(whole), Buffer.from("small"));
    await keepBytes(storage, fileKey(cutOff), cutOff.bytes.subarray(0, 10));

    async function move() {
      const outcomes = {};
      for await (const { key, outcome } of copyFolder(root, storage)) outcomes[key] = outcome;
      expect(Object.keys(outcomes)).toHaveLength(3);
      return [whole, cutOff, damaged].map((file) => outcomes[fileKey(file)]);
    }
    expect(await move()).toEqual(["copied", "copied", "damaged"]);
    expect(await move()).toEqual(["there", "there", "damaged"]);
    expect((await read(fileKey(cutOff))).equals(cutOff.bytes)).toBe(true);
  });
});
