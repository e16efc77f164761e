const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const APP_LAYERS = ["navigation", "screens", "components", "hooks", "store", "services"];
const APP_BASE = ["constants", "types", "utils", "locales"];
const SERVER_LAYERS = [
  "clients",
  "statements",
  "review",
  "reuse",
  "reports",
  "findings",
  "planning",
  "contracts",
  "team",
  "visits",
  "routes",
  "documents",
  "templates",
  "products",
  "brands",
  "stores",
  "accounts",
  "badges",
  "solver",
  "roads",
  "audit",
  "sheets",
  "addresses",
  "media",
  "notices",
  "jobs",
  "http",
  "db",
].map((name) => `server/${name}`);

/** Each folder of the list may import only from those after it. */
const downwardsOnly = (layers) =>
  layers.slice(1).map((target, i) => ({ target, from: layers.slice(0, i + 1) }));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "test-results/", "dev/.data/"] },
  expo,
  {
    settings: { "import/ignore": ["node_modules"], "import/resolver": { typescript: true } },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...downwardsOnly(APP_LAYERS),
            ...downwardsOnly(SERVER_LAYERS),
            { target: [...APP_BASE, "domain", "server"], from: APP_LAYERS },
            { target: [...APP_LAYERS, ...APP_BASE, "domain"], from: "server" },
            {
              target: [...APP_LAYERS, ...APP_BASE, "domain", "server", "App.tsx", "index.ts"],
              from: ["dev", "test", "bench"],
            },
          ],
        },
      ],
    },
  },
  { files: ["**/*.ts", "**/*.tsx"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["**/*.test.*"], rules: { "import/no-restricted-paths": "off" } },
]);
