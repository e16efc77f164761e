import { getMyBadge, renewBadge, revokeBadge } from "@shelftrail/domain/api/badges";
import { updateCompany } from "@shelftrail/domain/api/company";
import { deactivateUser } from "@shelftrail/domain/api/membership";
import { afterAll, test } from "vitest";
import { startSite } from "../support/browser";
import { photograph } from "../support/photograph";
import { choosePhoto } from "../support/portraits";

const site = await startSite({
  chromiumArgs: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
});
afterAll(site.stop);
const { server } = site;
const agency = await server.agency({ name: "Vitrine Trade Marketing" });
const newcomer = (await server.agency()).admin;
const admin = await agency.user("admin", { name: "Helena Prado" });
const supervisor = await agency.user("supervisor", { name: "Rafael Monteiro" });

async function promoter(name, fields = {}) {
  const lastContactAt = "2026-03-11T12:20:00Z";
  const user = await agency.user("promoter", {
    name,
    supervisorId: supervisor.id,
    lastContactAt,
    ...fields,
  });
  return { ...user, badge: await user.call(getMyBadge) };
}
const ana = await promoter("Ana Carolina de Albuquerque Vasconcelos", {
  homeLat: -23.55,
  homeLon: -46.64,
});
const [bruno, camila, davi] = await Promise.all(
  ["Bruno Tavares", "Camila Ferreira", "Davi Rocha"].map((name) => promoter(name)),
);
const invited = await agency.user("supervisor", { name: "Elisa Nogueira", status: "pending" });
for (const [look, user] of [camila, ana, ana].entries()) await choosePhoto(user, look);
await admin.call(renewBadge, { params: ana.badge, body: { validUntil: "2026-03-28" } });
await admin.call(revokeBadge, { params: bruno.badge });
await admin.call(deactivateUser, { params: davi });
await admin.call(updateCompany, { body: { holidays: ["2026-04-03", "2026-04-21", "2026-05-01"] } });

const full = { states: ["full"] };
const press =
  (...names) =>
  async (page) => {
    for (const name of names) await page.getByRole("button", { name }).click();
  };

const scrollTo = (text) => async (page) => {
  await page.getByText(text).evaluate((element) => {
    addEventListener("resize", () => setTimeout(() => element.scrollIntoView(), 300));
  });
};

test.each([
  ["team", { path: "team", emptyUser: newcomer }],
  ["invite", { path: "team/invite", act: press(/Send|Enviar/), ...full }],
  ["member", { path: `team/${ana.id}` }],
  ["member-for-supervisor", { path: `team/${camila.id}`, user: supervisor, ...full }],
  ["member-invited", { path: `team/${invited.id}`, ...full }],
  ["member-inactive", { path: `team/${davi.id}`, ...full }],
  ["deactivate", { path: `team/${ana.id}`, act: press(/Deactivate|Desativar/), ...full }],
  [
    "successor",
    { path: `team/${camila.id}`, act: press(/Deactivate|Desativar/, /^(Who|Quem) /), ...full },
  ],
  ["company", { path: "company" }],
  ["company-speeds", { path: "company", act: scrollTo(/^(Motorcycle|Moto)$/), ...full }],
  ["badge", { path: "badge", user: camila, emptyUser: bruno }],
  ["badge-expiring", { path: "badge", user: ana, ...full }],
  ["badge-enlarged", { path: "badge", user: camila, act: press(/QR code/), ...full }],
  ["check", { path: "badge-check", ...full }],
  ["check-scan", { path: "badge-check", act: press(/QR code/), ...full }],
  ["check-valid", { path: `badge-check?id=${ana.badge.id}` }],
  ["check-revoked", { path: `badge-check?id=${davi.badge.id}`, user: newcomer, ...full }],
  ["check-unknown", { path: "badge-check?id=AAAAAAAA", ...full }],
])("%s", (name, screen) => photograph(site, name, { user: admin, ...screen }));
