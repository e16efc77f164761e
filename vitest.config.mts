import { defineConfig } from "vitest/config";

const project = (name: string, include: string, testTimeout: number) => ({
  extends: true as const,
  test: { name, include: [include], testTimeout },
});

export default defineConfig({
  test: {
    setupFiles: ["test/support/seedProperties.ts"],
    execArgv: ["--import", "./dev/typescript.mjs"],
    // Each file's server opens its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    hookTimeout: 120_000,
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
