import { mkdir, writeFile } from "node:fs/promises";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { correctMinutes, hidePhoto } from "@shelftrail/domain/api/visitsReview";
import { addDays, instantIn } from "@shelftrail/domain/rules/dates";
import { afterAll, test } from "vitest";
import { shelfPhoto } from "../../dev/server/demo/artwork";
import { DEMO_STORES } from "../../dev/server/demo/catalogue";
import { raiseFlag } from "../../server/visits/exceptions";
import { startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { inTurn, photograph, press } from "../support/photograph";
import { reportFile } from "../support/reports";
import { escape, fromMenu } from "../support/steps";

const site = await startSite();
afterAll(site.stop);
const { server } = site;
const phone = phoneOn(server.clock);
const { admin: user, ...agency } = await server.agency();
const { admin: emptyUser } = await server.agency();
const date = addDays(agency.today(), -1);
const at = (time, day = date) => instantIn(agency.timezone, day, time).toISOString();

const step = (id, type, label, more = {}) => ({ id, type, label, required: false, ...more });
const audit = await agency.template({
  name: "Auditoria de gôndola",
  brand: "Café Aurora",
  steps: [
    step("list", "products", "Produtos", { fields: ["present", "price", "expiry"] }),
    step("posters", "choices", "Materiais", { options: ["Cartaz", "Ilha", "Wobbler"] }),
    step("shelf", "photo", "Gôndola depois"),
    step("manager", "signature", "Assinatura do gerente"),
  ],
});
const tasting = await agency.template({
  name: "Degustação",
  brand: "Zenith",
  steps: [step("cups", "number", "Copos servidos")],
});
const promoter = await agency.user("promoter", { name: "Maria Aparecida de Albuquerque" });
const stores = await Promise.all(DEMO_STORES.slice(0, 4).map(agency.store));
const { visits } = await agency.route(promoter, { date, stores, templates: [audit, tasting] });
const [honest, reusing, hasty, twice] = visits;
const shoot = async (seed, takenAt, source = "camera") =>
  (await promoter.upload(uploadMedia, await shelfPhoto(seed), { takenAt, source })).id;
const photos = [
  await shoot("a", at("08:20")),
  await shoot("a", at("08:20"), "gallery"),
  await shoot("b", at("10:25")),
  await shoot("c", at("14:10")),
];
const arrive = ({ seq }, time, more = {}) => {
  const { lat, lon } = stores[seq - 1];
  return phone.checkIn(visits[seq - 1], { at: at(time), lat, lon, ...more });
};
const observed = [];
for (const [name, value] of [
  ["Café Aurora Tradicional 500 g", { present: true, priceCents: 1899, expiresOn: "2026-03-28" }],
  ["Café Aurora Extra Forte 250 g", { present: false }],
  ["Cápsulas Aurora Intenso", { present: true }],
]) {
  const { id: productId } = await agency.insert("products", { name, brandId: audit.brandId });
  observed.push({ ...phone.answer(reusing, audit, "list", value), type: "product", productId });
}

const now = server.clock.now();
server.clock.set(at("18:00"));
const answer = (visit, stepId, value) => phone.answer(visit, audit, stepId, value);
await phone.send(
  promoter,
  arrive(honest, "08:05"),
  answer(honest, "shelf", [photos[0]]),
  phone.checkOut(honest, { at: at("08:40") }),
  arrive(reusing, "10:10"),
  ...observed.map((change) => ({ ...change, answeredAt: at("10:20") })),
  answer(reusing, "posters", ["Cartaz", "Ilha"]),
  answer(reusing, "shelf", photos.slice(1, 3)),
  answer(reusing, "manager", "M60 170L120 60L150 180L220 90L260 160L380 110L540 140"),
  {
    ...phone.skip(reusing, "Sem estoque"),
    type: "not_done",
    templateId: tasting.id,
    note: "Chega na quinta",
  },
  phone.checkOut(reusing, { at: at("10:45") }),
  arrive(hasty, "12:00", { accuracyM: 2000 }),
  phone.checkOut(hasty, { at: at("12:02"), lat: -23.4, lon: -46.6, accuracyM: 10 }),
  phone.skip(twice),
);
await phone.send(
  promoter,
  arrive(twice, "14:00"),
  answer(twice, "shelf", [photos[3]]),
  phone.checkOut(twice, { at: at("14:30") }),
);
server.clock.set(now);
await server.jobsDone();
await server.sql("insert into photo_matches values ($1, $2, $3, $4, $5) on conflict do nothing", [
  agency.id,
  reusing.id,
  photos[1],
  honest.id,
  photos[0],
]);
await agency.inCompany((tx) => raiseFlag(tx, reusing.id, "photo_reused", now));
await user.call(hidePhoto, {
  params: { id: reusing.id, mediaId: photos[2] },
  body: { note: "Aparece um cliente" },
});
await user.call(correctMinutes, {
  params: reusing,
  body: { minutes: 30, note: "Confirmado com o gerente" },
});

const shown = (act, ...then) => ({ act, then, states: ["full"] });
const tickAll = (page) => page.getByRole("checkbox", { name: /Select all|Marcar todas/ }).click();

test.each([
  ["review", "review", { emptyUser }],
  [
    "review-verdicts",
    "review",
    shown(press(/^(Hide|Ocultar)/), inTurn(escape, tickAll), (page) => page.keyboard.press("v")),
  ],
  ["visit-tasks", `visits/${reusing.id}`, shown(undefined, fromMenu(/minutes|minutos/))],
  ["visit-second-phone", `visits/${twice.id}`, shown()],
])("%s", (name, path, options) => photograph(site, name, { user, path, ...options }));

test("book-findings", async () => {
  await mkdir("test-results/exports", { recursive: true });
  await server.loseFile(photos[0]);
  await writeFile(
    "test-results/exports/findings.pdf",
    await reportFile(user, "photos.pdf", {}, "pt"),
  );
});
