import { statement } from "../db/transaction";
import type { Job } from "../jobs/job";
import { loadCover } from "./cover";
import { idsOf } from "./held";
import { whilePlanning } from "./inBatches";
import type { Slot } from "./plan";
import { rearrange } from "./rearrange";

/** The pending visit that now holds each original's work, and the `line` of visits that led to it. */
const selectCopies = statement<
  Slot & { id: string; line: string[]; doneById: string; doneBy: string }
>(`
  with recursive copies as (
    select replaced_by as id, array[id] as line, promoter_id as done_by
    from visits where id = any ($1::uuid[]) and status = 'done'
    union all
    select v.replaced_by, line || v.id, done_by from copies join visits v using (id) where v.id <> all (line))
  select id, line, promoter_id as "promoterId", date, done_by as "doneById",
    (select name from users where id = done_by) as "doneBy"
  from copies join visits using (id)
  where status = 'pending' and (not cancelled or waiting) and date >= $2`);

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
      for (const copy of copies) {
        plans.take(
          copy,
          ({ copyOf = [] }, { id, parts }) =>
            id === copy.id &&
            (!parts?.at(1) || copyOf.some((original) => copy.line.includes(original))),
        );
      }
      await plans.save({ automatic: true });
      await planning.tx.run(markWithdrawn, [idsOf(copies), copies.map(({ doneById }) => doneById)]);
    });
  },
};
