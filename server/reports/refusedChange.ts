import type { RefusedChange } from "@shelftrail/domain/api/exceptions";
import { id, sentInstant } from "@shelftrail/domain/api/fields";
import { answerValue } from "@shelftrail/domain/api/visits";
import { LIMITS } from "@shelftrail/domain/limits";
import { z } from "zod";
import type { Tx } from "../db/transaction";

const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);

/** A refused body may be anything, so each field is read by itself. */
const readable = z.object({
  type: orNull(z.enum(["checkin", "answer", "checkout", "skip", "read"])),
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

async function labelOf({ db }: Tx, { templateId, templateVersion, stepId }: Sent) {
  if (!templateId || templateVersion === null) return null;
  const version = await db
    .selectFrom("templateVersions")
    .select("steps")
    .where("templateId", "=", templateId)
    .where("version", "=", templateVersion)
    .executeTakeFirst();
  return version?.steps.find((step) => step.id === stepId)?.label ?? null;
}

export async function readRefusedChange(
  tx: Tx,
  body: string,
  refusal: string,
): Promise<RefusedChange> {
  const sent = readable.safeParse(JSON.parse(body)).data ?? readable.parse({});
  const value = sent.reason ?? sent.value;
  return {
    type: sent.type,
    at: sent.at ?? sent.answeredAt,
    stepLabel: await labelOf(tx, sent),
    value: typeof value === "string" ? value.slice(0, SHOWN_LENGTH) : value,
    refusal,
  };
}
