import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Storage } from "./storage";

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

async function flushFolder(folder: string) {
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

export async function diskStorage(root: string): Promise<Storage> {
  // Made only now. If the disk is unmounted later, uploads must fail rather than land beneath it.
  const incoming = join(root, "incoming");
  await mkdir(incoming, { recursive: true });
  return {
    incoming,
    incomingPath: async () => join(incoming, randomUUID()),

    async keep(key, path) {
      const folder = dirname(join(root, key));
      const created = await mkdir(folder, { recursive: true });
      await rename(path, join(root, key));
      const changed = created ? [folder, dirname(folder), dirname(dirname(folder))] : [folder];
      await Promise.all(changed.map(flushFolder));
    },

    async open(key) {
      const file = await open(join(root, key)).catch(unlessMissing);
      return file && { bytes: (await file.stat()).size, content: file.createReadStream() };
    },

    has: async (key) => Boolean(await stat(join(root, key)).catch(unlessMissing)),
    remove: (key) => rm(join(root, key), { force: true }),
    removeFolder: (key) => rm(join(root, key), { recursive: true, force: true }),
  };
}
