import { z } from "zod";
import type { Language, Translated } from "./language";

/** The body of every error reply. `message` is for people, in the language that they asked for. */
export const problemBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ProblemBody = z.infer<typeof problemBody>;

type Details = Record<string, unknown>;

/** A refusal that a person can read. Rules raise it on the phone and on the server alike. */
export class Problem extends Error {
  constructor(
    readonly code: string,
    readonly status: number,
    readonly text: Translated,
    readonly details?: Details,
  ) {
    super(text.en);
  }

  toBody(language: Language): ProblemBody {
    return { code: this.code, message: this.text[language], details: this.details };
  }
}

/**
 * Declares one kind of refusal. Call the result to make the error; its argument, if the text
 * takes one, is also sent as the reply's `details`.
 */
export function defineProblem<D extends Details | void = void>(
  code: string,
  status: number,
  text: Translated | ((details: D) => Translated),
) {
  const raise = (details: D) =>
    new Problem(
      code,
      status,
      typeof text === "function" ? text(details) : text,
      details ?? undefined,
    );
  return Object.assign(raise, { code });
}
