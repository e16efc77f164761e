import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { getDocument } from "@shelftrail/domain/api/documents";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { build } from "esbuild";
import { afterAll, afterEach, beforeAll, onTestFinished, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { shareDocument } from "../support/documents";
import { manual } from "../support/pdfs";

const PAGES = 150;
let site, bigManual;
beforeAll(async () => {
  [site, bigManual] = await Promise.all([
    startSite(),
    manual({ pages: PAGES, bytes: LIMITS.fileMb * MEGABYTE }),
  ]);
});
afterEach(() => site.closePages());
afterAll(() => site.stop());

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function chooseFile(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "File")]);
  await chooser.setFiles({ name, mimeType: "application/pdf", buffer });
}

/** Goes from the first page to the last, and sees that one drawn with only its neighbours. */
async function leafThrough(page) {
  const canvasOf = (number) => page.locator(`[data-page="${number}"] canvas`);
  await expect(canvasOf(1)).toContainText("Shelf layout 1");
  await page.locator(`[data-page="${PAGES}"]`).scrollIntoViewIfNeeded();
  await expect(canvasOf(PAGES)).toContainText(`Shelf layout ${PAGES}`);
  const [red, , blue] = await canvasOf(PAGES).evaluate((canvas) => [
    ...canvas.getContext("2d").getImageData(canvas.width / 2, canvas.height / 3, 1, 1).data,
  ]);
  expect(blue - red).toBeGreaterThan(60);
  await expect(canvasOf(1)).toHaveCount(0);
  expect(await page.locator("canvas").count()).toBeLessThan(6);
}

test("Acceptance check 8: Reading a document is recorded", async () => {
  const agency = await site.server.agency();
  const [ana, bruno] = await Promise.all(
    ["Ana Lima", "Bruno Reis"].map((name) => agency.user("promoter", { name })),
  );
  const desk = await site.open({ user: await agency.user("supervisor"), path: "documents" });
  await press(desk, "Upload your first document");

  await chooseFile(desk, "empty.pdf", Buffer.alloc(0));
  await expect(desk.getByText("This file is empty.")).toBeVisible();
  await chooseFile(desk, "Shelf_manual.pdf", Buffer.from("MZ".padEnd(400, "\0")));
  await press(desk, "Upload");
  await expect(desk.getByText("Only PDF, JPG and PNG files are accepted.")).toBeVisible();
  expect(await site.server.sql("select id from media where company_id = $1", [agency.id])).toEqual(
    [],
  );

  await press(desk, "Choose another file");
  await chooseFile(desk, "Shelf_manual.pdf", await manual());
  await desk.getByRole("radio", { name: "Chosen promoters" }).click();
  await press(desk, /^Promoters:/);
  await desk.getByRole("checkbox", { name: "Ana Lima" }).click();
  await press(desk, "Done");
  await press(desk, "Upload");
  await press(desk, /Shelf manual.*Read by 0 of 1/);

  const phone = await site.open({ user: ana, path: "my-documents", viewport: PHONE });
  await press(phone, /Shelf manual.*Unread/);
  await expect(phone.getByText("Page 1 of 3")).toBeVisible();
  await expect
    .poll(() => site.server.sql("select from document_reads where user_id = $1", [ana.id]))
    .toHaveLength(1);

  await desk.reload();
  await expect(desk.getByText("Ana Lima")).toBeVisible();
  await expect(desk.getByText(/Mar 11.*10:\d\d/)).toBeVisible();

  const other = await site.open({ user: bruno, path: "my-documents", viewport: PHONE });
  await expect(other.getByText("No documents yet")).toBeVisible();
});

test("a PDF with a password says so and stays unread; one that only forbids editing opens", async () => {
  const agency = await site.server.agency();
  const share = async (title, lock) =>
    shareDocument(agency.admin, { title, file: await manual(lock) });
  await share("Price list", { userPassword: "secret" });
  await share("Planogram", { ownerPassword: "secret" });
  const user = await agency.user("promoter");
  const page = await site.open({ user, path: "my-documents", viewport: PHONE });

  await press(page, /Price list/);
  await expect(
    page.getByText("The file has a password. Ask your supervisor for a copy without one."),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Try again" })).toHaveCount(0);
  await press(page, "Back");

  await press(page, /Planogram/);
  await expect(page.getByText("Page 1 of 3")).toBeVisible();
  await press(page, "Back");
  await expect(page.getByRole("button", { name: /PDF.*Unread/ })).toHaveText(/Price list/);
});

test("a 20 MB door document downloads ahead, unread, and opens offline page by page", async () => {
  expect(bigManual.length).toBeGreaterThan(19.5 * MEGABYTE);
  const agency = await site.server.agency();
  const params = await shareDocument(agency.admin, { file: bigManual, neededAtDoor: true });
  const reads = async () => (await agency.admin.call(getDocument, { params })).reads;
  const page = await site.open({
    user: await agency.user("promoter"),
    path: "my-documents",
    viewport: PHONE,
  });
  await expect(page.getByText("Opens offline")).toBeVisible();
  expect(await reads()).toEqual([]);

  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await press(page, /Entry letter/);
  await leafThrough(page);
  await expect(page.getByText(`Page ${PAGES} of ${PAGES}`)).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(reads).toHaveLength(1);
});

test("Android's page shows a 20 MB file with no network, and reads only parts of it", async () => {
  const folder = await mkdtemp(join(tmpdir(), "shelftrail-webview-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const contents = `
    import { createRoot } from "react-dom/client";
    import Page from "./screens/Documents/pdf/PdfWebPage";
    createRoot(document.getElementById("root")).render(
      <Page bytes={${bigManual.length}} zoom={1} {...{ readScripts, readBase64, onShown, onPage, onFailure }} />);`;
  await build({
    stdin: { contents, loader: "tsx", resolveDir: "." },
    bundle: true,
    minify: true,
    tsconfigRaw: {},
    jsx: "automatic",
    outfile: join(folder, "page.js"),
  });
  await writeFile(
    join(folder, "page.html"),
    '<!doctype html><meta charset="utf-8"><div id="root"></div><script src="page.js"></script>',
  );

  let bytesRead = 0;
  const told = [];
  const app = {
    readScripts: () =>
      Promise.all(
        ["pdf", "pdf.worker"].map((name) =>
          readFile(`node_modules/pdfjs-dist/legacy/build/${name}.min.mjs`, "utf8"),
        ),
      ),
    readBase64(position, length) {
      bytesRead += length;
      return bigManual.toString("base64", position, position + length);
    },
    onShown: () => told.push("shown"),
    onPage: (number, total) => told.push(`${number} of ${total}`),
    onFailure: (failure) => told.push(failure),
  };
  const page = await site.open({ viewport: PHONE });
  for (const [name, action] of Object.entries(app)) await page.exposeFunction(name, action);
  await page.context().setOffline(true);
  await page.goto(pathToFileURL(join(folder, "page.html")).href);

  await leafThrough(page);
  expect(told).toEqual([`1 of ${PAGES}`, "shown", `${PAGES} of ${PAGES}`]);
  expect(bytesRead).toBeLessThan(bigManual.length * 0.75);
});
