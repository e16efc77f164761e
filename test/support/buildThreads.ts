import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { resolve } from "node:path";
import { build } from "esbuild";
import server from "../../server/package.json";

/** Each of these is a hundred files. */
const BUNDLED = ["@shelftrail/domain", "zod"];

/**
 * Bundles the server's worker threads once for the whole run, as a release does. From its
 * TypeScript sources, each thread that a test starts would take half a second to load.
 */
export default async function buildThreads(project) {
  await mkdir("test-results", { recursive: true });
  const outdir = await mkdtemp(resolve("test-results/threads-"));
  const files = await readdir("server", { recursive: true });
  const threads = files.filter((file) => file.endsWith(".thread.ts"));
  const bundle = () =>
    build({
      entryPoints: threads.map((file) => resolve("server", file)),
      outdir,
      outbase: "server",
      outExtension: { ".js": ".mjs" },
      bundle: true,
      platform: "node",
      format: "esm",
      external: Object.keys(server.dependencies).filter((name) => !BUNDLED.includes(name)),
    });
  await bundle();
  project.onTestsRerun(bundle);
  process.env.BUILT_THREADS = outdir;
  return () => rm(outdir, { recursive: true });
}
