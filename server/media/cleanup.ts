import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { mediaIdOf } from "@shelftrail/domain/api/media";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import { enqueue, type Job } from "../jobs/job";
import { removeFile, type StoredName } from "./files";

const ABANDONED_AFTER_MS = 60 * MINUTE_MS;

const removeStoredFile: Job<StoredName> = {
  name: "remove_file",
  run: (name, { storage }) => removeFile(storage, name),
};

const removeCompanyFiles: Job<{ companyId: string }> = {
  name: "remove_company_files",
  run: ({ companyId }, { storage }) => storage.removeFolder(companyId),
};

/** A process that was killed during an upload leaves the part that it had. */
const removeAbandonedUploads: Job<object> = {
  name: "remove_abandoned_uploads",
  every: "17 * * * *",
  async run(_, { storage }) {
    const folder = storage.incoming;
    for (const name of await readdir(folder).catch(() => [])) {
      const stats = await stat(join(folder, name)).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS)
        await rm(join(folder, name), { force: true });
    }
  },
};

export const cleanupJobs = [removeStoredFile, removeCompanyFiles, removeAbandonedUploads];

/** Deletes files that nothing cites any more. The bytes go once the transaction commits. */
export async function discardMedia(tx: Tx, urls: readonly string[]) {
  if (urls.length === 0) return;
  const names = await tx.db
    .deleteFrom("media")
    .where("id", "in", urls.map(mediaIdOf))
    .returning(["companyId", "id", "sha256"])
    .execute();
  await enqueue(tx, removeStoredFile, names);
}

export const discardCompanyMedia = (tx: Tx) =>
  enqueue(tx, removeCompanyFiles, [{ companyId: tx.companyId }]);
