import type { Translated } from "../language";

/** Without the spaces of a printed code, or the ".0" that a spreadsheet adds to a number. */
export const tidyBarcode = (text: string) =>
  text
    .trim()
    .replace(/^'|[.,]0{1,2}$/g, "")
    .replace(/[\s-]/g, "");

/** Why a tidied text is no barcode. The check digit is not tested: stores print codes of their own. */
export function barcodeFault(text: string): Translated | null {
  if (/^\d{4,14}$/.test(text)) return null;
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(text))
    return {
      en: `A spreadsheet cut this barcode to ${text}. Format its column as text and copy it again.`,
      pt: `Uma planilha cortou este código de barras para ${text}. Formate a coluna como texto e copie-o de novo.`,
    };
  return { en: "A barcode has 4 to 14 digits.", pt: "Um código de barras tem de 4 a 14 dígitos." };
}

/** Barcodes match whatever their leading zeros. */
export const barcodeKey = (ean: string) => ean.replace(/^0+/, "");
