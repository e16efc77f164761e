import { randomUUID } from "node:crypto";
import { mediaIdTaken, mediaUrlOf, uploadMedia } from "@shelftrail/domain/api/media";
import { statement } from "../db/transaction";
import { handleInSteps } from "../http/handler";
import { readUpload } from "../http/upload";
import { filePath, incomingPath, keepFile, removeFile, writeUpload } from "./files";
import { inspectFile } from "./inspect";

const insertMedia = statement(
  `insert into media (id, uploader_id, mime, bytes, sha256, taken_at, source)
   values ($1, $2, $3, $4, $5, $6, $7) on conflict do nothing`,
);
const findMedia = statement<{ uploaderId: string; sha256: string }>(
  `select uploader_id as "uploaderId", sha256 from media where id = $1`,
);

export const upload = handleInSteps(uploadMedia, async ({ request, actor, transact, services }) => {
  const { MEDIA_DIR } = services.settings;
  const incoming = await incomingPath(MEDIA_DIR);
  try {
    const { fields, content } = await readUpload(request, uploadMedia, (file) =>
      writeUpload(file, incoming),
    );
    const { bytes, sha256 } = content;
    const mime = await inspectFile(incoming, bytes);
    const id = fields.id ?? randomUUID();
    const path = filePath(MEDIA_DIR, { companyId: actor.companyId, id, sha256 });

    // The file first: a row must never name bytes that are not on the disk.
    await keepFile(incoming, path);
    const [, [stored]] = await transact((tx) =>
      Promise.all([
        tx.run(insertMedia, [id, actor.id, mime, bytes, sha256, fields.takenAt, fields.source]),
        tx.run(findMedia, [id]),
      ]),
    );
    if (stored.sha256 !== sha256) await removeFile(path);
    if (stored.sha256 !== sha256 || stored.uploaderId !== actor.id) throw mediaIdTaken();
    return { id, url: mediaUrlOf(id), mime };
  } catch (error) {
    await removeFile(incoming);
    throw error;
  }
});
