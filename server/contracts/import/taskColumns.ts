import { MINUTES } from "../../sheets/read/cells";
import { mostly, titleKey, type Clues } from "../../sheets/read/columns";
import { looksLikeDate } from "../../sheets/read/dates";
import type { SheetRow } from "../../sheets/read/sheetRow";

/** The columns that route sheets and contract sheets share. */
export const TASK_CLUES: Clues<"template" | "brand" | "minutes" | "startsOn" | "endsOn"> = {
  template: {
    titles: `task, tasks, template, templates, task template, tarefa, tarefas, modelo de tarefa, modelo, tarea, tareas,
      plantilla, checklist, formulário, formulario, pesquisa`,
  },
  brand: { titles: "brand, brands, marca, marcas, indústria, fabricante, fornecedor" },
  minutes: {
    titles: `minutes, minutos, min, planned minutes, planned min, minutes per visit, minutos por visita, duration, duração,
      duración, tempo de visita, tempo em loja, tempo por visita, tiempo de visita, tiempo en tienda, time in store,
      permanência, tempo de permanência, horas por visita, hours per visit`,
    maybe: "tempo, tiempo, horas, hours, carga horária",
    starts: "minutos, minutes, duração, duración, duration, tempo, tiempo",
    fits: mostly((text) => /^[\d.,]+$/.test(text) || MINUTES.parse(text)),
  },
  startsOn: {
    titles: `first day, starts on, start date, primeiro dia, data de início, data inicial, início da vigência, a partir de,
      fecha de inicio`,
    maybe: "start, starts, from, início, desde, vigência",
    fits: mostly(looksLikeDate),
  },
  endsOn: {
    titles: `last day, ends on, end date, último dia, data de fim, data final, data de término, fim da vigência, fecha de fin`,
    maybe: "end, ends, until, to, fim, término, até, fin, hasta",
    fits: mostly(looksLikeDate),
  },
};

/** A bare number counts hours if the column's title says so. */
export function readMinutes(row: SheetRow<"minutes">) {
  const title = row.title("minutes");
  const inHours = /\((h|hs|horas|hours)\)/i.test(title) || /hora|hour/.test(titleKey(title));
  return row.parsed("minutes", {
    ...MINUTES,
    parse: (text) => MINUTES.parse(inHours && /^[\d.,]+$/.test(text) ? `${text}h` : text),
  });
}
