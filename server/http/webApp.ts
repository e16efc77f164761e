import { extname } from "node:path";
import serveStatic from "@fastify/static";
import { notFound } from "@shelftrail/domain/api/problems";
import type { FastifyInstance } from "fastify";

const MAPBOX = "https://api.mapbox.com https://*.tiles.mapbox.com https://events.mapbox.com";

const CONTENT_POLICY = [
  "default-src 'self'",
  // WebAssembly decodes QR codes.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  `connect-src 'self' blob: data: ${MAPBOX}`,
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join("; ");

const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

/** Serves the web build under /app/. Any path that is no file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  for (const path of ["/", "/app"]) {
    app.get(path, { schema: { hide: true } }, (_, reply) => reply.redirect("/app/"));
  }
  await app.register(
    async (web) => {
      web.addHook("onSend", async ({ url }, reply) => {
        const lasting = reply.statusCode < 400 && NAMED_BY_CONTENT.test(url.split("?")[0]);
        reply.header("content-security-policy", CONTENT_POLICY);
        reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
      });
      await web.register(serveStatic, { root, preCompressed: true, cacheControl: false });
      web.setNotFoundHandler((request, reply) => {
        if (request.method !== "GET" || extname(request.url.split("?")[0])) throw notFound();
        return reply.status(200).sendFile("index.html");
      });
    },
    { prefix: "/app" },
  );
}
