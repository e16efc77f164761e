import { getImport } from "@shelftrail/domain/api/imports";
import { formWithFile } from "../../dev/server/apiClient";
import { DEMO_STREETS, demoDoor } from "../../dev/server/demoStreets";
import { prepareImport, reportOf } from "../../server/sheets/import/importer";
import { parseSheet } from "../../server/sheets/read/parseSheet";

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

/** Sends a sheet, with any of the call's other fields, and gives its report or refusal. */
export async function importSheet(user, { path }, content, { dryRun = false, ...fields } = {}) {
  const form = formWithFile(Buffer.from(content));
  for (const [name, value] of Object.entries(fields))
    form.append(name, typeof value === "string" ? value : JSON.stringify(value));
  return (await user.send("POST", `${path}?dryRun=${dryRun}`, form)).body;
}

/** Gives an `importSheet` for an agency that starts no thread, for tests that import many times. */
export const directImport =
  ({ services }, reader, importer) =>
  async (agency, content, { dryRun = false, answers = {}, language = "en", ...fields } = {}) => {
    const bytes = Buffer.from(content);
    const { outline, batches } = await parseSheet(reader, { ...fields, bytes, language });
    const transact = (work) => services.database.inCompany(agency.id, work);
    const actor = {
      id: agency.admin.id,
      companyId: agency.id,
      timezone: "America/Bahia",
      today: agency.today(),
    };
    const order = { ...fields, actor, language, dryRun, answers };
    const store = await prepareImport(importer, batches, {
      ...order,
      services,
      transact,
      onProgress() {},
    });
    return getImport.response.parse(reportOf(outline, dryRun, await transact(store)));
  };
