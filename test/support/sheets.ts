import { DEMO_STREETS, demoDoor } from "../../dev/server/demoStreets";

const CHAINS = ["Bom Preço", "Empório Serra Azul", "Farmácia Vida Plena", "Atacado Três Irmãos"];

/** A Brazilian agency's list of stores on the demo streets, with no coordinates. */
export function storeSheetText(count) {
  const rows = Array.from({ length: count }, (_, i) => {
    const street = DEMO_STREETS[i % DEMO_STREETS.length];
    const { number, district } = demoDoor(street, 1 + ((i * 137 + 300) % street.lastNumber));
    const chain = CHAINS[i % CHAINS.length];
    return [
      `SP-${1000 + i}`,
      `${chain} ${district}`,
      chain,
      `${street.name}, ${number}`,
      "São Paulo",
      "SP",
    ];
  });
  return [["Cód. PDV", "Nome fantasia", "Conta", "Endereço", "Cidade", "UF"], ...rows]
    .map((cells) => `${cells.join(";")}\r\n`)
    .join("");
}

/** Presses a button that opens the browser's file chooser, and chooses a file with this text. */
export async function chooseSheet(page, button, name, text) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  await (await chooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
}
