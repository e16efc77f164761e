import type { Answer } from "@shelftrail/domain/api/visits";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { termOfVersion } from "./brands";
import { amongVisitColumns, type Edition } from "./columns";
import { answerShown, type Selection } from "./matching";
import { namedVisits, RECEIVED_PHOTOS } from "./visitRows";

const shownAnswers = (selection: Selection) => sql<
  Omit<Answer, "id" | "visitId" | "clientId" | "type">[]
>`(
  select coalesce(json_agg(shown), '[]') from (
    select a.template_id as "templateId", a.template_version as "templateVersion", a.step_id as "stepId",
      a.label, a.position, a.value, ${RECEIVED_PHOTOS} as "photoUrls", a.answered_at as "answeredAt"
    from answers a where a.visit_id = v.id and a.value <> 'null' and ${answerShown(selection)}
    order by array_position(v.template_ids, a.template_id), a.template_id, a.position) shown)`;

export async function answerRows(tx: Tx, selection: Selection, visitIds: readonly string[]) {
  const visits = await namedVisits(tx, visitIds)
    .select(["v.id", "v.date", "v.status", "v.flags", shownAnswers(selection).as("answers")])
    .execute();
  return visits.flatMap(({ answers, ...visit }) =>
    answers.map((answer) => ({
      answer,
      term: termOfVersion(selection.terms, answer.templateId, answer.templateVersion),
      ...visit,
    })),
  );
}

type AnswerRow = Awaited<ReturnType<typeof answerRows>>[number];

export function answerColumns(edition: Edition) {
  const { words, localTime, publicUrl } = edition;
  const cellOf = ({ answer: { value } }: AnswerRow) => {
    if (typeof value === "boolean") return value ? words.yes : words.no;
    return Array.isArray(value) ? value.length : value;
  };
  return amongVisitColumns<AnswerRow>(edition, [
    { title: words.brand, width: 18, value: ({ term }) => term?.brand ?? null },
    { title: words.template, width: 26, value: ({ term }) => term?.templateName ?? null },
    { title: words.stepNumber, width: 8, value: ({ answer }) => answer.position + 1 },
    { title: words.step, width: 34, value: ({ answer }) => answer.label },
    { title: words.answer, width: 40, value: cellOf },
    {
      title: words.answeredAt,
      kind: "moment",
      width: 18,
      value: ({ answer }) => localTime(answer.answeredAt),
    },
    {
      title: words.photoLinks,
      width: 30,
      value: ({ answer }) => answer.photoUrls.map((url) => publicUrl + url).join(" "),
    },
    { title: words.version, width: 8, value: ({ answer }) => answer.templateVersion },
    { title: words.stepId, value: ({ answer }) => answer.stepId },
  ]);
}
