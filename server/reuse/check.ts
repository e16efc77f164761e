import { fileLost } from "@shelftrail/domain/api/media";
import { Problem } from "@shelftrail/domain/problem";
import { statement, type Tx } from "../db/transaction";
import type { Transact } from "../http/handler";
import { inEachCompany } from "../jobs/eachCompany";
import { enqueue, type Job } from "../jobs/job";
import { withPicture } from "../media/decode";
import { raiseFlag } from "../visits/exceptions";
import { printOf } from "./likeness/print";
import { findMatches } from "./matches";
import { USE_FIELDS, USE_TABLES, type PhotoUse, type Print } from "./prints";

const PHOTOS_A_TURN = 60;

// A photo waits for its bytes, and for its visit to end: until then the promoter may still take it back.
const selectReady = statement<PhotoUse & { isOwnPicture: boolean }>(`
  select ${USE_FIELDS}, p.cited_at is not null as "mayFlag",
    m.uploader_id = v.promoter_id and m.mime like 'image/%' as "isOwnPicture"
  from (select * from unchecked_photos where not_before < now() order by cited_at offset 0) p, ${USE_TABLES}
  where v.status not in ('pending', 'checked_in') or 'left_open' = any (v.flags)
  limit $1`);

const THIS_USE = "visit_id = $1 and media_id = $2";
const markChecked = statement(
  `delete from unchecked_photos where ${THIS_USE} and not_before < now()`,
);
const putOff = statement(
  `update unchecked_photos set not_before = now() + interval '1 day' where ${THIS_USE}`,
);
/** A session ends after 60 days without use, and with it the hope of a photo's bytes. */
const forgetNeverSent = statement(`
  delete from unchecked_photos p where cited_at < now() - interval '70 days'`);

const insertMatch = statement(`
  insert into photo_matches (visit_id, media_id, original_visit_id, original_media_id)
  values ($1, $2, $3, $4) on conflict do nothing`);

const keyOf = ({ visitId, mediaId }: PhotoUse) => [visitId, mediaId];

export const checkPhotos: Job<{ companyId: string }> = {
  name: "check_photos",
  lane: "photos",
  priority: 20,
  async run({ companyId }, context) {
    const transact: Transact = (work) => context.database.inCompany(companyId, work);
    const uses = await transact((tx) => tx.run(selectReady, [PHOTOS_A_TURN]));
    const prints: Print[] = [];
    for (const use of uses.filter(({ isOwnPicture, steps }) => isOwnPicture && steps.length > 0)) {
      const name = { companyId, id: use.mediaId, sha256: use.sha256 };
      try {
        prints.push({ ...use, print: await withPicture(context, name, printOf) });
      } catch (error) {
        if (!(error instanceof Problem && error.code === fileLost.code)) throw error;
        await transact((tx) => tx.run(putOff, keyOf(use)));
      }
    }

    const matches = prints.length > 0 ? await findMatches(transact, prints, context.signal) : [];
    for (const { original, copy } of matches.filter((match) => match.copy.mayFlag)) {
      await transact(async (tx) => {
        await raiseFlag(tx, copy.visitId, "photo_reused", context.clock.now());
        await tx.run(insertMatch, [...keyOf(copy), ...keyOf(original)]);
      });
    }
    await transact(async (tx) => {
      await Promise.all(uses.map((use) => tx.run(markChecked, keyOf(use))));
      if (uses.length === PHOTOS_A_TURN) await queueCheck(tx);
    });
  },
};

const queueCheck = (tx: Tx) =>
  enqueue(tx, checkPhotos, [{ companyId: tx.companyId }], { key: `photos ${tx.companyId}` });

export const findPhotosToCheck: Job<object> = {
  name: "find_photos_to_check",
  every: "* * * * *",
  run: (_, services) =>
    inEachCompany(services, async (tx) => {
      const [, ready] = await Promise.all([tx.run(forgetNeverSent), tx.run(selectReady, [1])]);
      if (ready.length > 0) await queueCheck(tx);
    }),
};
