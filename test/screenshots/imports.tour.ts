import { afterAll, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { reportOf } from "../../server/sheets/import/importer";
import { startSite } from "../support/browser";
import { inTurn, photograph } from "../support/photograph";
import { chooseSheet, storeSheetText } from "../support/sheets";

const site = await startSite();
afterAll(site.stop);
await loadDemoStreets(site.server.services.database);
const agency = await site.server.agency();
const user = agency.admin;

const TO_CONFIRM =
  "SP-2001;Supermercado e Padaria Nossa Senhora Aparecida do Alto da Mooca;;Rua da Mooca;São Paulo;SP\n";
const STORES = `${storeSheetText(40)}${TO_CONFIRM}`;
const FAULTY = `${STORES}SP-1003;Mercadinho da Vila;;Rua Augusta, 900;São Paulo;SP\nSP-2002;Empório do Vale;;Estrada Velha, km 12;;\n`;
const WITH_NOTES = `Nome;Endereço;Cidade;Horário;Latitude;Longitude
Mercadinho da Vila;Rua Augusta, 900;São Paulo;Seg a sex, das 8h às 18h, menos feriados;;
Empório do Vale;Avenida Paulista, 300;São Paulo;;-23,56;-46,65
Padaria Central;Rua da Mooca;São Paulo;;0;0
Loja Perdida;;;;;`;
const TEAM = `Nome;E-mail;Cargo;Supervisor;Celular
Maria Aparecida dos Santos Albuquerque;maria.aparecida.albuquerque@agency.test;Promotora;Rui Tavares;
Rui Tavares;rui@agency.test;Supervisor;;
Caio Nunes;caio@agency.test;Promotor;Rui Tavares;`;

const press = (page, name) => page.getByRole("button", { name }).click();
const IMPORT = /^Import(ar)? \d/;

const afterChoosing = (name, text, then, path = "import/stores") =>
  test(name, () =>
    photograph(site, name, {
      user,
      path,
      states: ["full"],
      async act(page) {
        await site.server.sql("delete from stores");
        await chooseSheet(page, /^(File|Arquivo)$/, "Base de março (revisada).csv", text);
        await then(page);
      },
    }),
  );

const ready = (page) => page.getByRole("button", { name: IMPORT }).waitFor();

test("import-source", () =>
  photograph(site, "import-source", { user, path: "import/stores", states: ["full", "offline"] }));

afterChoosing("import-refused", "Nome;Endereço\n", (page) => page.getByRole("alert").waitFor());
afterChoosing("import-unknown", "Wer;Wo\nKiosk am Eck;Santos\n", (page) =>
  page.getByText(/Wer, Wo/).waitFor(),
);
afterChoosing("import-preview", STORES, ready);
afterChoosing("import-problems", FAULTY, ready);
afterChoosing("import-notes", WITH_NOTES, (page) =>
  page.getByRole("radio", { name: /Notes|Avisos/ }).click(),
);
afterChoosing(
  "import-leaving",
  STORES,
  inTurn(ready, (page) => press(page, /^(Back|Voltar)$/)),
);
afterChoosing("import-columns", STORES, (page) => press(page, /Change columns|Ajustar colunas/));
afterChoosing("import-team", TEAM, ready, "import/team");
afterChoosing("import-result", FAULTY, async (page) => {
  await press(page, IMPORT);
  await page.getByRole("button", { name: /^Confirm/ }).waitFor();
});

afterChoosing("import-left-out", FAULTY, async (page) => {
  await press(page, IMPORT);
  await press(page, /^(See the rows|Ver as linhas)/);
});

test("import-progress", async () => {
  const outline = { sheets: [], columns: [], mapping: {}, rows: 2500 };
  const report = JSON.stringify({ ...reportOf(outline, false, []), status: "running" });
  const { id } = await agency.insert("imports", {
    kind: "stores",
    progress: 0.42,
    touchedAt: site.server.clock.now(),
    report,
  });
  await photograph(site, "import-progress", {
    user,
    path: `import/stores?importId=${id}`,
    states: ["loading", "failing", "full", "offline"],
  });
});
