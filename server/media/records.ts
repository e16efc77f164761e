import { mediaIdOf } from "@shelftrail/domain/api/media";
import { notFound } from "@shelftrail/domain/api/problems";
import type { Tx } from "../db/transaction";

/** A file that this user uploaded. Citing another's gives nothing. */
export const ownMedia = ({ db }: Tx, uploaderId: string, url: string) =>
  db
    .selectFrom("media")
    .selectAll()
    .where("id", "=", mediaIdOf(url))
    .where("uploaderId", "=", uploaderId)
    .executeTakeFirstOrThrow(() => notFound());
