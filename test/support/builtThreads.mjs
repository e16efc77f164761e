// Loaded with `node --import`. Has a worker thread of the server start from what buildThreads.ts made.
import { register } from "node:module";
import { pathToFileURL } from "node:url";
import { parentPort } from "node:worker_threads";

export function resolve(specifier, context, next) {
  const name = /\/server\/(\w+\/\w+\.thread)\.ts$/.exec(specifier)?.[1];
  const built = name && pathToFileURL(`${process.env.BUILT_THREADS}/${name}.mjs`).href;
  return next(built ?? specifier, context);
}

// Node loads this file once more for its hook.
if (parentPort && !import.meta.url.endsWith("?hook")) register(`${import.meta.url}?hook`);
