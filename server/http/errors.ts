import {
  notFound,
  serverFault,
  tooLarge,
  unavailable,
  unreadableRequest,
  wrongContentType,
} from "@shelftrail/domain/api/problems";
import { pickLanguage } from "@shelftrail/domain/language";
import { LIMITS } from "@shelftrail/domain/limits";
import { Problem } from "@shelftrail/domain/problem";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** A lost connection, a database that is restarting or out of resources, storage that is full or fails. */
const PASSING_FAULT = /^(08|53|57P|ECONN|EPIPE|ENOENT|ENOSPC|EROFS|EDQUOT|ESTORAGE)/;

function toProblem(error: Error, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500, code = "" } = error as Partial<FastifyError>;
  if (statusCode === 413)
    return tooLarge({ limitMb: request.isMultipart() ? LIMITS.fileMb : LIMITS.jsonMb });
  if (statusCode === 415 || statusCode === 406) return wrongContentType();
  if (statusCode === 404 || statusCode === 403) return notFound();
  if (statusCode < 500) return unreadableRequest();
  return PASSING_FAULT.test(code) ? unavailable() : serverFault();
}

/** What the caller is told of an error. A fault of ours is logged. */
export function reportedProblem(error: Error, request: FastifyRequest) {
  const problem = toProblem(error, request);
  // The route's pattern and not its URL, which may hold a code or a badge token.
  if (problem.status >= 500 && !request.socket.destroyed) {
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      "A request failed",
    );
  }
  return problem;
}

export function replyWithProblem(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const problem = reportedProblem(error, request);
  return reply
    .status(problem.status)
    .removeHeader("content-disposition")
    .header("cache-control", "no-store")
    .type("application/json; charset=utf-8")
    .send(JSON.stringify(problem.toBody(pickLanguage(request.headers["accept-language"]))));
}
