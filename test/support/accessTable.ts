import { readdirSync } from "node:fs";
import { join } from "node:path";

const folder = join(import.meta.dirname, "../server/access");
const files = await Promise.all(readdirSync(folder).map((file) => import(join(folder, file))));

/** The rows of every file in test/server/access/. */
export const ACCESS_TABLE = Object.assign({}, ...files.map((file) => file.default));
