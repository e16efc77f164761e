import { createServer } from "node:http";
import { html } from "../../server/notices/html";
import { listen } from "./listen";
import type { ReceivedMail } from "./mailInbox";
import type { ReceivedPush } from "./pushReceiver";

const SHOWN = 100;

const heading = (kind: string, { to, receivedAt }: ReceivedMail | ReceivedPush, title: string) =>
  html`<summary>
    <b>${title}</b><small>${kind} to ${to} at ${receivedAt.toLocaleTimeString()}</small>
  </summary>`;

const entry = (notice: ReceivedMail | ReceivedPush, index: number) =>
  html`<details ${index === 0 && "open"}>
    ${
      "subject" in notice
        ? html`${heading("Mail", notice, notice.subject)}
            <iframe
              title="${notice.subject}"
              sandbox="allow-popups allow-popups-to-escape-sandbox"
              srcdoc="${`<base target="_blank">${notice.html}`}"
            ></iframe>`
        : html`${heading("Push", notice, notice.title)}
            <p>${notice.body}</p>`
    }
  </details>`;

const page = (notices: (ReceivedMail | ReceivedPush)[]) =>
  html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Shelftrail inbox</title>
      <style>
        body {
          font: 16px system-ui;
          color: #333;
          background: #fafafa;
          max-width: 760px;
          margin: auto;
          padding: 20px;
        }
        details {
          background: #fff;
          border: 1px solid #ccc;
          border-radius: 8px;
          padding: 15px;
          margin: 15px 0;
        }
        summary {
          cursor: pointer;
        }
        small {
          display: block;
          color: #666;
          margin-top: 4px;
        }
        iframe {
          width: 100%;
          height: 560px;
          border: 0;
          margin-top: 15px;
        }
      </style>
      <h1>Mail and push</h1>
      <p>What the server has sent since it started, newest first. <a href="/">Reload</a></p>
      ${notices.length > 0 ? notices.map(entry) : html`<p>Nothing yet. Invite someone, or publish a route.</p>`}
    </html>`;

export function startInboxPage(mails: ReceivedMail[], pushes: ReceivedPush[], port: number) {
  const server = createServer((_, response) => {
    const newest = [...mails, ...pushes].sort(
      (a, b) => b.receivedAt.getTime() - a.receivedAt.getTime(),
    );
    response
      .writeHead(200, { "content-type": "text/html; charset=utf-8" })
      .end(page(newest.slice(0, SHOWN)).source);
  });
  return listen(server, port);
}
