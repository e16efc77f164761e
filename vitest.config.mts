import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

const project = (name: string, include: string, testTimeout: number) => ({
  test: {
    name,
    include: [include],
    testTimeout,
    hookTimeout: 120_000,
    setupFiles: ["test/support/seedProperties.ts"],
    execArgv: ["--import", "./test/support/builtThreads.mjs"],
    // Loading the server takes longer than most files' tests, so a process keeps it for its next file.
    isolate: false,
  },
});

export default defineConfig({
  test: {
    globalSetup: "test/support/buildThreads.ts",
    // Each file's server opens its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      project(
        "node",
        "{domain,server,dev/server,test/server,test/outbox,test/simulation}/**/*.test.ts",
        120_000,
      ),
      project("browser", "test/browser/**/*.test.ts", 180_000),
      project("dev", "test/dev/**/*.test.ts", 600_000),
      project("screenshots", "test/screenshots/**/*.tour.ts", 600_000),
    ],
  },
});
