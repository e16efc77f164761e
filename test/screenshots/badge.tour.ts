import { getMyBadge, renewBadge, revokeBadge } from "@shelftrail/domain/api/badges";
import { afterAll, test } from "vitest";
import { startSite } from "../support/browser";
import { shareDocument } from "../support/documents";
import { photograph, press } from "../support/photograph";
import { choosePhoto } from "../support/portraits";

const site = await startSite({ chromiumArgs: ["--use-fake-device-for-media-stream"] });
afterAll(site.stop);
const agency = await site.server.agency({ name: "Vitrine Trade Marketing" });
const stranger = (await site.server.agency()).admin;
const admin = await agency.user("admin", { name: "Helena Prado" });

async function promoter(name) {
  const user = await agency.user("promoter", { name });
  return { ...user, badge: await user.call(getMyBadge) };
}
const valid = await promoter("Camila Ferreira");
const expiring = await promoter("Ana Carolina de Albuquerque Vasconcelos");
const expired = await promoter("Davi Rocha");
const revoked = await promoter("Bruno Tavares");
const faceless = await promoter("Elisa Nogueira");
for (const [look, user] of [valid, expiring, expiring, expired].entries())
  await choosePhoto(user, look);
await admin.call(renewBadge, { params: expiring.badge, body: { validUntil: "2026-03-28" } });
await admin.call(renewBadge, { params: expired.badge, body: { validUntil: "2026-03-12" } });
await admin.call(revokeBadge, { params: revoked.badge });
for (const title of ["Carta de apresentação para a rede Bom Cesto", "Atestado de saúde"])
  await shareDocument(admin, { title, promoters: [valid], neededAtDoor: true });
await site.setClock("2026-03-13T13:00:00.000Z");

const states = ["full"];
const checkOf = ({ badge }) => `badge-check?id=${badge.id}`;

async function allowCamera(page) {
  await page.keyboard.press("Escape");
  await page.context().grantPermissions(["camera"]);
  await press(/QR code/)(page);
}

test.each([
  ["badge", { user: valid, emptyUser: faceless }],
  ["badge-expiring", { user: expiring, then: [press(/QR code/)], states }],
  ["badge-expired", { user: expired, states }],
  ["badge-revoked", { user: revoked, states }],
])("%s", (name, screen) => photograph(site, name, { path: "badge", ...screen }));

test.each([
  ["check", { then: [press(/^(Check|Verificar)$/), press(/QR code/), allowCamera], states }],
  ["check-valid", { path: checkOf(expiring) }],
  ["check-expired", { path: checkOf(expired), states }],
  ["check-foreign", { path: checkOf(revoked), user: stranger, states }],
  ["check-unknown", { path: "badge-check?id=AAAAAAAA", states }],
  ["check-forged", { path: `${checkOf(valid)}&token=wrong`, states }],
])("%s", (name, screen) => photograph(site, name, { user: admin, path: "badge-check", ...screen }));

test("door", () => {
  const links = [expiring, faceless, expired, revoked].map(({ badge }) => badge.qr);
  const [act, ...then] = [...links, `${valid.badge.qr}0`].map((link) => (page) => page.goto(link));
  return photograph(site, "door", { act, then, states });
});
