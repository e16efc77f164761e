import { successStatus, type Endpoint } from "@shelftrail/domain/api/endpoint";
import { problemBody } from "@shelftrail/domain/problem";
import { compiled } from "@shelftrail/domain/validation";
import type { FastifyInstance, FastifySchema } from "fastify";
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
      // Parsing a reply drops every field that its schema does not name.
      serializerCompiler: () => (data) =>
        data instanceof ReadyJson
          ? data.text
          : JSON.stringify(endpoint.response && compiled(endpoint.response).parse(data)),
      // No body is read from someone who holds no token.
      async onRequest(request) {
        if (endpoint.access !== "public") readClaims(request, endpoint, tokens);
      },
      async handler(request, reply) {
        reply.status(successStatus(endpoint)).header("cache-control", "no-store");
        if (endpoint.download) reply.type(endpoint.download);
        return reply.send(await respond({ services, tokens, request, reply }));
      },
    });
  }
}
