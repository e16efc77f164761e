import type { Templates } from "../../contracts/import/templateFinder";
import type { Questions } from "../../sheets/import/questions";
import type { Promoter } from "./promoterFinder";

// What is assumed of a whole route sheet, until the user says otherwise.

export const NO_TASK = { value: "none", label: { en: "No task", pt: "Nenhuma tarefa" } };

export function askDefaultTasks(questions: Questions, templates: Templates) {
  if (templates.size === 0) return [];
  const answer = questions.ask("default task", undefined, () => ({
    kind: "reading",
    text: {
      en: "Which task do new stops get where the sheet names none?",
      pt: "Que tarefa as paradas novas recebem quando a planilha não indica nenhuma?",
    },
    options: [NO_TASK, ...[...templates.values()].map(({ id, label }) => ({ value: id, label }))],
    assumed: templates.size === 1 ? [...templates.keys()][0] : NO_TASK.value,
  }));
  return answer === NO_TASK.value ? [] : [answer];
}

export const askToRemove = (questions: Questions, assumed: "remove" | "keep") =>
  questions.ask("missing visits", undefined, () => ({
    kind: "reading",
    text: {
      en: "These promoters have planned visits that are not in the sheet.",
      pt: "Estes promotores têm visitas planejadas que não constam da planilha.",
    },
    options: [
      {
        value: "remove",
        label: {
          en: "Take them off: the sheet is their whole plan",
          pt: "Retirar: a planilha é o plano completo deles",
        },
      },
      {
        value: "keep",
        label: { en: "Keep them: the sheet only adds", pt: "Manter: a planilha só acrescenta" },
      },
    ],
    assumed,
  })) === "remove";

export function askToClear(questions: Questions, absent: readonly Promoter[]) {
  const names =
    absent
      .slice(0, 5)
      .map(({ name }) => name)
      .join(", ") + (absent.length > 5 ? "…" : ".");
  const answer = questions.ask("missing promoters", undefined, () => ({
    kind: "reading",
    text: {
      en: `Promoters who have repeating days, and none in this sheet (${absent.length}): ${names}`,
      pt: `Promotores que têm roteiros fixos, e nenhum nesta planilha (${absent.length}): ${names}`,
    },
    options: [
      {
        value: "keep",
        label: { en: "Leave their days as they are", pt: "Deixar os roteiros deles como estão" },
      },
      {
        value: "remove",
        label: { en: "Stop their repeating days", pt: "Encerrar os roteiros fixos deles" },
      },
    ],
    assumed: "keep",
  }));
  return answer === "remove";
}
