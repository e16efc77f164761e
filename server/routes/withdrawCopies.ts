import { statement } from "../db/transaction";
import type { Job } from "../jobs/job";
import { loadCover } from "./cover";
import { idsOf } from "./held";
import { whilePlanning } from "./inBatches";
import type { Slot } from "./plan";
import { rearrange } from "./rearrange";

/** The pending visit that now holds each original's work. */
const selectCopies = statement<
  Slot & { id: string; originalId: string; doneById: string; doneBy: string }
>(`
  select copy.*, done.id as "originalId", done.promoter_id as "doneById",
    (select name from users where id = done.promoter_id) as "doneBy"
  from visits done, lateral (
    select id, promoter_id as "promoterId", date from visits
    where id = done.replaced_by and status = 'pending' and (not cancelled or waiting) and date >= $2 offset 0) copy
  where done.id = any ($1::uuid[]) and done.status = 'done'`);

const markWithdrawn = statement(`
  update visits set withdrawn_for = ($2::uuid[])[array_position($1, id)] where id = any ($1::uuid[]) and cancelled`);

/** For visits that turn out to be done after they were handed on: nobody else need go there. */
export const withdrawCopies: Job<{ companyId: string; visitIds: string[] }> = {
  name: "withdraw_copies",
  priority: -1,
  async run({ companyId, visitIds }, context) {
    await whilePlanning(context, companyId, async (planning) => {
      const [cover, copies] = await Promise.all([
        loadCover(planning),
        planning.tx.run(selectCopies, [visitIds, planning.today]),
      ]);
      if (copies.length === 0) return;
      const doneBy = [...new Set(copies.map((copy) => copy.doneBy))].join(", ");
      const plans = await rearrange({ ...planning, doneBy }, cover, copies);
      for (const copy of copies)
        plans.take(copy, ({ copyOf = [] }) => copyOf.includes(copy.originalId));
      await plans.save({ automatic: true });
      await planning.tx.run(markWithdrawn, [idsOf(copies), copies.map(({ doneById }) => doneById)]);
    });
  },
};
