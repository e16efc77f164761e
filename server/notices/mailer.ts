import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

interface Mail {
  messageId: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** A silent mail server must not hold the job workers for minutes. SMTP_URL's query overrides these. */
const DEFAULT_OPTIONS = {
  pool: "true",
  connectionTimeout: "10000",
  greetingTimeout: "10000",
  socketTimeout: "30000",
};

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  url.search = String(
    new URLSearchParams({ ...DEFAULT_OPTIONS, ...Object.fromEntries(url.searchParams) }),
  );
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
