import { reviewVisits } from "@shelftrail/domain/api/review";
import { sql } from "kysely";
import { statement } from "../db/transaction";
import { handleInSteps } from "../http/handler";
import { closeWhere } from "../reports/exceptions";
import { decidePhoto, decideTask } from "../visits/decisions";
import { lockVisit } from "../visits/locks";

const markReviewed = statement(
  "insert into reviewed_visits (visit_id) values ($1) on conflict do nothing",
);

/** One transaction a visit, so that no phone waits for the others. A repeat changes nothing. */
export const verdicts = handleInSteps(reviewVisits, async ({ transact, actor, now, body }) => {
  const { note = "" } = body;
  for (const { visitId: id, exceptionIds, voidTemplateIds, hidePhotoIds } of body.verdicts) {
    await transact(async (tx) => {
      const deciding = { tx, actor, now };
      await lockVisit(tx, id);
      for (const templateId of voidTemplateIds)
        await decideTask(deciding, { id, templateId }, "void", note);
      for (const mediaId of hidePhotoIds)
        await decidePhoto(deciding, { id, mediaId }, "hide_photo", note);
      await closeWhere(
        deciding,
        sql`e.visit_id = ${id} and e.id = any (${exceptionIds}::uuid[])`,
        note,
      );
      await tx.run(markReviewed, [id]);
    });
  }
});
