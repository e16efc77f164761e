import { folded } from "@shelftrail/domain/rules/folded";
import { sql } from "kysely";
import { findBrandNamed } from "../brands/names";
import { statement, type Tx } from "../db/transaction";
import { NAMED_TASKS, TASK_ROWS } from "../visits/taskRows";

const selectTemplates = statement<{ id: string; versions: number[]; shared: boolean }>(`
  select template_id as id, array_agg(version) filter (where brand_id = $1) as versions,
    bool_or(brand_id is distinct from $1) as shared
  from template_versions group by template_id having bool_or(brand_id = $1)`);

const wordsOf = (text: string) =>
  ` ${folded(text)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim()} `;

/** The brand that a report is about. One that the company does not have has no work. */
export async function chosenBrand(tx: Tx, name: string) {
  const found = await findBrandNamed(tx, name);
  const id = found?.id ?? null;
  const [templates, brands] = await Promise.all([
    tx.run(selectTemplates, [id]),
    tx.db.selectFrom("brands").select(["id", "name"]).execute(),
  ]);
  const others = brands.flatMap((brand) => (brand.id === id ? [] : wordsOf(brand.name)));
  const ids = templates.map((template) => template.id);
  // Only a template that has served another brand too needs each task's version looked up.
  const shared = templates.some((template) => template.shared);
  const tasks = shared
    ? sql`${sql.raw(NAMED_TASKS)} task where task.brand_id = ${id}`
    : sql`${sql.raw(TASK_ROWS)} task where task.template_id = any (${ids}::uuid[])`;
  const answered = templates.map(
    (own) => sql`a.template_id = ${own.id} and a.template_version = any (${own.versions}::int[])`,
  );
  const ownsAnswer = sql<boolean>`(${sql.join([sql`false`, ...answered], sql` or `)})`;
  const orAnswers = shared
    ? sql`or exists (select from answers a where visit_id = v.id and ${ownsAnswer} offset 0)`
    : sql``;

  return {
    name: found?.name ?? name,
    /** Whether visit `v` has a task or an answer of this brand's, and whether such a task was done. */
    hasTask: sql<boolean>`(v.template_ids && ${ids}::uuid[] or v.edited_template_ids && ${ids}::uuid[])
      and (exists (select from ${tasks} offset 0) ${orAnswers})`,
    hasDoneTask: sql<boolean>`exists (select from ${tasks} and task.outcome = 'done')`,
    hasUnvoidedTask: sql<boolean>`exists (select from ${tasks} and task.outcome <> 'voided' offset 0)`,
    /** Whether answer `a` was given for this brand. */
    ownsAnswer,
    namesAnother(text: string) {
      const words = wordsOf(text);
      return others.some((other) => words.includes(other));
    },
  };
}

export type ChosenBrand = Awaited<ReturnType<typeof chosenBrand>>;
