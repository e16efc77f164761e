import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { MOST_COLUMNS, type ImportKind, type SheetOutline } from "./imports";

export const notASheet = defineProblem("not_a_sheet", 415, {
  en: "This is not a CSV or XLSX file. In your spreadsheet program, save it as one of those, with no password.",
  pt: "Este arquivo não é CSV nem XLSX. No seu programa de planilhas, salve-o em um desses formatos, sem senha.",
});

export const sheetHasNoRows = defineProblem("sheet_has_no_rows", 422, {
  en: "This sheet has no rows under its column titles.",
  pt: "Esta planilha não tem linhas abaixo dos títulos das colunas.",
});

export const tooManyRows = defineProblem("too_many_rows", 413, {
  en: `The limit is ${LIMITS.importRows.toLocaleString("en-US")} rows. Split the sheet and import each part.`,
  pt: `O limite é de ${LIMITS.importRows.toLocaleString("pt-BR")} linhas. Divida a planilha e importe cada parte.`,
});

export const sheetTooLarge = defineProblem("sheet_too_large", 413, {
  en: `The limit is ${LIMITS.importUnpackedMb} MB unpacked and ${MOST_COLUMNS} columns. Copy just the list into a new file.`,
  pt: `O limite é de ${LIMITS.importUnpackedMb} MB descompactados e ${MOST_COLUMNS} colunas. Copie só a lista para um arquivo novo.`,
});

export const cellTooLong = defineProblem(
  "sheet_too_large",
  413,
  ({ start }: { start: string }) => ({
    en: `The cell that starts with "${start}" holds over 32,767 characters. Shorten it.`,
    pt: `A célula que começa com "${start}" tem mais de 32.767 caracteres. Encurte-a.`,
  }),
);

export const quotesBroken = defineProblem("quotes_broken", 422, ({ row }: { row: number }) => ({
  en: `Row ${row} opens a quote (") that does not close at the end of its cell. Remove or close it.`,
  pt: `A linha ${row} abre aspas (") que não fecham no fim da célula. Remova-as ou feche-as.`,
}));

export const notInSheet = defineProblem("not_in_sheet", 422, ({ name }: { name: string }) => ({
  en: `This file has no column or sheet "${name}".`,
  pt: `Este arquivo não tem a coluna ou aba "${name}".`,
}));

export const weekdayTwice = defineProblem("weekday_twice", 422, ({ title }: { title: string }) => ({
  en: `Two columns are for "${title}". If they are for different weeks, title them as W1 Mon and W2 Mon.`,
  pt: `Há duas colunas para "${title}". Se forem de semanas diferentes, use títulos como S1 Seg e S2 Seg.`,
}));

const NEEDED_COLUMNS = {
  contracts: {
    en: "Choose the columns with each store's code or name, and its number of visits.",
    pt: "Escolha as colunas com o código ou nome de cada loja e o número de visitas.",
  },
  products: {
    en: "Choose the column with each product's name.",
    pt: "Escolha a coluna com o nome de cada produto.",
  },
  schedules: {
    en: "Choose the columns with the promoter, the store's code or name, and the weekday or date.",
    pt: "Escolha as colunas com o promotor, o código ou nome da loja e o dia da semana ou a data.",
  },
  stores: {
    en: "Choose the column with each store's name or code, and those with its address, town or coordinates.",
    pt: "Escolha a coluna com o nome ou código de cada loja e as colunas com endereço, cidade ou coordenadas.",
  },
  team: {
    en: "Choose the columns with each person's name, and their e-mail or phone.",
    pt: "Escolha as colunas com o nome e o e-mail ou telefone de cada pessoa.",
  },
};

/** Its details hold the outline, from which the columns can be chosen. */
export const columnsMissing = defineProblem(
  "columns_missing",
  422,
  ({ kind }: SheetOutline & { kind: ImportKind }) => NEEDED_COLUMNS[kind],
);

export const importInterrupted = defineProblem("import_interrupted", 503, {
  en: "The import was interrupted, and nothing was changed. Try again.",
  pt: "A importação foi interrompida e nada foi alterado. Tente de novo.",
});
