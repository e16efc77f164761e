import { afterAll, afterEach, beforeAll, test } from "vitest";
import { expect, startSite } from "../support/browser";
import { planningOffice, stepsNorth } from "../support/planning";
import { chooseSheet } from "../support/sheets";

let site;
beforeAll(async () => void (site = await startSite()));
afterEach(() => site.closePages());
afterAll(() => site.stop());

test("a supervisor has a week planned for the team, accepts it and repeats it", async () => {
  const { agency, supervisor, ana, bruno, routesOf } = await planningOffice(site.server, 6);
  await agency.store({ name: "Feira de Domingo", hours: "Su 07:00-13:00" });
  const template = await agency.template();
  const page = await site.open({ user: supervisor, path: "team-planner" });
  const press = (name) => page.getByRole("button", { name }).click();

  await press("Plan routes");
  await expect(page.getByText("Add at least one store.")).toBeVisible();
  await press(/^Promoters:/);
  await press("Select all");
  await press("Done");
  await press("Add stores");
  await press(/^Select all 7/);
  await press("Add 7 stores");
  await page.getByLabel("Visits in these days").fill("2");
  await page.getByRole("checkbox", { name: template.name }).click();
  await press("Done");
  await press("Plan routes");

  await expect(page.getByText("2 visits do not fit")).toBeVisible();
  await expect(page.getByText("closed whenever")).toBeVisible();
  await press(/^Ana/);
  await page.reload();
  await expect(page.getByRole("button", { name: /^Ana/ })).toContainText("1. Mercado");

  await press("Accept as drafts");
  await expect(page.getByText(/draft routes were created/)).toBeInViewport();
  const drafts = [...(await routesOf(ana)), ...(await routesOf(bruno))];
  expect(drafts.flatMap(({ visits }) => visits)).toMatchObject(
    Array(12).fill({ templateIds: [template.id] }),
  );

  await press("Repeat this");
  await press("Every week");
  await expect(page.getByText(`${drafts.length} days now repeat`)).toBeVisible();

  // Bruno is not on this supervisor's own team.
  await press("Open the week board");
  await expect(page.getByRole("button", { name: /^Bruno, .*Draft/ }).first()).toBeVisible();
});

test("a brand goes from its sheet to drafts in at most 10 clicks", async () => {
  const { agency, supervisor, ana, draft, reread } = await planningOffice(site.server, 0);
  const stores = await Promise.all(
    [1, 2, 3].map((step) => agency.store({ code: `L${step}`, ...stepsNorth(step) })),
  );
  const route = await draft(ana, [stores[0], stores[2]], { date: "2026-03-17" });
  const template = await agency.template({ brand: "Cola" });
  const page = await site.open({ user: supervisor, path: "brands" });
  let clicks = 1; // The rail's entry.
  async function press(name) {
    clicks++;
    await page.getByRole("button", { name }).last().click();
  }

  await press(/^Cola/);
  await press("Import a contract sheet");
  const rows = stores.map(({ code }) => `${code};1;16/03/2026`);
  await chooseSheet(
    page,
    /^File$/,
    "cola.csv",
    ["Cód. loja;Visitas por semana;Início", ...rows].join("\n"),
  );
  clicks += 2;
  await press(/^Import 3/);
  await press("Done");
  await press("Plan what is missing");
  await press("Plan routes");
  await expect(page.getByRole("button", { name: /^Ana/ })).toContainText("3 new visits");
  await press("Accept for these days");

  await expect(page.getByText("1 route got new visits")).toBeVisible();
  expect(clicks).toBeLessThanOrEqual(10);
  expect(await reread(route)).toMatchObject({
    status: "draft",
    visits: stores.map(({ id }) => ({ storeId: id, templateIds: [template.id] })),
  });
});
