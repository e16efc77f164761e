import type { Translated } from "@shelftrail/domain/language";
import { statement, type Tx } from "../db/transaction";
import { enqueue, type Job } from "../jobs/job";
import { sendLetter } from "./letter";
import { queuePushes } from "./push";
import { findRecipient } from "./recipient";

interface LeftWork {
  stops: number;
  repeatingDays: number;
}

interface Words {
  title(name: string): string;
  stops: string;
  repeatingDays: string;
  explanation: string;
  place: string;
  reassign: string;
  footnote: string;
}

const WORDS: Translated<Words> = {
  en: {
    title: (name) => `${name}'s stores need another promoter`,
    stops: "Visits waiting to be placed",
    repeatingDays: "Repeating days without a promoter",
    explanation:
      "This person no longer works routes. Nobody goes to these stores until you give them to someone.",
    place: "Place the visits",
    reassign: "Open the repeating days",
    footnote: "You get this as their supervisor, or as an admin when they had none.",
  },
  pt: {
    title: (name) => `As lojas de ${name} precisam de outro promotor`,
    stops: "Visitas à espera de encaixe",
    repeatingDays: "Roteiros fixos sem promotor",
    explanation:
      "Esta pessoa não faz mais roteiros. Ninguém irá a estas lojas até que você as passe a alguém.",
    place: "Encaixar as visitas",
    reassign: "Abrir os roteiros fixos",
    footnote:
      "Você recebe este aviso por supervisionar essa pessoa, ou como admin se ela não tinha supervisor.",
  },
};

const PLACING = "week?place=waiting";

const linesOf = (left: LeftWork, words: Words) =>
  [
    { count: left.stops, label: words.stops, action: words.place, path: PLACING },
    {
      count: left.repeatingDays,
      label: words.repeatingDays,
      action: words.reassign,
      path: "schedules",
    },
  ].filter(({ count }) => count > 0);

export const mailLeftWork: Job<LeftWork & { companyId: string; userId: string; name: string }> = {
  name: "mail_left_work",
  async run({ companyId, userId, name, ...left }, context) {
    const recipient = await context.database.inCompany(companyId, (tx) =>
      findRecipient(tx, userId),
    );
    if (!recipient) return;
    const words = WORDS[recipient.language];
    const lines = linesOf(left, words);
    await sendLetter(context, recipient, {
      subject: words.title(name),
      heading: words.title(name),
      paragraphs: [words.explanation],
      rows: lines.map(({ label, count }) => ({ label, value: String(count) })),
      actions: lines.map(({ action, path }) => ({ label: action, path })),
      footnote: words.footnote,
    });
  },
};

const selectResponsible = statement<{ userId: string; name: string }>(`
  with office as (select * from users where role <> 'promoter' and status = 'active' and id <> $1)
  select office.id as "userId", leaver.name from users leaver, office
  where leaver.id = $1 and (office.id = leaver.supervisor_id
    or office.role = 'admin' and not exists (select from office where id = leaver.supervisor_id))`);

/** Tells a leaver's supervisor, or else the admins, what now has no promoter. */
export async function announceLeftWork(tx: Tx, leaverId: string, left: LeftWork) {
  const first = linesOf(left, WORDS.en).at(0);
  if (!first) return;
  const told = await tx.run(selectResponsible, [leaverId]);
  await enqueue(
    tx,
    mailLeftWork,
    told.map((one) => ({ ...one, ...left, companyId: tx.companyId })),
  );
  const pushOf = (name: string, words: Words) => ({
    title: words.title(name),
    body: linesOf(left, words)
      .map(({ label, count }) => `${label}: ${count}`)
      .join(". "),
  });
  await queuePushes(
    tx,
    told.map(({ userId, name }) => ({
      userId,
      words: { en: pushOf(name, WORDS.en), pt: pushOf(name, WORDS.pt) },
      data: { path: first.path },
    })),
  );
}
