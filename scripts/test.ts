// `npm test`. Its parts run side by side where there are the cores for it.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism, constants, getPriority, setPriority } from "node:os";

const BUILD = "npm run test:build";
const failed: string[] = [];

async function execute(command: string) {
  const [program, ...args] = command.split(" ");
  // Through pipes, so that each reporter prints plain lines and none redraws the terminal.
  const child = spawn(program, args, { shell: process.platform === "win32" });
  // The build has no time limits, and would starve the server's threads, which are low in priority.
  if (command === BUILD)
    setPriority(child.pid!, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  const [code] = await once(child, "close");
  if (code !== 0) failed.push(command);
  return code === 0;
}

let previous = Promise.resolve(true);
const run = (command: string) =>
  availableParallelism() >= 4
    ? execute(command)
    : (previous = previous.then(() => execute(command)));

const build = run(BUILD);

/** One after the other, since together they could use up PostgreSQL's connections. */
async function testWithDatabase() {
  await run("npm run test:node");
  if (await build) await run("vitest run --project browser");
}

/** One process for each platform. Two on the same platform would both compile every file. */
async function testScreens() {
  await build;
  await Promise.all(["iOS", "Android"].map((name) => run(`jest -i --selectProjects ${name}`)));
}

await Promise.all([testWithDatabase(), testScreens()]);
console.log(failed.length > 0 ? `\nFailed: ${failed.join("; ")}` : "\nAll tests passed.");
process.exitCode = failed.length > 0 ? 1 : 0;
