import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { parseArgs, promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { cutIconFont } from "./web/iconFont";
import { addManifest } from "./web/manifest";
import { addFile, addToHead } from "./web/page";

const OUTPUT = "dist/web";
const COMPRESSIBLE = /\.(html|m?js|css|wasm|txt)$/;
/** With `--quick`, as for tests, the packed files are larger and take a second to make. */
const { quick } = parseArgs({ options: { quick: { type: "boolean" } } }).values;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: quick ? 4 : 11 } };

const built = async () =>
  (await readdir(OUTPUT, { recursive: true })).map((file) => join(OUTPUT, file));

function exportApp() {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  execFileSync(process.execPath, [expo, "export", "--platform", "web", "--output-dir", OUTPUT], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
}

async function addIconFont() {
  const wholeFont = (await built()).find((path) => /MaterialCommunityIcons.*\.ttf$/.test(path));
  if (!wholeFont) throw new Error("The export holds no icon font.");
  const font = await addFile(OUTPUT, "icons.woff2", await cutIconFont(await readFile(wholeFont)));
  await addToHead(
    OUTPUT,
    `<link id="icon-font" rel="preload" as="font" href="${font}" crossorigin />`,
  );
}

async function addWarmUp() {
  const script = await readFile(new URL("web/warmUp.js", import.meta.url));
  await addToHead(
    OUTPUT,
    `<script async src="${await addFile(OUTPUT, "warmUp.js", script)}"></script>`,
  );
}

async function addServiceWorker() {
  const page = await readFile(join(OUTPUT, "index.html"), "utf8");
  const linked = [...page.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, url]) => url);
  const lines = [
    `const RELEASE = "${createHash("sha256").update(page).digest("hex")}";`,
    `const FIRST_LOAD = ${JSON.stringify([...new Set(linked)])};`,
    await readFile(new URL("web/worker.js", import.meta.url), "utf8"),
  ];
  await writeFile(join(OUTPUT, "worker.js"), lines.join("\n"));
}

async function compress(path: string) {
  const content = await readFile(path);
  await Promise.all([
    promisify(gzip)(content).then((packed) => writeFile(`${path}.gz`, packed)),
    promisify(brotliCompress)(content, BROTLI).then((packed) => writeFile(`${path}.br`, packed)),
  ]);
}

exportApp();
await addManifest(OUTPUT);
await addIconFont();
await addWarmUp();
await addServiceWorker();
await Promise.all((await built()).filter((path) => COMPRESSIBLE.test(path)).map(compress));
console.log(`The web app is in ${OUTPUT}.`);
