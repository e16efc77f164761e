import { randomUUID } from "node:crypto";
import { defineEndpoint } from "@shelftrail/domain/api/endpoint";
import { unavailable } from "@shelftrail/domain/api/problems";
import { handlePublic } from "./handler";

const checkHealth = defineEndpoint({
  method: "GET",
  path: "/health",
  summary: "204 while the server can reach its database",
  access: "public",
});

export const health = handlePublic(checkHealth, async ({ services }) => {
  await services.database
    .inCompany(randomUUID(), async () => {})
    .catch(() => Promise.reject(unavailable()));
});
