import { readdirSync, rmSync } from "node:fs";
import { build } from "esbuild";
import manifest from "./package.json";

const isEntryPoint = (file: string) =>
  /^commands[\\/]\w+\.ts$|^\w+[\\/]\w+\.thread\.ts$/.test(file);

rmSync("dist", { recursive: true, force: true });
await build({
  entryPoints: readdirSync(".", { recursive: true, encoding: "utf8" }).filter(isEntryPoint),
  outdir: "dist",
  outbase: ".",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@shelftrail/")),
  logLevel: "info",
});
