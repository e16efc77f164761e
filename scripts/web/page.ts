import { createHash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import app from "../../app.json";

export const HOME = `${app.expo.experiments.baseUrl}/`;

export async function addToHead(folder: string, tags: string) {
  const page = join(folder, "index.html");
  await writeFile(page, (await readFile(page, "utf8")).replace("</head>", `${tags}</head>`));
}

/** Names a file by its content, so that a browser never asks for it twice. Gives its address. */
export async function addFile(folder: string, name: string, content: Buffer) {
  const named = name.replace(".", `-${createHash("md5").update(content).digest("hex")}.`);
  await writeFile(join(folder, named), content);
  return HOME + named;
}
