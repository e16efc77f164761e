import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { closeException, listExceptions } from "@shelftrail/domain/api/exceptions";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { createTemplate } from "@shelftrail/domain/api/templates";
import { addDays, daysOf, instantIn, weekdayOf } from "@shelftrail/domain/rules/dates";
import { afterAll, test } from "vitest";
import { shelfPhoto } from "../../dev/server/demo/artwork";
import { DEMO_STORES, DEMO_TEMPLATES, NOTES, SKIP_REASONS } from "../../dev/server/demo/catalogue";
import { chance, pick } from "../../dev/server/demo/chance";
import { midnightSweep } from "../../server/visits/sweep";
import { startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { escape, fromMenu, goStale } from "../support/steps";
import { inTurn, photograph, press } from "../support/photograph";

const site = await startSite();
afterAll(site.stop);
const { server } = site;
const phone = phoneOn(server.clock);
const agency = await server.agency();
const { admin: user } = agency;
const { admin: emptyUser } = await server.agency();
const today = agency.today();

const NAMES = [
  "Camila Duarte",
  "Maria Aparecida Figueiró de Albuquerque",
  "Tiago Meireles",
  "Wesley Tavares",
];
const promoters = await Promise.all(
  NAMES.map((name, i) => agency.user("promoter", { name, supervisorId: i < 2 ? user.id : null })),
);
const stores = await Promise.all(DEMO_STORES.slice(0, 20).map(agency.store));
const templates = await Promise.all(
  DEMO_TEMPLATES.map((body) => user.call(createTemplate, { body })),
);
const [audit] = templates;
const photos = await Promise.all(
  promoters.map((promoter) =>
    Promise.all(
      [1, 2, 3].map(
        async (n) => (await promoter.upload(uploadMedia, await shelfPhoto(promoter.name + n))).id,
      ),
    ),
  ),
);

function workAt(visit, store, pictures, { astray = false } = {}) {
  const at = (minute) =>
    instantIn(
      agency.timezone,
      visit.date,
      `${String(7 + visit.seq).padStart(2, "0")}:${minute}`,
    ).toISOString();
  const values = [true, 18.9, "Low", pictures, pick(NOTES, visit.id)];
  return [
    phone.checkIn(visit, {
      at: at(12),
      lat: store.lat + (astray ? 0.0036 : 0.0002),
      lon: store.lon,
      accuracyM: 12,
    }),
    ...audit.steps.map(({ id }, i) => ({
      ...phone.answer(visit, audit, id, values[i]),
      answeredAt: at(31),
    })),
    phone.checkOut(visit, { at: at(49) }),
  ];
}

let shownVisit;
for (const date of daysOf(addDays(today, -23), today).filter((day) => weekdayOf(day) < 7)) {
  for (const [p, promoter] of promoters.entries()) {
    server.clock.set(instantIn(agency.timezone, date, date < today ? "17:00" : "13:10"));
    const own = stores.slice(p * 5, p * 5 + (weekdayOf(date) === 6 ? 2 : 5));
    const { visits } = await agency.route(promoter, { date, stores: own, templates: [audit] });
    const work = visits.map((visit, i) => {
      const luck = date < today ? chance(date, p, i) : 1;
      if (luck < 0.1) return luck < 0.04 ? [phone.skip(visit, SKIP_REASONS[0])] : [];
      return workAt(visit, own[i], [photos[p][i % 3]]);
    });
    if (date === today && p === 0) {
      shownVisit = visits[1];
      work[1] = [
        ...workAt(shownVisit, own[1], [...photos[0], randomUUID(), randomUUID()], { astray: true }),
        phone.answer(shownVisit, audit, audit.steps[1].id, 19.5),
      ];
      work[4].length = 1;
    }
    if (date === today && p === 1) work.splice(2, 3, [phone.skip(visits[2], SKIP_REASONS[1])]);
    if (date < today || p < 3) await phone.send(promoter, ...work.flat());
  }
}
await server.runJob(midnightSweep);

const { items: exceptions } = await user.call(listExceptions);
await user.call(closeException, { params: exceptions.at(-1), body: { note: NOTES[0] } });
await user.call(closeException, { params: exceptions.at(-2), body: {} });

const large = await server.agency();
for (let i = 0; i < 18; i++) {
  const fields = { name: `${NAMES[i % 4]} ${i + 1}`, phone: `(11) 98888-00${10 + i}` };
  const promoter = await large.user("promoter", fields);
  const { id, visits } = await large.route(promoter, {
    stores: 3,
    status: i < 16 ? "published" : "draft",
  });
  await server.sql("update visits set planned_arrival = ($2 + seq) || ':15' where route_id = $1", [
    id,
    i < 4 ? 9 : 13,
  ]);
  if (i === 1) await promoter.send("GET", "/today");
  if (i === 2 || i === 3) await phone.send(promoter, phone.checkIn(visits[0]));
  if (i === 3)
    await server.sql("update users set last_contact_at = '2026-03-11T13:20Z' where id = $1", [
      promoter.id,
    ]);
  if (i === 4) await phone.send(promoter, phone.skip(visits[0], "Entry refused"));
  if (i === 5)
    await large.insert("absences", { promoterId: promoter.id, startsOn: today, endsOn: today });
  if (i === 6) {
    await large.admin.send("DELETE", `/routes/${id}`);
    await phone.send(
      promoter,
      phone.checkIn(visits[0]),
      phone.checkOut(visits[0]),
      phone.checkIn(visits[1]),
    );
  }
}

const shown = (act, ...then) => ({ act, then, states: ["full"] });
const visit = `visits/${shownVisit.id}`;
const editor = `templates/edit/${audit.id}`;
const narrowed = `status=done&from=2026-03-02&storeId=${stores[0].id}`;

test.each([
  ["dashboard", "dashboard", { emptyUser, act: press(/^Wesley|WT/) }],
  ["dashboard-large", "dashboard", { user: large.admin, ...shown() }],
  ["exceptions", "exceptions", { emptyUser }],
  ["exceptions-many", "exceptions", shown(press(/^(Close all|Encerrar todas)/))],
  ["exceptions-closed", "exceptions?state=closed", shown()],
  ["visit-detail", visit, {}],
  [
    "visit-dialogs",
    visit,
    shown(press(/Close exception|Encerrar ocorrência/), inTurn(escape, press(/^Move/))),
  ],
  ["history", "visits", { emptyUser }],
  [
    "history-narrowed",
    `visits?${narrowed}`,
    shown(undefined, press(/^Export/), inTurn(escape, press(/^(Store|Loja):/))),
  ],
  ["history-promoters", `visits?promoterId=${promoters[1].id}`, shown(press(/^Promot[eo]r:/))],
  ["history-stale", "visits", shown(goStale("/visits"))],
  ["dashboard-stale", "dashboard", shown(goStale("/dashboard"))],
  ["answer-summary", "answers", { emptyUser }],
  ["gallery", "photos", { emptyUser }],
  ["gallery-photo", "photos", shown(press(/Photo of the shelf/))],
  ["templates", "templates", { emptyUser }],
  ["template-editor", editor, { act: press(/3\. Stock/) }],
  [
    "template-changes",
    editor,
    shown((page) => page.getByLabel(/^(Brand|Marca)/).fill("Café"), fromMenu(/Delete|Excluir/)),
  ],
  ["template-new", "templates/edit", shown(press(/^(Choice|Escolha)/), press(/^(Save|Salvar)/))],
])("%s", (name, path, options) => photograph(site, name, { user, path, ...options }));

test("exports", async () => {
  await mkdir("test-results/exports", { recursive: true });
  for (const file of ["photos.pdf", "visits.xlsx", "answers.xlsx"]) {
    const { body } = await user.send(
      "GET",
      `/reports/${file}?from=2026-03-01&brand=${audit.brand}`,
      undefined,
      { "accept-language": "pt" },
    );
    await writeFile(`test-results/exports/${file}`, body);
  }
});
