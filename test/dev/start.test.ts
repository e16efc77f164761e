import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "vitest";
import { dropDatabase } from "../../dev/server/databases";
import { expect, PHONE } from "../support/browser";
import { launchChromium } from "../support/chromium";
import { newDatabaseName } from "../support/testServer";

test("npm run dev leads a promoter to Today with one tap", async ({ onTestFinished }) => {
  const DEV_DATABASE = newDatabaseName();
  const DEV_MEDIA_DIR = await mkdtemp(join(tmpdir(), DEV_DATABASE));
  const dev = spawn("npm", ["run", "dev"], {
    env: { ...process.env, NODE_ENV: undefined, DEV_DATABASE, DEV_MEDIA_DIR },
    stdio: ["ignore", "pipe", "inherit"],
    detached: true,
  });
  const ended = once(dev, "close");
  onTestFinished(async () => {
    if (dev.exitCode === null) process.kill(-dev.pid, "SIGINT");
    await ended;
    await Promise.all([dropDatabase(DEV_DATABASE), rm(DEV_MEDIA_DIR, { recursive: true })]);
  });

  let printed = "";
  const address = await new Promise((resolve, reject) => {
    dev.stdout.on("data", (more) => {
      const found = /is running[^]*App +(\S+) /.exec((printed += more));
      if (found) resolve(found[1]);
    });
    ended.then(() => reject(new Error(printed)));
  });

  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: PHONE, locale: "en-US" });
  const faults = [];
  page.on("pageerror", (error) => faults.push(error.message));
  await page.goto(address);
  await page.getByText("(promoter)").first().click();
  await expect(page).toHaveURL(/\/today/);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(/Today|Hoje/);
  expect(faults).toEqual([]);
});
