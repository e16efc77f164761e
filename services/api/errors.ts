import type { ProblemBody } from "@shelftrail/domain/problem";

/** Our server understood the request and said no. `message` is for people, in their language. */
export class Refusal extends Error {
  readonly code: string;
  readonly details: ProblemBody["details"];

  constructor(
    readonly status: number,
    readonly problem: ProblemBody,
  ) {
    super(problem.message);
    this.code = problem.code;
    this.details = problem.details;
  }
}

/**
 * Nothing that we can rely on came back, so the request may or may not have taken effect.
 * `server` is any 5xx; `foreign` is a reply that is not ours, such as a Wi-Fi login page.
 */
export class NoAnswer extends Error {
  constructor(
    readonly reason: "network" | "timeout" | "cancelled" | "server" | "foreign",
    readonly status?: number,
    /** What our own server said of its failure, for people. */
    readonly explanation?: string,
  ) {
    super(`No answer: ${reason}`);
  }
}

/** Whether `error` is a refusal, and if `kind` (a `defineProblem`) is given, that one. */
export const isRefusal = (error: unknown, kind?: { code: string }): error is Refusal =>
  error instanceof Refusal && (!kind || error.code === kind.code);
