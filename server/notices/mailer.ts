import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
