// Each has a twin in SQL: `chain_key(text)` and `code_key(text)`.

/** What every spelling of one chain has in common. Empty for no chain. */
export function chainKey(chain: string | null | undefined) {
  const words = (chain ?? "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[^\da-z\u00c0-\u1fff\u2070-\uffff]+/g, " ")
    .replace(/^ | $/g, "");
  return words.length > 200 ? [...words].slice(0, 200).join("") : words;
}

/** A code without its case, or the leading zeros that spreadsheets drop. */
export const codeKey = (code: string) => code.toLowerCase().replace(/^0+(?=\d)/, "");
