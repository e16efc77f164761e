import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { endContracts } from "@shelftrail/domain/api/contracts";
import { listTemplates } from "@shelftrail/domain/api/templates";
import { afterAll, test } from "vitest";
import { createDatabase } from "../../dev/server/databases";
import { BISCUITS, CHAINS, COFFEE, JUICE } from "../../dev/server/demo/catalogue";
import { seedDemo } from "../../dev/server/demo/seed";
import { startSite } from "../support/browser";
import { inTurn, photograph, press } from "../support/photograph";
import { escape, fromMenu } from "../support/steps";

const database = `shelftrail_test_${randomBytes(6).toString("hex")}`;
const MEDIA_DIR = await mkdtemp(join(tmpdir(), "shelftrail-demo-"));
await seedDemo({
  DATABASE_URL: await createDatabase(database),
  PUBLIC_URL: "http://127.0.0.1",
  APP_SECRET: randomBytes(32).toString("hex"),
  MAIL_FROM: "no-reply@shelftrail.test",
  MEDIA_DIR,
});
const site = await startSite({
  database,
  now: new Date().toISOString(),
  environment: { MEDIA_DIR },
});
afterAll(() => site.stop().then(() => rm(MEDIA_DIR, { recursive: true })));
const demo = await site.server.agency((await site.server.sql("select id from companies"))[0]);
const { admin: user } = demo;
const { admin: emptyUser } = await site.server.agency();

await user.call(endContracts, { body: { brand: JUICE, chain: CHAINS[4], endsOn: demo.today() } });
const { items: templates } = await user.call(listTemplates);
const templateOf = (name) => templates.find(({ brand }) => brand === name);
const pageOf = (name, query = "") => `brands/${templateOf(name).brandId}?${query}`;
const shown = (act, ...then) => ({ act, then, states: ["full"] });
const choose = (name) => (page) => page.getByRole("radio", { name }).click();
const type = (label, text) => (page) => page.getByLabel(label).fill(text);

test.each([
  ["brands", "brands", { emptyUser }],
  ["brand-coverage", pageOf(BISCUITS), {}],
  ["brand-month", pageOf(COFFEE, "by=month"), shown(undefined, fromMenu(/^Edit/))],
  [
    "brand-lines",
    pageOf(JUICE, "tab=lines"),
    shown(
      undefined,
      press(/^(Review|Revisar)$/),
      inTurn(escape, press(/^(Add contract|Adicionar linhas)/)),
      inTurn(escape, fromMenu(/^(End|Encerrar)/)),
      inTurn(escape, press(/Promotion display/), type(/^(Price a visit|Valor por visita)/, "30")),
    ),
  ],
  ["brand-products", pageOf(COFFEE, "tab=products"), { then: [press(/Descafeinado/)] }],
  [
    "brand-empty",
    "brands/own",
    {
      user: emptyUser,
      ...shown(undefined, choose(/^Produ/), inTurn(choose(/^Contra/), press(/^Ad/))),
    },
  ],
  ["findings", "findings", { emptyUser }],
  ["findings-kinds", "findings?view=near_expiry", shown(undefined, choose(/^Pr/))],
  ["findings-charts", "findings?view=charts", { emptyUser }],
  [
    "template-options",
    `templates/edit/${templateOf(BISCUITS).id}`,
    shown(press(/^\W*2\. /), press(/^\W*4\. /)),
  ],
  [
    "template-examples",
    "templates",
    {
      user: emptyUser,
      ...shown(press(/ex[ae]mpl/), inTurn(press(/Shelf|Auditoria/), press(/^\W*3\. /))),
    },
  ],
])("%s", (name, path, options) => photograph(site, name, { user, path, ...options }));
