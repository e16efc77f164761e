import { hash } from "node:crypto";
import { Readable } from "node:stream";
import { successStatus, type Endpoint } from "@shelftrail/domain/api/endpoint";
import { problemBody } from "@shelftrail/domain/problem";
import { compiled } from "@shelftrail/domain/validation";
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from "fastify";
import { z } from "zod";
import type { Services } from "../services";
import { readClaims } from "./actor";
import { ReadyJson, type Handler } from "./handler";
import { createTokens } from "./tokens";

const file = z.string().meta({ format: "binary" });

function describe(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, upload, download, response } = endpoint;
  const success = download
    ? { description: "The file", content: { [download]: { schema: file } } }
    : response;
  return {
    summary,
    description: `Access: ${access}`,
    tags: [endpoint.path.split("/")[1]],
    security: access === "public" ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ["multipart/form-data"], body: upload.and(z.object({ file })) }),
    response: { [successStatus(endpoint)]: success ?? z.null(), default: problemBody },
  };
}

/** Parsing a reply drops every field that its schema does not name. */
const serialize = ({ response }: Endpoint, data: unknown) =>
  data instanceof ReadyJson
    ? data.text
    : JSON.stringify(response && compiled(response).parse(data));

/** A caller who holds this very reply gets a bare 304, since phones poll on prepaid data. */
function sendIfChanged(request: FastifyRequest, reply: FastifyReply, text: string) {
  const etag = `W/"${hash("sha1", text, "base64url")}"`;
  if (request.headers["if-none-match"] !== etag)
    return reply.header("etag", etag).send(new ReadyJson(text));
  for (const name of reply.raw.getHeaderNames()) reply.raw.removeHeader(name);
  return reply.status(304).header("etag", etag).send();
}

export function mountHandlers(
  app: FastifyInstance,
  services: Services,
  handlers: readonly Handler[],
) {
  const tokens = createTokens(services);
  for (const { endpoint, respond } of handlers) {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: describe(endpoint),
      // Handlers validate, since a refused caller comes before a refused input.
      validatorCompiler: () => () => true,
      serializerCompiler: () => (data) => serialize(endpoint, data),
      // Sign-in's replies hold tokens, which their packed size could give away.
      ...(endpoint.access === "public" && endpoint.method === "POST" && { compress: false }),
      // No body is read from someone who holds no token.
      async onRequest(request) {
        if (endpoint.access !== "public") readClaims(request, endpoint, tokens);
      },
      async handler(request, reply) {
        reply.status(successStatus(endpoint)).header("cache-control", "no-store");
        if (endpoint.download) reply.type(endpoint.download);
        const result = await respond({ services, tokens, request, reply });
        if (endpoint.polled) return sendIfChanged(request, reply, serialize(endpoint, result));
        if (request.method !== "HEAD" || !(result instanceof Readable)) return reply.send(result);
        // Otherwise the whole file would be made, and thrown away.
        result.destroy();
        return reply.send(Readable.from([]));
      },
    });
  }
}
