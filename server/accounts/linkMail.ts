import type { LinkPurpose } from "../db/tables/accounts";
import type { Tx } from "../db/transaction";
import type { Job } from "../jobs/job";
import { sendLetter, type Letter } from "../notices/letter";
import { findRecipient, type Recipient } from "../notices/recipient";
import { confirmationLetter, invitationLetter, magicLetter } from "./letters";
import { createLink, type Link } from "./links";

// A code is made by the job that mails it. So no stored payload holds one, and a mail outage
// takes nothing from a link's life.

interface Addressee {
  companyId: string;
  userId: string;
}

const linkMail = <Payload extends Addressee>(
  purpose: LinkPurpose,
  priority: number,
  stillNeeds: (recipient: Recipient) => boolean,
  write: (recipient: Recipient, link: Link, tx: Tx, payload: Payload) => Letter | Promise<Letter>,
): Job<Payload> => ({
  name: `mail_${purpose}_link`,
  priority,
  async run(payload, services) {
    const mail = await services.database.inCompany(payload.companyId, async (tx) => {
      const recipient = await findRecipient(tx, payload.userId);
      if (!recipient?.email || !stillNeeds(recipient)) return undefined;
      const link = await createLink(tx, purpose, recipient, services.clock.now());
      return { recipient, letter: await write(recipient, link, tx, payload) };
    });
    if (mail) await sendLetter(services, mail.recipient, mail.letter);
  },
});

/** After route notices: an import queues thousands, and each is good for a week. */
const INVITATION_PRIORITY = 20;

/** It has no inviter when the server's operator adds a company. */
export const mailInvitation = linkMail<Addressee & { inviterId?: string }>(
  "invite",
  INVITATION_PRIORITY,
  ({ status }) => status === "pending",
  async (recipient, link, tx, { inviterId }) => {
    const inviter = inviterId ? await findRecipient(tx, inviterId) : undefined;
    return invitationLetter(recipient, inviter?.name ?? recipient.companyName, link);
  },
);

export const mailConfirmation = linkMail(
  "confirm",
  0,
  (user) => !user.emailProven,
  confirmationLetter,
);

export const mailMagicLinks: Job<{ email: string }> = {
  name: "mail_magic_link",
  // Someone is waiting for it, but not for days.
  priority: -10,
  maxAttempts: 10,
  async run({ email }, services) {
    const { database, clock } = services;
    const accounts = (await database.privileged.accountsOf({ email })).filter(
      ({ status }) => status !== "inactive",
    );
    if (accounts.length === 0) return;

    const links = [];
    for (const account of accounts) {
      const link = await database.inCompany(account.companyId, (tx) =>
        createLink(tx, "magic", account, clock.now()),
      );
      links.push({ ...link, companyName: account.companyName, endsPassword: !account.emailProven });
    }
    const reader = accounts.find(({ status }) => status === "active") ?? accounts[0];
    await sendLetter(services, reader, magicLetter(reader.language, links));
  },
};
