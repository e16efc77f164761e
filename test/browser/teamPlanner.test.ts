import { afterAll, afterEach, beforeAll, test } from "vitest";
import { expect, startSite } from "../support/browser";
import { planningOffice } from "../support/planning";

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
