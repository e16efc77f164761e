import { serverFault, unavailable } from "@shelftrail/domain/api/problems";
import { Problem } from "@shelftrail/domain/problem";
import { currentLanguage, i18n } from "../../locales";
import { NoAnswer, Refusal } from "./errors";

/** Any error as a sentence that the user can read. */
export function errorMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof Problem) return error.text[currentLanguage()];
  if (!(error instanceof NoAnswer)) return i18n.t("failure.unexpected");
  if (error.reason === "server")
    return error.explanation ?? errorMessage(error.status === 500 ? serverFault() : unavailable());
  return i18n.t(error.reason === "timeout" ? "failure.timeout" : "failure.network");
}
