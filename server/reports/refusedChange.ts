import { refusedType, type RefusedChange } from "@shelftrail/domain/api/exceptions";
import { id, sentInstant, storableText } from "@shelftrail/domain/api/fields";
import type { Step } from "@shelftrail/domain/api/steps";
import { answerValue } from "@shelftrail/domain/api/visits";
import { LIMITS } from "@shelftrail/domain/limits";
import { sql } from "kysely";
import { z } from "zod";
import type { Tx } from "../db/transaction";

const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);

/** A refused body may be anything, so each field is read by itself. */
const readable = z.object({
  type: orNull(refusedType),
  at: orNull(sentInstant),
  answeredAt: orNull(sentInstant),
  templateId: orNull(id),
  templateVersion: orNull(z.int32()),
  stepId: orNull(z.string()),
  value: orNull(answerValue),
  reason: orNull(z.string()),
});
type Sent = z.output<typeof readable>;

/** Enough to show all of a text that was refused for running somewhat over the limit. */
const SHOWN_LENGTH = 2 * LIMITS.textAnswerLength;

/** The body of exception `e`, unless it is larger than that text can make it. A body may have 1 MB. */
export const SHOWN_BODY = sql<string | null>`
  case when octet_length(e.change_body) <= ${sql.lit(3 * SHOWN_LENGTH)} then e.change_body end`;

async function stepOf({ db }: Tx, { templateId, templateVersion, stepId }: Sent) {
  if (!templateId || templateVersion === null || !stepId) return null;
  const version = await db
    .selectFrom("templateVersions")
    .select(
      sql<Step | null>`(select step from jsonb_array_elements(steps) step
        where step ->> 'id' = ${storableText(stepId)} limit 1)`.as("step"),
    )
    .where("templateId", "=", templateId)
    .where("version", "=", templateVersion)
    .executeTakeFirst();
  return version?.step;
}

export async function readRefusedChange(
  tx: Tx,
  body: string | null,
  refusal: string,
): Promise<RefusedChange> {
  const sent = readable.safeParse(JSON.parse(body ?? "null")).data ?? readable.parse({});
  const step = await stepOf(tx, sent);
  const value = sent.reason ?? sent.value;
  return {
    type: sent.type,
    at: sent.at ?? sent.answeredAt,
    stepLabel: step?.label ?? null,
    stepType: step?.type ?? null,
    value: typeof value === "string" ? value.slice(0, SHOWN_LENGTH) : value,
    tooLarge: body === null,
    refusal,
  };
}
