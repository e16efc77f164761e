import { mediaIdOf, mediaUrlOf } from "@shelftrail/domain/api/media";
import { DAY_MS } from "@shelftrail/domain/rules/dates";
import { sql, type Expression } from "kysely";
import type { Tx } from "../db/transaction";
import { inEachCompany } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";
import { discardMedia } from "./cleanup";

const KEPT_UNCITED_DAYS = 7;

/** One upload may be a document, a step's example, a badge photo and the proof of a visit at once. */
const UNCITED = sql<boolean>`
  '/media/' || media.id not in (select file_url from documents)
  and '/media/' || media.id not in (
    select jsonb_path_query(steps, '$[*].hintUrl ? (@ != null)') #>> '{}' from template_versions)
  and not exists (
    select from users where id = uploader_id and '/media/' || media.id in (photo_url, pending_photo_url))
  and not exists (
    select from visits v, lateral (select value from answers where visit_id = v.id offset 0) a
    where v.promoter_id = uploader_id and a.value ? media.id::text offset 0)
  and not exists (
    select from visits v where v.promoter_id = uploader_id and (
      skip_photo_id = media.id or media.id in (select "photoId" from unnest(worked_tasks))) offset 0)`;

async function discardAmong(tx: Tx, candidates: Expression<boolean>) {
  const files = await tx.db
    .selectFrom("media")
    .select("id")
    .where(candidates)
    .where(UNCITED)
    .execute();
  await discardMedia(
    tx,
    files.map(({ id }) => mediaUrlOf(id)),
  );
}

export const discardUnlessCited = (tx: Tx, url: string) =>
  discardAmong(tx, sql`id = ${mediaIdOf(url)}`);

/** Such as the file of a document that was never saved. What came from the field always stays. */
export const forgetUncitedUploads: Job<object> = {
  name: "forget_uncited_uploads",
  every: "23 4 * * *",
  run(_, services) {
    const since = new Date(services.clock.now().getTime() - KEPT_UNCITED_DAYS * DAY_MS);
    const fromTheOffice = sql<boolean>`created_at < ${since} and uploader_id not in (
      select id from users where role = 'promoter' or last_contact_at is not null)`;
    return inEachCompany(services, (tx) => discardAmong(tx, fromTheOffice));
  },
};
