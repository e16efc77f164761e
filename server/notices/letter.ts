import { createHash } from "node:crypto";
import { LOCALE_TAGS, type Language, type Translated } from "@shelftrail/domain/language";
import type { JobContext } from "../jobs/job";
import { html } from "./html";
import { LOOK } from "./look";

interface Action {
  label: string;
  /** A path of the app. */
  path: string;
  /** What the link spends. It is also shown, to be pasted into the phone app. */
  code?: string;
}

export const appAddress = (
  { PUBLIC_URL }: { PUBLIC_URL: string },
  { path, code }: Omit<Action, "label">,
) => `${PUBLIC_URL}/app/${path}${code ? `?code=${code}` : ""}`;

/** What a mail says. Its HTML and its plain text are both drawn from this. */
export interface Letter {
  subject: string;
  heading: string;
  paragraphs: string[];
  rows?: { label: string; value: string }[];
  actions: Action[];
  footnote: string;
}

const PASTE_HINT: Translated = {
  en: "Or paste this code into the app:",
  pt: "Ou cole este código no aplicativo:",
};

interface Rendering {
  language: Language;
  linkTo(action: Action): string;
}

function asText(letter: Letter, { language, linkTo }: Rendering): string {
  const rows = letter.rows?.map(({ label, value }) => `- ${label}: ${value}`).join("\n");
  const actions = letter.actions.flatMap((action) => [
    `${action.label}:\n${linkTo(action)}`,
    action.code && `${PASTE_HINT[language]}\n${action.code}`,
  ]);
  return [letter.heading, ...letter.paragraphs, rows, ...actions, letter.footnote, "Shelftrail"]
    .filter(Boolean)
    .join("\n\n");
}

// Mail programs drop stylesheets, and some lay out nothing but tables.
const STYLES = {
  body: `margin:0;padding:24px 12px;background:${LOOK.ground};color:${LOOK.text};font:16px/1.5 ${LOOK.font}`,
  brand: `padding:0 4px 14px;color:${LOOK.heading};font-size:20px;font-weight:700`,
  card: `padding:24px;background:${LOOK.card};border:1px solid ${LOOK.line};border-top:5px solid ${LOOK.action};border-radius:8px;overflow-wrap:anywhere`,
  heading: `margin:0;color:${LOOK.heading};font-size:22px;line-height:1.3`,
  row: `margin:0;padding:12px 0;border-bottom:1px solid ${LOOK.line}`,
  button: `display:block;margin-top:24px;padding:13px 20px;border-radius:5px;background:${LOOK.action};color:${LOOK.card};font-weight:600;text-align:center;text-decoration:none`,
  hint: `margin:14px 0 6px;color:${LOOK.muted};font-size:14px`,
  code: `margin:0;padding:10px 4px;background:${LOOK.ground};border:1px solid ${LOOK.line};border-radius:5px;font:13px ${LOOK.monospace};text-align:center`,
  footnote: `padding:14px 4px 0;color:${LOOK.muted};font-size:13px`,
};

function asHtml(letter: Letter, { language, linkTo }: Rendering): string {
  const rows = letter.rows?.map(
    ({ label, value }) =>
      html`<p style="${STYLES.row}"><strong>${label}</strong><br />${value}</p>`,
  );
  const actions = letter.actions.map((action) => [
    html`<a href="${linkTo(action)}" style="${STYLES.button}">${action.label}</a>`,
    action.code &&
      html`<p style="${STYLES.hint}">${PASTE_HINT[language]}</p>
        <p style="${STYLES.code}">${action.code}</p>`,
  ]);
  return html`<!doctype html>
    <html lang="${LOCALE_TAGS[language]}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${letter.subject}</title>
      </head>
      <body style="${STYLES.body}">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellspacing="0"
          style="max-width:520px"
        >
          <tr>
            <td style="${STYLES.brand}">Shelftrail</td>
          </tr>
          <tr>
            <td style="${STYLES.card}">
              <h1 style="${STYLES.heading}">${letter.heading}</h1>
              ${letter.paragraphs.map((text) => html`<p style="margin:12px 0 0">${text}</p>`)}
              ${rows} ${actions}
            </td>
          </tr>
          <tr>
            <td style="${STYLES.footnote}">${letter.footnote}</td>
          </tr>
        </table>
      </body>
    </html>`.source;
}

/** "No such mailbox", in SMTP's enhanced status codes. A refused relay, say, is ours to mend and retry. */
const hasNoMailbox = (error: unknown) => /^55\d[ -]5\.1\.[1-3]\b/.test(Object(error).response);

/** A job that was killed just after sending sends again. Under one id, mailboxes can fold the two. */
function messageIdOf(jobId: string, email: string, publicUrl: string) {
  const digest = createHash("sha256").update(`${jobId} ${email}`).digest("hex");
  return `<${digest.slice(0, 32)}@${new URL(publicUrl).hostname}>`;
}

/** For jobs: it throws, so that they try again, unless there is no such address, or none at all. */
export async function sendLetter(
  { mailer, settings, log, jobId }: JobContext,
  { email, language }: { email: string; language: Language },
  letter: Letter,
) {
  if (!email) return;
  const rendering: Rendering = {
    language,
    linkTo: (action) => appAddress(settings, action),
  };
  try {
    await mailer.send({
      messageId: messageIdOf(jobId, email, settings.PUBLIC_URL),
      to: email,
      subject: letter.subject,
      text: asText(letter, rendering),
      html: asHtml(letter, rendering),
    });
  } catch (err) {
    if (!hasNoMailbox(err)) throw err;
    log.warn({ err }, "A mail's address does not exist");
  }
}
