/** The rows of every file in test/server/access/. */
export const ACCESS_TABLE = Object.assign(
  {},
  ...Object.values(import.meta.glob("../server/access/*.ts", { eager: true, import: "default" })),
);
