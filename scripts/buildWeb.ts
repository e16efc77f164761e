import { execFileSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

const OUTPUT = "dist/web";
const COMPRESSIBLE = /\.(html|m?js|css|json|ttf|wasm|svg)$/;

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
execFileSync(process.execPath, [expo, "export", "--platform", "web", "--output-dir", OUTPUT], {
  stdio: ["ignore", "ignore", "inherit"],
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
});

const files = await readdir(OUTPUT, { recursive: true });
await Promise.all(
  files
    .filter((file) => COMPRESSIBLE.test(file))
    .map(async (file) => {
      const path = join(OUTPUT, file);
      await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path)));
    }),
);
console.log(`The web app is in ${OUTPUT}.`);
