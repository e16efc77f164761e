import { afterAll, test } from "vitest";
import { startSite } from "../support/browser";
import { endedFebruary } from "../support/monthScene";
import { inTurn, photograph, press } from "../support/photograph";
import { escape, fromMenu } from "../support/steps";

const site = await startSite();
afterAll(site.stop);
const { admin, ana, aurora, link } = await endedFebruary(site.server);
const later = await endedFebruary(site.server);
await later.close("2026-02");
await later.work(later.bruno, later.unsent);
const newcomer = (await site.server.agency()).admin;

const shown = (...then) => ({ then, states: ["full"] });
const promoters = (page) => page.getByRole("radio", { name: /^Promot/ }).click();
const asClient = (query) => (page) => page.goto(`${link.url}?from=2026-02-01&${query}`);

test.each([
  ["month", { path: "month?month=2026-02", emptyUser: newcomer }],
  [
    "month-dialogs",
    {
      path: "month?month=2026-02&tab=promoters",
      ...shown(press(/^(Close the|Fechar o)/), inTurn(escape, fromMenu(/^(Rates|Valores)/))),
    },
  ],
  ["brand-month", { path: `month/2026-02/brand/${aurora.brandId}`, then: [fromMenu(/link/i)] }],
  ["promoter-month", { path: `month/2026-02/promoter/${ana.id}`, user: ana }],
  [
    "adjustments",
    {
      path: "month?month=2026-03",
      user: later.admin,
      ...shown(
        press(/Boreal/),
        press(/Alameda/),
        inTurn(escape, (page) => page.goBack(), promoters, press(/Bruno/)),
      ),
    },
  ],
  [
    "client",
    {
      user: undefined,
      act: asClient(""),
      ...shown(
        inTurn(
          (page) => page.getByRole("link", { name: /Alameda/ }).click(),
          (page) => page.locator("summary").click(),
        ),
        ...["tab=findings", "tab=photos", "tab=data", "tab=photos&to=2026-02-02"].map(asClient),
        (page) => page.goto(`${link.url}0`),
      ),
    },
  ],
])("%s", (name, screen) => photograph(site, name, { user: admin, ...screen }));
