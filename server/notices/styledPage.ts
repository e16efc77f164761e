import { createHash } from "node:crypto";
import { LOCALE_TAGS, type Language } from "@shelftrail/domain/language";
import type { FastifyReply } from "fastify";
import { html, Markup } from "./html";

export interface Page {
  language: Language;
  title: string;
  body: Markup;
}

/** Gives a function that answers with a page in these styles. It runs no script, and loads nothing from elsewhere. */
export function styledPage(rules: string) {
  const style = new Markup(`<style>${rules}</style>`);
  const contentPolicy = [
    "default-src 'none'",
    `style-src 'sha256-${createHash("sha256").update(rules).digest("base64")}'`,
    "img-src 'self' data:",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join("; ");

  return (reply: FastifyReply, { language, title, body }: Page) => {
    reply.type("text/html; charset=utf-8").header("content-security-policy", contentPolicy);
    return html`<!doctype html>
      <html lang="${LOCALE_TAGS[language]}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Shelftrail</title>
          <link rel="icon" href="data:," />
          ${style}
        </head>
        <body>
          ${body}
        </body>
      </html>`.source;
  };
}
