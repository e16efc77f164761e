import { oneOf, quote, type CellParser, type SheetRow } from "./sheetRow";

export const YES_OR_NO = oneOf(
  [
    [
      true,
      "yes, y, sim, sí, s, true, verdadeiro, verdadero, 1, x, active, ativa, ativo, activa, activo",
    ],
    [false, "no, n, não, false, falso, 0, inactive, inativa, inativo, inactiva, inactivo"],
  ],
  { en: "Write yes or no.", pt: "Escreva sim ou não." },
);

/** "1.500" is refused: it is one and a half to some readers, and fifteen hundred to others. */
export const wholeNumber = (text: string, units = "") =>
  Number(new RegExp(`^(\\d{1,9})(?:[.,]00?)? ?(?:${units})?\\.?$`, "i").exec(text)?.[1]) ||
  undefined;

export const MINUTES: CellParser<number> = {
  parse(text) {
    const [, hours, minutes = "0"] =
      /^(\d\d?)(?::| ?h ?)([0-5]\d)(?::00| ?m(?:in)?)?$/i.exec(text) ??
      /^(\d\d?(?:[.,]\d\d?)?) ?(?:h|hs|hrs?|horas?|hours?)$/i.exec(text) ??
      [];
    if (!hours) return wholeNumber(text, "'|m|mins?|minutos?|minutes?");
    return Math.round(Number(hours.replace(",", ".")) * 60) + Number(minutes) || undefined;
  },
  fix: {
    en: "Write minutes, such as 45, or hours, such as 1h30.",
    pt: "Escreva minutos, como 45, ou horas, como 1h30.",
  },
};

/** How a spreadsheet shows a long number, having lost its last digits. */
export const isCutShort = (text: string) => /^\d([.,]\d+)?E\+\d+$/i.test(text);

/** A code or a phone number, which a spreadsheet may have taken for a quantity. Blank if it was cut short. */
export function digitsIn<Field extends string>(row: SheetRow<Field>, field: Field) {
  const text = row.text(field);
  if (!isCutShort(text)) return text.replace(/^(\d+)[.,]0$/, "$1");
  row.notes.push({
    kind: "cut_short",
    en: `The spreadsheet cut the number ${quote(text)} short, so it is not used. Format its column as text, and fill it in again.`,
    pt: `A planilha encurtou o número ${quote(text)}, que por isso não é usado. Formate a coluna como texto e preencha-a de novo.`,
  });
  return "";
}
