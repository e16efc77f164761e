import { afterAll, afterEach, test } from "vitest";
import { expect, startSite } from "../support/browser";
import { phoneOn } from "../support/changes";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);

test("a reloaded list draws all its rows while the screen beneath it is still loading", async () => {
  const agency = await site.server.agency();
  const promoter = await agency.user("promoter");
  const phone = phoneOn(site.server.clock);
  const { visits } = await agency.route(promoter, { stores: 30 });
  await phone.send(promoter, ...visits.map((visit) => phone.skip(visit, "Stocktaking")));

  const page = await site.open({ user: agency.admin });
  // A browser that is slow to fall idle, in which a list gets no turn between two pulses of a skeleton.
  await page.addInitScript(() => {
    globalThis.requestIdleCallback = (work) => setTimeout(work, 100);
  });
  await page.route(
    (url) => url.pathname === "/exceptions",
    (request) => setTimeout(() => request.continue(), 1000),
  );
  await page.goto(site.urlOf("exceptions"));
  await expect(page.getByText("Stocktaking").filter({ visible: true })).toHaveCount(30);
});
