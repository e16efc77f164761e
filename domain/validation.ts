import { z } from "zod";
import type { Language, Translated } from "./language";
import { Problem } from "./problem";

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Gives a `refine` its own words: `.refine(test, explain({ en, pt }))`. */
export const explain = (text: Translated) => ({ params: { text } });

const REQUIRED = { en: "Fill this in.", pt: "Preencha este campo." };
const NOT_VALID = { en: "This value is not valid.", pt: "Este valor não é válido." };

const FORMATS: Record<string, Translated> = {
  email: { en: "Enter a valid e-mail address.", pt: "Digite um e-mail válido." },
  date: { en: "Enter a date as YYYY-MM-DD.", pt: "Digite uma data como AAAA-MM-DD." },
  time: { en: "Enter a time as HH:MM.", pt: "Digite um horário como HH:MM." },
  datetime: { en: "Give an ISO 8601 date and time.", pt: "Informe data e hora em ISO 8601." },
};

function tooSmall(origin: string, least: number): Translated {
  if (origin === "string") {
    if (least === 1) return REQUIRED;
    return { en: `Use at least ${least} characters.`, pt: `Use pelo menos ${least} caracteres.` };
  }
  if (origin === "array")
    return { en: `Add at least ${least}.`, pt: `Adicione pelo menos ${least}.` };
  return { en: `The lowest value is ${least}.`, pt: `O valor mínimo é ${least}.` };
}

function tooBig(origin: string, most: number): Translated {
  if (origin === "string") {
    return { en: `The limit is ${most} characters.`, pt: `O limite é de ${most} caracteres.` };
  }
  if (origin === "array") return { en: `The limit is ${most}.`, pt: `O limite é de ${most}.` };
  return { en: `The highest value is ${most}.`, pt: `O valor máximo é ${most}.` };
}

/** What is wrong with one field, in plain words, for a form and for the API. */
export function describeIssue(issue: Issue): Translated {
  switch (issue.code) {
    case "too_small":
      return tooSmall(issue.origin, Number(issue.minimum));
    case "too_big":
      return tooBig(issue.origin, Number(issue.maximum));
    case "invalid_format":
      return issue.input === "" ? REQUIRED : (FORMATS[issue.format] ?? NOT_VALID);
    case "invalid_type":
      return issue.input === undefined || issue.input === null ? REQUIRED : NOT_VALID;
    case "custom":
      return (issue.params?.text as Translated | undefined) ?? NOT_VALID;
    default:
      return NOT_VALID;
  }
}

const FIELDS_NAMED = 5;

export function invalidInput(issues: readonly z.core.$ZodIssue[]): Problem {
  const named = issues.slice(0, FIELDS_NAMED);
  const fields = named.map((issue) => issue.path.join("."));
  const say = (language: Language) =>
    named
      .map((issue, i) => (fields[i] ? `${fields[i]}: ` : "") + describeIssue(issue)[language])
      .join(" ");
  return new Problem("invalid_input", 400, { en: say("en"), pt: say("pt") }, { fields });
}

/** The value as the schema reads it. Throws a `Problem` that names the wrong fields. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const result = schema.safeParse(value, { reportInput: true });
  if (!result.success) throw invalidInput(result.error.issues);
  return result.data;
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** The schema as generated code, made on first use. For the server: a page may not generate code. */
export function compiled<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}
