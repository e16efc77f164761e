import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { statement } from "../db/transaction";
import type { Job } from "../jobs/job";
import { loadCover } from "./cover";
import type { Day } from "./day";
import { idsOf } from "./held";
import { whilePlanning } from "./inBatches";
import { partsOf, withParts } from "./parts";
import type { Part, Slot } from "./plan";
import { rearrange } from "./rearrange";

interface Copy extends Slot {
  id: string;
  originalId: string;
  doneById: string;
  doneBy: string;
  /** The tasks that were finished before the original was skipped. Null when all of it was done. */
  finished: string[] | null;
}

/** The pending visit that now holds each original's work. */
const selectCopies = statement<Copy>(`
  select copy.*, done.id as "originalId", done.promoter_id as "doneById",
    (select name from users where id = done.promoter_id) as "doneBy",
    case when done.status = 'skipped'
      then array(select "templateId" from unnest(done.worked_tasks) where outcome = 'done') end as finished
  from visits done, lateral (
    select id, promoter_id as "promoterId", date from visits
    where id = done.replaced_by and status = 'pending' and (not cancelled or waiting) and date >= $2 offset 0) copy
  where done.id = any ($1::uuid[]) and done.status in ('done', 'skipped')`);

const markWithdrawn = statement(`
  update visits set withdrawn_for = ($2::uuid[])[array_position($1, id)] where id = any ($1::uuid[]) and cancelled`);

function stillToDo(part: Part, { originalId, finished }: Copy): Part[] {
  if (!part.copyOf?.includes(originalId)) return [part];
  if (!finished) return [];
  const templateIds = part.templateIds.filter((id) => !finished.includes(id));
  if (templateIds.length === part.templateIds.length) return [part];
  return templateIds.length > 0 ? [{ ...part, templateIds }] : [];
}

function withdraw(day: Day, copy: Copy) {
  const stop = day.stops.find(({ id }) => id === copy.id);
  if (!stop || isWorked(stop)) return;
  const parts = partsOf(stop);
  const left = parts.flatMap((part) => stillToDo(part, copy));
  if (parts.some((part) => !left.includes(part)))
    day.replace(stop, left.length > 0 ? withParts(stop, left) : undefined);
}

/** For visits that turn out to be worked after they were handed on: nobody need do that work again. */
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
      for (const copy of copies) withdraw(plans.dayOn(copy), copy);
      await plans.save({ automatic: true });
      await planning.tx.run(markWithdrawn, [idsOf(copies), copies.map(({ doneById }) => doneById)]);
    });
  },
};
