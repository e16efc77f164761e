import type { LinkPurpose } from "../db/tables/accounts";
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
  stillNeeds: (recipient: Recipient) => boolean,
  write: (recipient: Recipient, link: Link, payload: Payload) => Letter,
): Job<Payload> => ({
  name: `mail_${purpose}_link`,
  priority: 5,
  async run(payload, services) {
    const mail = await services.database.inCompany(payload.companyId, async (tx) => {
      const recipient = await findRecipient(tx, payload.userId);
      if (!recipient || !stillNeeds(recipient)) return undefined;
      return { recipient, link: await createLink(tx, purpose, recipient, services.clock.now()) };
    });
    if (mail) await sendLetter(services, mail.recipient, write(mail.recipient, mail.link, payload));
  },
});

export const mailInvitation = linkMail<Addressee & { inviter: string }>(
  "invite",
  ({ status }) => status === "pending",
  (recipient, link, { inviter }) => invitationLetter(recipient, inviter, link),
);

export const mailConfirmation = linkMail(
  "confirm",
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
    const accounts = (await database.privileged.accountsOf(email)).filter(
      ({ status }) => status !== "inactive",
    );
    if (accounts.length === 0) return;

    const links = [];
    for (const account of accounts) {
      const link = await database.inCompany(account.companyId, (tx) =>
        createLink(tx, "magic", account, clock.now()),
      );
      links.push({ ...link, companyName: account.companyName });
    }
    const reader = accounts.find(({ status }) => status === "active") ?? accounts[0];
    await sendLetter(services, reader, magicLetter(reader.language, links));
  },
};
