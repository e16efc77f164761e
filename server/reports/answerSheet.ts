import type { Answer } from "@shelftrail/domain/api/visits";
import { LIMITS } from "@shelftrail/domain/limits";
import { photosOf } from "@shelftrail/domain/rules/steps";
import { sql } from "kysely";
import { asList } from "../db/json";
import type { Tx } from "../db/transaction";
import type { SheetColumn } from "../sheets/layout";
import { amongVisitColumns, momentColumn } from "./columns";
import type { Edition } from "./edition";
import { answerShown, VOIDED, type Selection } from "./matching";
import { photosOfAnswer, type ReceivedPhoto } from "./photoSql";
import { namedVisits } from "./visitRows";

type ShownAnswer = Omit<Answer, "id" | "visitId" | "clientId" | "photoUrls"> & {
  photos: ReceivedPhoto[] | null;
};

const shownAnswers = (selection: Selection) =>
  asList(sql<ShownAnswer>`
    select a.template_id as "templateId", a.template_version as "templateVersion", a.step_id as "stepId",
      a.label, a.type, a.position, a.value, a.answered_at as "answeredAt",
      case when a.type = 'photo' then ${asList(photosOfAnswer(selection))} end as photos
    from answers a where a.visit_id = v.id and a.value <> 'null' and ${answerShown(selection)}
    order by array_position(v.template_ids, a.template_id), a.template_id, a.position`);

export async function answerRows(tx: Tx, selection: Selection, visitIds: readonly string[]) {
  const visits = await namedVisits(tx, selection, visitIds)
    .select(["v.id", "v.date", "v.flags", "v.hiddenPhotoIds", VOIDED.as("voided")])
    .select(shownAnswers(selection).as("answers"))
    .execute();
  return visits.flatMap(({ answers, ...visit }) => answers.map((answer) => ({ answer, ...visit })));
}

type AnswerRow = Awaited<ReturnType<typeof answerRows>>[number];

interface OfTask {
  answer: Pick<Answer, "templateId" | "templateVersion">;
  voided: string[];
}

/** The brand and name that an answer's template had in the version that was answered. */
export const versionColumns = ({ words, versionOf }: Edition) => [
  {
    title: words.brand,
    width: 18,
    value: ({ answer }: OfTask) => versionOf(answer)?.brand ?? null,
  },
  {
    title: words.template,
    width: 26,
    value: ({ answer }: OfTask) => versionOf(answer)?.name ?? null,
  },
];

export const voidedColumn = ({ words, selection }: Edition) =>
  !selection.forClient && {
    title: words.voided,
    value: ({ answer, voided }: OfTask) => (voided.includes(answer.templateId) ? words.yes : null),
  };

/** A cell holds one hyperlink, so each photo has a column. The link opens it on its visit's page. */
function photoColumn({ words, publicUrl }: Edition, index: number): SheetColumn<AnswerRow> {
  function link({ id, answer }: AnswerRow) {
    const photo = answer.photos?.at(index);
    return photo ? `${publicUrl}/app/visits/${id}?photo=${photo.id}` : null;
  }
  return { title: `${words.photo} ${index + 1}`, value: (row) => link(row) && words.open, link };
}

export function answerColumns(edition: Edition) {
  const { words, publicUrl, selection, localTime } = edition;
  function cellOf({ answer, hiddenPhotoIds }: AnswerRow) {
    const { type, value } = answer;
    if (type === "signature") return words.signed;
    if (type === "photo")
      return photosOf(answer).filter((id) => !(selection.forClient && hiddenPhotoIds.includes(id)))
        .length;
    if (typeof value === "boolean") return value ? words.yes : words.no;
    return Array.isArray(value) ? value.join("; ") : value;
  }
  const eachPhoto =
    (spell: (photo: ReceivedPhoto) => string, between: string) => (row: AnswerRow) =>
      row.answer.photos?.map(spell).join(between) ?? null;

  return amongVisitColumns<AnswerRow>(
    edition,
    [
      ...versionColumns(edition),
      { title: words.stepNumber, width: 8, value: ({ answer }) => answer.position + 1 },
      { title: words.step, width: 34, value: ({ answer }) => answer.label },
      { title: words.answer, width: 40, value: cellOf },
      momentColumn(edition, words.answeredAt, ({ answer }) => answer.answeredAt),
      { title: words.photoLinks, width: 30, value: eachPhoto(({ url }) => publicUrl + url, " ") },
      { title: words.version, width: 8, value: ({ answer }) => answer.templateVersion },
      { title: words.stepId, value: ({ answer }) => answer.stepId },
    ],
    [
      voidedColumn(edition),
      {
        title: words.photoTimes,
        width: 34,
        value: eachPhoto(({ takenAt }) => (takenAt ? localTime(takenAt) : words.unknown), ", "),
      },
      {
        title: words.photoSources,
        value: eachPhoto(({ source }) => words[source ?? "unknown"], ", "),
      },
      ...Array.from({ length: LIMITS.photosPerStep }, (_, i) => photoColumn(edition, i)),
    ],
  );
}
