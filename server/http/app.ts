import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import { notFound } from "@shelftrail/domain/api/problems";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import helmet from "helmet";
import manifest from "../package.json" with { type: "json" };
import type { Services } from "../services";
import { replyWithProblem } from "./errors";
import type { Handler } from "./handler";
import { mountHandlers } from "./mount";
import { serveWebApp } from "./webApp";

export interface AppOptions {
  /** The folder of the web build. Without it the server answers the API alone. */
  webDir?: string;
  /** Lets an entry point add plugins and routes of its own. */
  extend?: (app: FastifyInstance) => Promise<void>;
}

export async function buildApp(
  services: Services,
  handlers: readonly Handler[],
  { webDir, extend }: AppOptions,
) {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // URLs hold sign-in codes and badge tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.TRUST_PROXY,
    bodyLimit: LIMITS.jsonMb * MEGABYTE,
    requestTimeout: 15 * 60_000,
    frameworkErrors: replyWithProblem,
  });
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(() => Promise.reject(notFound()));

  // Clients that label every request as JSON also do so on calls that take no body.
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body === "" ? done(null) : parseJson(request, body, done)),
  );

  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
    },
    crossOriginResourcePolicy: { policy: "same-site" },
    // Mapbox checks a restricted token against the page's origin.
    referrerPolicy: { policy: "strict-origin" },
    strictTransportSecurity: services.settings.PUBLIC_URL.startsWith("https:") && {
      includeSubDomains: false,
    },
  });
  app.addHook("onRequest", (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await extend?.(app);
  await app.register(compress, {
    encodings: ["gzip"],
    customTypes: /json|csv/,
    globalDecompression: false,
    // The threads that would compress small replies are needed for pictures and passwords.
    syncThreshold: 65_536,
    zlibOptions: { level: 3 },
  });
  await app.register(cookie);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.fileMb * MEGABYTE, files: 1, fields: 10, fieldSize: 100_000 },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: "Shelftrail", version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  mountHandlers(app, services, handlers);
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
  if (webDir) await serveWebApp(app, webDir);
  return app;
}
