import { resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { concurrently } from "concurrently";
import { loadEnvironment } from "../../server/settings";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../logins";
import { createDatabase } from "./databases";
import { seedDemo } from "./demo/seed";
import { startInboxPage } from "./inboxPage";
import { freePort } from "./listen";
import { startMailInbox } from "./mailInbox";
import { startPushReceiver } from "./pushReceiver";

const given = loadEnvironment();
const databaseName = given.DEV_DATABASE || "shelftrail_dev";
const databaseUrl = await createDatabase(databaseName).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

const [inbox, receiver] = await Promise.all([startMailInbox(), startPushReceiver()]);
const inboxPort = await startInboxPage(inbox.mails, receiver.pushes, await freePort(4001));
const apiPort = given.PORT || (await freePort(4000));
const webPort = await freePort(8081);
const apiUrl = `http://localhost:${apiPort}`;
const webUrl = `http://localhost:${webPort}`;

const environment = {
  DATABASE_URL: databaseUrl,
  HOST: given.HOST || "localhost",
  PORT: String(apiPort),
  PUBLIC_URL: given.EXPO_PUBLIC_API_URL || apiUrl,
  APP_SECRET: "for development only, since anyone can read it here",
  SMTP_URL: inbox.url,
  MAIL_FROM: "Shelftrail <no-reply@shelftrail.test>",
  MEDIA_DIR: resolve(given.DEV_MEDIA_DIR || "dev/.data/media"),
  // Whatever .env says for production.
  S3_URL: "",
  PUSH_URL: receiver.url,
  OPEN_SIGN_UP: "true",
  WEB_URL: webUrl,
};

console.log("Preparing the demo agency…");
await seedDemo(environment);

const { result } = concurrently(
  [
    {
      name: "api",
      command: `node --watch --watch-preserve-output --import ./dev/typescript.mjs dev/server/serve.ts {@}`,
      env: environment,
    },
    {
      name: "app",
      command: `expo start dev --port ${webPort}`,
      env: {
        EXPO_PUBLIC_API_URL: environment.PUBLIC_URL,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  ],
  { killOthersOn: ["failure", "success"], additionalArguments: process.argv.slice(2) },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

for (const url of [`${apiUrl}/health`, webUrl]) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(300);
}

// Metro builds on the first request, which would otherwise keep the browser waiting.
console.log("Building the web app…");
const page = await (await fetch(`${webUrl}/app/`)).text();
for (const [, script] of page.matchAll(/<script src="([^"]+)"/g))
  await (await fetch(new URL(script, webUrl))).arrayBuffer();

console.log(`
Shelftrail is running. Ctrl-C ends it.

  App            ${webUrl}/app/   (also Metro, for a development build)
  API            ${apiUrl}/openapi.json
  Mail and push  http://localhost:${inboxPort}

Sign in with one tap, or with the password ${DEMO_PASSWORD} as
${DEMO_LOGINS.map(({ role, email }) => `  ${role.padEnd(14)} ${email}`).join("\n")}
`);
