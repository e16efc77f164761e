import { getPromoterStatement } from "@shelftrail/domain/api/statements";
import { afterAll, afterEach, beforeAll, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { button, text } from "../support/fieldPage";
import { flawsOf } from "../support/finish";
import { enlargeText } from "../support/largeText";
import { endedFebruary } from "../support/monthScene";

let site;
beforeAll(async () => void (site = await startSite()));
afterEach(() => site.closePages());
afterAll(() => site.stop());

test("with no signal, My visits has the pay, and says where work after a closing went", async () => {
  const office = await endedFebruary(site.server);
  const { ana, bruno } = office;
  await office.close("2026-02");
  await office.work(bruno, office.unsent);
  const march = await bruno.call(getPromoterStatement, {
    params: bruno,
    query: { month: "2026-03" },
  });
  expect(march.amountCents).toBe(1800);

  const phone = await site.open({ user: bruno, viewport: PHONE });
  const fetched = () => performance.getEntriesByType("resource").map(({ name }) => name);
  await expect
    .poll(
      async () =>
        (await phone.evaluate(fetched)).filter((url) => /\/statements\/|\/visits\?/.test(url))
          .length,
    )
    .toBeGreaterThanOrEqual(4);
  await phone.context().setOffline(true);
  await phone.getByRole("tab", { name: "My visits" }).click();
  await expect(button(phone, /^My statement/)).toContainText("R$18.00");
  await expect(text(phone, /after an earlier month was closed/)).toBeVisible();
  await phone.getByRole("radio", { name: "February" }).click();
  await expect(text(phone, /on a later month's statement/)).toBeVisible();

  const onTime = await site.open({ user: ana, viewport: PHONE, path: "my-visits" });
  await onTime.getByRole("radio", { name: "February" }).click();
  await expect(button(onTime, /^My statement/)).toContainText("Closed");
  await expect(text(onTime, /The office voided 1 task/)).toBeVisible();
  await expect(text(onTime, /was closed/)).toHaveCount(0);
});

test("with large text, a colleague's stop reads whole, and a skip after a finished task is questioned", async () => {
  const agency = await site.server.agency();
  const user = await agency.user("promoter");
  const away = await agency.user("promoter", { name: "Bruno Tavares" });
  const steps = [
    { id: "tidy", label: "Gôndola limpa e abastecida", type: "checkbox", required: true },
  ];
  await agency.route(away, {
    stores: [await agency.store({ name: "Supermercados Boa Compra" })],
    templates: [await agency.template({ name: "Abastecimento", steps }), await agency.template()],
  });
  const day = agency.today();
  await agency.admin.send("POST", "/absences", {
    promoterId: away.id,
    coverId: user.id,
    from: day,
    to: day,
  });
  const phone = await site.open({
    user,
    viewport: PHONE,
    language: "pt",
    prepare: (page) => enlargeText(page, 1.75),
  });
  async function expectWhole(words) {
    await expect(text(phone, words).last()).toHaveCSS("font-size", "24.5px");
    await expect.poll(() => flawsOf(phone)).toEqual([]);
  }

  await expectWhole(/Bruno Tavares/);
  await button(phone, "Fazer check-in").click();
  await button(phone, /^Abastecimento/).click();
  await expectWhole("Falta 1 obrigatória");
  await phone.getByRole("checkbox").click();
  await button(phone, "Voltar às tarefas").click();
  await button(phone, "Pular parada").click();
  await expect(phone.getByRole("dialog")).toContainText("parada pulada não é visita feita");
  await expectWhole("Faltou tempo");
  await text(phone, "Faltou tempo").click();
  await button(phone.getByRole("dialog"), "Pular parada").click();
  await phone.getByRole("tab", { name: "Visitas" }).click();
  await expectWhole("Hoje · 0 feitas");
});
