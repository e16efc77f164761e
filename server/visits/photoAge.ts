import { OLD_PHOTO_MIN } from "@shelftrail/domain/rules/flags";
import { statement } from "../db/transaction";
import type { Job } from "../jobs/job";
import { lowerFlag, raiseFlag } from "./exceptions";
import { lockVisit, promoterKey } from "./locks";
import { PHOTO_URLS } from "./visitJson";

const PREDATES_VISIT = `m.taken_at < v.check_in_at - interval '${OLD_PHOTO_MIN} minutes'`;

/** The evidence of `photo_old` on visit `v`: a JSON list of `{url, takenAt}`. */
const OLD_PHOTOS = `to_json(array(
  select json_build_object('url', url, 'takenAt', iso(m.taken_at))
  from (select * from answers where visit_id = v.id offset 0) a,
    lateral (select url, right(url, 36)::uuid as id from unnest(${PHOTO_URLS}) url offset 0) photo,
    lateral (select taken_at from media where id = photo.id limit 1) m
  where ${PREDATES_VISIT} order by m.taken_at))`;

/** A session ends after 60 days without use, so no photo arrives later than this after its visit. */
const DAYS_SEARCHED = 70;

const lockUploader = statement(
  `select pg_advisory_xact_lock(${promoterKey("uploader_id")}) from media where id = $1`,
);

const selectCiting = statement<{ id: string }>(`
  select v.id from media m, lateral (
    select id, check_in_at from visits
    where promoter_id = m.uploader_id and date >= (select $2::date - ${DAYS_SEARCHED}) offset 0) v
  where m.id = $1 and ${PREDATES_VISIT}
    and exists (select from answers where visit_id = v.id and type = 'photo' and value ? m.id::text offset 0)`);

/** For a photo whose answer arrived before it. The upload queues this; a sync judges the other order. */
export const checkPhotoAge: Job<{ companyId: string; mediaId: string }> = {
  name: "check_photo_age",
  async run({ companyId, mediaId }, { database, clock }) {
    // A sync that is under way may not have seen the photo, so it is waited for.
    const [, visits] = await database.inCompany(companyId, (tx) =>
      Promise.all([
        tx.run(lockUploader, [mediaId]),
        tx.run(selectCiting, [mediaId, clock.now().toISOString()]),
      ]),
    );
    for (const { id } of visits)
      await database.inCompany(companyId, (tx) => raiseFlag(tx, id, "photo_old", clock.now()));
  },
};

const selectOldPhotos = statement<{ photos: unknown[] }>(
  `select ${OLD_PHOTOS} as photos from visits v where id = $1`,
);

/** For a visit whose check-in came after its photos, or that may have lost its old one. */
export const recheckPhotoAge: Job<{ companyId: string; visitId: string }> = {
  name: "recheck_photo_age",
  run: ({ companyId, visitId }, { database, clock }) =>
    database.inCompany(companyId, async (tx) => {
      await lockVisit(tx, visitId);
      const [{ photos }] = await tx.run(selectOldPhotos, [visitId]);
      await (photos.length > 0 ? raiseFlag : lowerFlag)(tx, visitId, "photo_old", clock.now());
    }),
};
