import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { successStatus } from "@shelftrail/domain/api/endpoint";
import { notFound, tooLarge } from "@shelftrail/domain/api/problems";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import { pickLanguage } from "@shelftrail/domain/language";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { Problem } from "@shelftrail/domain/problem";
import { checkAccess } from "@shelftrail/domain/rules/access";
import { parseInput } from "@shelftrail/domain/validation";
import express, { json } from "express";
import multer from "multer";
import { listen } from "../../dev/server/listen";
import { movableClock } from "../../dev/server/movableClock";
import { accountRoutes, holderOf, sessionOf } from "./accounts";
import { fieldRoutes } from "./field";
import { officeRoutes } from "./office";
import { emptyRows } from "./rows";

const languageOf = (request) => pickLanguage(request.get("accept-language"));

/**
 * The API in memory, for tests that need no database. It judges requests and replies by the
 * domain's schemas and rules, and leaves out the office's finer checks, filters and paging.
 */
export async function startStandIn({ clock = movableClock() } = {}) {
  const rows = emptyRows(clock);
  /** Set at any time. A lost reply is one whose request did take effect. */
  const switches = { slowMs: 0, loseReplies: false, failWith: 0 };
  const requests = [];

  const app = express().use(json({ limit: LIMITS.jsonMb * MEGABYTE }));
  app.get("/health", (_request, response) => response.sendStatus(204));

  function mount([endpoint, respond]) {
    // It fills in the lists and nullable fields of what the stand-in does not keep.
    const withBlanks = endpoint.response && tolerant(endpoint.response);
    async function serve(request, response) {
      requests.push({ endpoint, body: request.body });
      if (switches.failWith) return response.sendStatus(switches.failWith);

      const token = request.get("authorization")?.replace("Bearer ", "");
      const user = endpoint.access === "public" ? null : holderOf(rows, "access", token);
      if (user) checkAccess({ deactivatedAt: null, ...user }, endpoint, clock.now());
      const read = (schema, value = {}) => schema && parseInput(schema, { ...value });
      const result = await respond({
        user,
        language: languageOf(request),
        params: read(endpoint.params, request.params),
        query: read(endpoint.query, request.query),
        body: read(endpoint.body ?? endpoint.upload, request.body),
        file: request.file,
      });
      const reply = endpoint.download ? result : endpoint.response?.parse(withBlanks.parse(result));

      if (switches.slowMs) await sleep(switches.slowMs);
      if (switches.loseReplies) return request.socket.destroy();
      response.status(successStatus(endpoint)).send(reply);
    }
    app[endpoint.method.toLowerCase()](endpoint.path, multer().single("file"), serve);
  }
  [...accountRoutes(rows, clock), ...officeRoutes(rows), ...fieldRoutes(rows, clock)].forEach(
    mount,
  );

  app.use((_request, _response, next) => next(notFound()));
  app.use((error, request, response, _next) => {
    const problem =
      error.type === "entity.too.large" ? tooLarge({ limitMb: LIMITS.jsonMb }) : error;
    if (!(problem instanceof Problem)) return response.status(500).json({ message: error.message });
    response.status(problem.status).json(problem.toBody(languageOf(request)));
  });

  const server = createServer(app);
  return {
    url: `http://127.0.0.1:${await listen(server)}`,
    clock,
    rows,
    switches,
    /** The bodies that an endpoint has been sent. */
    sentTo: (endpoint) =>
      requests.filter((each) => each.endpoint === endpoint).map(({ body }) => body),
    sessionOf: (user) => sessionOf(rows, user),
    /** The code that the last mail to this user would have held. */
    codeFor: (user) =>
      rows.secrets.where(({ kind, userId }) => kind === "code" && userId === user.id).at(-1).id,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
