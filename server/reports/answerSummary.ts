import { getAnswerSummary, summedType } from "@shelftrail/domain/api/summaries";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import { groupedByHash } from "../db/grouping";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { templateVersions } from "../templates/records";
import { NAMED_TASKS, TASK_ROWS } from "../visits/taskRows";
import { answerShown, selectionOf, visitsMatching, type Selection } from "./matching";
import { summariseSteps, type ValueCount } from "./stepTallies";

interface OfVersion {
  templateId: string;
  version: number;
}

const keyOf = ({ templateId, version }: OfVersion) => `${templateId} ${version}`;

const doneTasks = (tx: Tx, selection: Selection) =>
  visitsMatching(tx, selection)
    .crossJoinLateral(sql.raw<OfVersion & { outcome: string }>(NAMED_TASKS).as("named"))
    .select(["templateId", "named.version", sql<number>`count(*)`.as("tasks")])
    .where("outcome", "=", "done")
    .groupBy(["templateId", "named.version"])
    .execute();

/** Of other types only whether they were answered counts, as a box may be shown by that. */
const valueCounts = (tx: Tx, selection: Selection) =>
  visitsMatching(tx, selection)
    .crossJoinLateral(
      sql<OfVersion & Pick<ValueCount, "value"> & { stepId: string }>`(
        select template_id, template_version as version, step_id,
          case when type = any (${summedType.options}) then value::text
            else (value not in ('null', '[]', '""'))::text end collate "C" as value
        from answers a where visit_id = v.id and ${answerShown(selection)} and template_id = any (array(
          select template_id from ${sql.raw(TASK_ROWS)} task where outcome = 'done')) offset 0)`.as(
        "given",
      ),
    )
    .select(["templateId", "given.version", "stepId", sql<number>`count(*)`.as("count")])
    .select("given.value")
    .groupBy(["templateId", "given.version", "stepId", "given.value"]);

async function givenValues(tx: Tx, selection: Selection) {
  // Nearly every number is a value of its own, so the texts are joined without being read again.
  const steps = await tx.db
    .selectFrom(valueCounts(tx, selection).as("counted"))
    .select(["templateId", "version", "stepId"])
    .select([
      sql<string>`string_agg(coalesce(value, 'null'), ',')`.as("texts"),
      sql<number[]>`json_agg(count)`.as("counts"),
    ])
    .groupBy(["templateId", "version", "stepId"])
    .execute();
  return steps.map(({ texts, counts, ...step }) => {
    const values = JSON.parse(`[${texts}]`) as ValueCount["value"][];
    return { ...step, values: values.map((value, index) => ({ value, count: counts[index] })) };
  });
}

export const answerSummary = handle(getAnswerSummary, async ({ tx, query, language }) => {
  const selection = await selectionOf(tx, query);
  const [given, done] = await groupedByHash(tx.db, () =>
    Promise.all([givenValues(tx, selection), doneTasks(tx, selection)]),
  );
  const tasksOf = new Map(done.map((counted) => [keyOf(counted), counted.tasks]));
  const givenIn = groupBy(given, keyOf);
  const used = await templateVersions(tx)
    .where(sql<boolean>`tv.template_id || ' ' || tv.version = any (${[...tasksOf.keys()]})`)
    .orderBy("tv.version", "desc")
    .execute();

  const versions = used
    .filter(({ brand }) => !selection.brand || brand === selection.brand.name)
    .map(({ id: templateId, ...version }) => {
      const key = keyOf({ templateId, ...version });
      const byStep = new Map(givenIn.get(key)?.map(({ stepId, values }) => [stepId, values]));
      return { ...version, templateId, tasks: tasksOf.get(key) ?? 0, given: byStep };
    });
  const templates = groupBy(versions, ({ templateId, brandId }) => `${templateId} ${brandId}`);
  const { compare } = new Intl.Collator(language);
  const items = [...templates.values()].map((same) => ({
    ...same[0],
    tasksDone: sumOf(same, ({ tasks }) => tasks),
    steps: summariseSteps(same),
  }));
  return {
    items: items
      .filter(({ steps }) => steps.length > 0)
      .sort((a, b) => compare(a.brand ?? "", b.brand ?? "") || compare(a.name, b.name)),
  };
});
