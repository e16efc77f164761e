import { supervisorNotValid } from "@shelftrail/domain/api/users";
import type { Translated } from "@shelftrail/domain/language";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { enqueue, type Job } from "../jobs/job";
import { sendLetter, type Letter } from "../notices/letter";
import { findRecipient } from "../notices/recipient";

const possibleSupervisors = ({ db }: Tx) =>
  db
    .selectFrom("users")
    .select("id")
    .where("role", "<>", "promoter")
    .where("status", "<>", "inactive");

export async function checkSupervisor(tx: Tx, supervisorId: string | null | undefined) {
  if (!supervisorId) return;
  await possibleSupervisors(tx)
    .where("id", "=", supervisorId)
    .executeTakeFirstOrThrow(() => supervisorNotValid());
}

const newTeamLetter = (count: number, companyName: string): Translated<Letter> => {
  const en = count === 1 ? "1 more person reports to you" : `${count} more people report to you`;
  const pt =
    count === 1 ? "Mais 1 pessoa responde a você" : `Mais ${count} pessoas respondem a você`;
  return {
    en: {
      subject: en,
      heading: en,
      paragraphs: ["Their supervisor has left that role. An admin can give them another in Team."],
      actions: [{ label: "Open Team", path: "team" }],
      footnote: `You get this as part of ${companyName}'s office.`,
    },
    pt: {
      subject: pt,
      heading: pt,
      paragraphs: [
        "Quem supervisionava deixou a função. Um administrador pode indicar outra pessoa em Equipe.",
      ],
      actions: [{ label: "Abrir Equipe", path: "team" }],
      footnote: `Você recebe este aviso por fazer parte do escritório de ${companyName}.`,
    },
  };
};

export const mailNewTeam: Job<{ companyId: string; userId: string; count: number }> = {
  name: "mail_new_team",
  async run({ companyId, userId, count }, context) {
    const heir = await context.database.inCompany(companyId, (tx) => findRecipient(tx, userId));
    if (heir)
      await sendLetter(context, heir, newTeamLetter(count, heir.companyName)[heir.language]);
  },
};

/** The leaver's own supervisor, or else an admin: by choice the one who is making the change. */
const nextInLine = (tx: Tx, leaverId: string, actorId: string | undefined) =>
  possibleSupervisors(tx)
    .where("id", "<>", leaverId)
    .where("status", "=", "active")
    .orderBy(sql`id is distinct from (select supervisor_id from users where id = ${leaverId})`)
    .orderBy(sql`role <> 'admin'`)
    .orderBy(sql`id is distinct from ${actorId ?? null}`)
    .orderBy("nameKey")
    .limit(1)
    .executeTakeFirstOrThrow();

/** Gives a leaver's people a new supervisor, who is told, so that none of them goes unwatched. */
export async function passOnTeam(
  tx: Tx,
  leaverId: string,
  { successorId, actorId }: { successorId?: string | null; actorId?: string } = {},
) {
  const heirId = successorId ?? (await nextInLine(tx, leaverId, actorId)).id;
  const team = await tx.db
    .updateTable("users")
    .set({ supervisorId: sql`nullif(${heirId}::uuid, id)` })
    .where("supervisorId", "=", leaverId)
    .returning(["id", "status"])
    .execute();
  const count = team.filter(({ id, status }) => id !== heirId && status !== "inactive").length;
  if (count > 0 && heirId !== actorId)
    await enqueue(tx, mailNewTeam, [{ companyId: tx.companyId, userId: heirId, count }]);
}
