import { randomUUID } from "node:crypto";
import { text } from "node:stream/consumers";
import { defineEndpoint } from "@shelftrail/domain/api/endpoint";
import { unavailable } from "@shelftrail/domain/api/problems";
import { handlePublic } from "../http/handler";
import { keepBytes, type Storage } from "../media/storage/storage";
import type { Services } from "../services";

const checkHealth = defineEndpoint({
  method: "GET",
  path: "/health",
  summary: "204 while the server can reach its database",
  access: "public",
});

const checkReadiness = defineEndpoint({
  method: "GET",
  path: "/ready",
  summary: "204 while the server can also store a file and read it back",
  access: "public",
});

/** Anyone may ask, so an answer serves everyone who asks this soon after. */
const PROBE_HOLDS_MS = 5000;
const probes = new WeakMap<Storage, { at: number; works: Promise<boolean> }>();

async function probe(storage: Storage) {
  const key = `incoming/${randomUUID()}`;
  await keepBytes(storage, key, Buffer.from(key));
  const file = await storage.open(key);
  const read = file && (await text(file.content));
  await storage.remove(key);
  if (read !== key) throw new Error("A stored file did not come back");
  return true;
}

export function storageWorks({ storage, clock, log }: Services) {
  const at = clock.now().getTime();
  const last = probes.get(storage);
  if (last && Math.abs(at - last.at) < PROBE_HOLDS_MS) return last.works;
  const works = probe(storage).catch((err: Error) => {
    log.warn({ err }, "The media storage is unusable");
    return false;
  });
  probes.set(storage, { at, works });
  return works;
}

const reachDatabase = ({ database }: Services) =>
  database.inCompany(randomUUID(), async () => {}).catch(() => Promise.reject(unavailable()));

export const healthHandlers = [
  handlePublic(checkHealth, ({ services }) => reachDatabase(services)),
  handlePublic(checkReadiness, async ({ services }) => {
    await reachDatabase(services);
    if (!(await storageWorks(services))) throw unavailable();
  }),
];
