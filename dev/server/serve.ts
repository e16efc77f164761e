import cors from "@fastify/cors";
import { createLog, realServices } from "../../server/realServices";
import { startServer, stopOnSignal } from "../../server/server";
import { readSettings } from "../../server/settings";
import { fakePlanner } from "./fakePlanner";

// The API as `npm run dev` runs it. Expo serves the web app, from another port.
const webUrl = String(process.env.WEB_URL);

const services = await realServices(readSettings(process.env), createLog("warn"));
if (process.argv.includes("--fake-planner")) services.planner = fakePlanner;

const server = await startServer(services, {
  async extend(app) {
    await app.register(cors, {
      origin: webUrl,
      credentials: true,
      methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: ["content-disposition", "etag"],
    });
    for (const path of ["/", "/app/*"]) {
      app.get(path, { schema: { hide: true } }, (request, reply) =>
        reply.redirect(webUrl + request.url),
      );
    }
  },
});
stopOnSignal(server);
