import { importSchedules, importStores } from "@shelftrail/domain/api/imports";
import { afterAll, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { reportOf } from "../../server/sheets/import/importer";
import { startSite } from "../support/browser";
import { inTurn, photograph } from "../support/photograph";
import { chooseSheet, importSheet, storeSheetText } from "../support/sheets";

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
Caio Nunes;;Promotor;Rui Tavares;(11) 98888-7777`;

const press = (page, name) => page.getByRole("button", { name }).click();
const IMPORT = /^Import(ar)? \d/;

const afterChoosing = (name, text, then, path = "import/stores") =>
  test(name, () =>
    photograph(site, name, {
      user,
      path,
      states: ["full"],
      async act(page) {
        await site.server.sql("delete from stores where company_id = $1", [agency.id]);
        await chooseSheet(page, /^(File|Arquivo)$/, "Base de março (revisada).csv", text);
        await then(page);
      },
    }),
  );

const ready = (page) => page.getByRole("button", { name: IMPORT }).waitFor();

const scrolledTo = (name) => (page) =>
  page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());

test("import-source", () =>
  photograph(site, "import-source", { user, path: "import/stores", states: ["full", "offline"] }));

afterChoosing("import-refused", "Nome;Endereço\n", (page) => page.getByRole("alert").waitFor());
afterChoosing("import-unknown", "Wer;Wo\nKiosk am Eck;Santos\n", (page) =>
  page.getByText(/Wer, Wo/).waitFor(),
);
afterChoosing("import-preview", STORES, ready);
afterChoosing("import-problems", FAULTY, ready);
afterChoosing("import-notes", WITH_NOTES, scrolledTo(/Rows left out|Linhas que ficam/));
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
  const report = JSON.stringify({ ...reportOf(outline, false, { rows: [] }), status: "running" });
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

const working = await site.server.agency();
const { brandId } = await working.template({ name: "Auditoria de gôndola", brand: "Vale Verde" });
for (const name of ["Ana Lima", "Maria Aparecida dos Santos", "Tiago Nunes"])
  await working.user("promoter", { name });
await importSheet(working.admin, importStores, storeSheetText(12));
const ROUTES = `Promotor;Cód. PDV;Marca;SEG;TER;QUA;QUI;SEX;Tempo;Frequência
Ana Lima;SP-1000;Vale Verde;X;;X;;X;45;Semanal
Ana Lima;SP-1001;Vale Verde;;X;;;;1h;Semanal
Maria Aparecida dos Santos;SP-1002;;;;;X;;30;Semanal`;
await importSheet(working.admin, importSchedules, ROUTES);

const SHEETS = {
  "stores?": `Código;Nome;Endereço;Horário
SP-1000;Bom Preço Paulista;Avenida Paulista, 301, São Paulo, SP;seg a sáb 8h às 22h
SP-1001;Atacadão do Norte;Rua da Mooca, 900, São Paulo;
SP-1002;Quitanda da Praça;Avenida Paulista, 80, São Paulo;`,
  "schedules?": `${ROUTES.replace("X;;X;;X;45", "X;;;X;;60")}
Tiago;SP-1004;;X;;;;;30;Semanal\nTiago;SP-1005;;;X;;;;30;Semanal\nAna Lima;SP-7777;;X;;;;;30;Semanal
Maria Aparecida dos Santos;SP-1006;;;;X;;;30;Quinzenal`.replace(/.*SP-1002.*\n/, ""),
  [`contracts?brandId=${brandId}`]: `Cód. loja;Visitas por semana;Valor por visita;Dias
SP-1000;3;R$ 35,00;seg/qua/sex\nSP-1001;1;R$ 42,50;`,
  [`products?brandId=${brandId}`]: `Descrição;EAN;Categoria;Concorrente
Suco de laranja integral 1 L;7891000100103;Sucos;\nNéctar de uva 200 ml;4006381333931;Sucos;sim\nChá mate;7,89E+12;Chás;`,
};

for (const [path, text] of Object.entries(SHEETS)) {
  const name = `import-of-${path.split("?")[0]}`;
  test(name, () =>
    photograph(site, name, {
      user: working.admin,
      path: `import/${path}`,
      states: ["full"],
      act: inTurn((page) => chooseSheet(page, /^(File|Arquivo)$/, "Março.xlsx", text), ready),
    }),
  );
}

test("import-of-a-paste", () =>
  photograph(site, "import-of-a-paste", {
    user: working.admin,
    path: `import/products?brandId=${brandId}`,
    states: ["full", "offline"],
    act: (page) => page.getByRole("textbox").fill("Suco de laranja 1 L\nSuco de uva 1 L"),
  }));
