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

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** The password and the links in mail cross no network in clear, unless the query says `requireTLS=false`. */
export function withDefaults(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const requireTLS = String(!LOOPBACK.test(url.hostname));
  url.search = String(
    new URLSearchParams({
      ...DEFAULT_OPTIONS,
      requireTLS,
      ...Object.fromEntries(url.searchParams),
    }),
  );
  return url;
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(withDefaults(SMTP_URL).href, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
