import {
  createClientLink,
  listClientLinks,
  revokeClientLink,
} from "@shelftrail/domain/api/clientLinks";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { createProduct } from "@shelftrail/domain/api/products";
import { updateRates } from "@shelftrail/domain/api/statements";
import { updateTemplate } from "@shelftrail/domain/api/templates";
import { hidePhoto, voidTask } from "@shelftrail/domain/api/visitsReview";
import sharp from "sharp";
import { afterAll, expect, test, vi } from "vitest";
import { handlers } from "../../server/subjects";
import { sendRow } from "../support/accessRows";
import { phoneOn } from "../support/changes";
import { billingOffice, rowsOf } from "../support/month";
import { pdfPages } from "../support/monthPdf";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
const office = await billingOffice(server);
const { agency, admin } = office;

// Everything that Aurora must not see says "Secret", has a figure from this pattern, or is red.
const MARKER = /secret|987[.,]?65|432[.,]?19|23\.5614|46\.6559/i;
const STEPS = [
  { id: "notes", label: "Notes", type: "text", required: false },
  { id: "shelf", label: "Shelf", type: "photo", required: false },
  {
    id: "stock",
    label: "Products",
    type: "products",
    required: false,
    fields: ["present", "price"],
  },
];
const secretSteps = STEPS.map((step) => ({ ...step, label: `Secret ${step.label}` }));

const ana = await agency.user("promoter", { name: "Ana Secretova", email: "secret@agency.test" });
const shared = await agency.store({ name: "Mercado <Sol>", chain: "Rede Sol", code: "=1+1" });
const theirs = await agency.store({ name: "Secret store", chain: "Secret chain" });
const aurora = await office.brand("Aurora", { steps: STEPS });
const rival = await office.brand("Secret Cola", { steps: secretSteps });
let passedOn = await agency.template({ name: "Tasting", brand: "Aurora", steps: STEPS });
const productOf = (brand, name) => admin.call(createProduct, { body: { name, brand } });
const [juice, cola, onlyVoided] = [
  await productOf("Aurora", "Juice 1 L"),
  await productOf("Secret Cola", "Secret can"),
  await productOf("Aurora", "Secretly audited"),
];
for (const [template, store] of [
  [aurora, shared],
  [passedOn, shared],
  [rival, shared],
  [rival, theirs],
])
  await office.sell(template, store, { startsOn: "2026-03-02", priceCents: 98_765 });
await admin.call(updateRates, { params: agency, body: { visitCents: 43_219 } });

const secretIds = [theirs.id, rival.id, rival.brandId, cola.id];
async function photo(background) {
  const bytes = await sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .withExif({ IFD0: { ImageDescription: "Secret position" } })
    .jpeg()
    .toBuffer();
  const { id } = await ana.upload(uploadMedia, bytes);
  if (background === "red") secretIds.push(id);
  return id;
}

async function visitWith(date, store, ...tasks) {
  const visit = await office.plan(
    ana,
    date,
    store,
    tasks.map(([template]) => template),
  );
  await server.sql("update visits set note = 'Secret note' where id = $1", [visit.id]);
  return office.work(ana, visit, (answeredAt) =>
    tasks.flatMap(([template, text, photos, product]) =>
      [
        phone.answer(visit, template, "notes", text),
        phone.answer(visit, template, "shelf", photos),
        {
          ...phone.answer(visit, template, "stock", { present: false }),
          type: "product",
          productId: product.id,
        },
      ].map((change) => ({ ...change, answeredAt })),
    ),
  );
}
const secretTask = async (template, product = cola) => [
  template,
  "Secret answer",
  [await photo("red")],
  product,
];

const [hidden, shown] = [await photo("red"), await photo("blue")];
const both = await visitWith("2026-03-02", shared, await secretTask(rival), [
  aurora,
  "Faced up",
  [hidden, shown],
  juice,
]);
await admin.call(hidePhoto, {
  params: { id: both.id, mediaId: hidden },
  body: { note: "Secret note" },
});
const voided = await visitWith("2026-03-03", shared, await secretTask(aurora, onlyVoided));
await office.decide(voidTask, voided, aurora, "Secret note");
const elsewhere = await visitWith("2026-03-04", theirs, await secretTask(rival));
const excuse = await photo("red");
const notDone = await office.worked(ana, "2026-03-05", shared, [aurora, rival], (at) => [
  {
    type: "not_done",
    templateId: aurora.id,
    at,
    reason: "Sem estoque",
    note: "Secret note",
    photoId: excuse,
  },
]);
const skipped = await office.plan(ana, "2026-03-06", shared, [aurora, rival]);
await phone.send(ana, {
  ...phone.skip(skipped, "The secretcola people took the aisle"),
  note: "Secret note",
});
passedOn = await admin.call(updateTemplate, {
  params: passedOn,
  body: { name: "Secret tasting", brand: "Secret Cola", steps: secretSteps },
});
const afterPassing = await visitWith("2026-03-11", shared, await secretTask(passedOn));
secretIds.push(voided.id, elsewhere.id, afterPassing.id);

const newLink = () => admin.call(createClientLink, { params: { id: aurora.brandId } });
const link = await newLink();
const token = link.url.split("/").at(-1);
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Fails on any marker in a reply, and gives the number of pictures that it held. */
async function inspect(label, type, bytes) {
  let pictures = 0;
  for (let at = -1; (at = bytes.indexOf(JPEG_START, at + 1)) >= 0; pictures += 1) {
    const { dominant } = await sharp(bytes.subarray(at)).stats();
    expect(dominant.b, label).toBeGreaterThan(dominant.r);
  }
  const text = type.includes("pdf") ? (await pdfPages(bytes)).join() : bytes.toString();
  const cursors = [...text.matchAll(/cursor=([\w-]+)/g)].map(([, cursor]) =>
    Buffer.from(cursor, "base64url"),
  );
  const said = [text, ...cursors].join();
  expect(said.replace(/[\da-f-]{32,}/g, ""), label).not.toMatch(MARKER);
  expect(
    secretIds.filter((id) => said.includes(id) && !label.includes(id)),
    label,
  ).toEqual([]);
  return pictures;
}

test("all that a link leads to shows its own brand's work, and no marker", async () => {
  const asked = ["tab=photos", "tab=findings", ""].flatMap((tab) =>
    [`storeId=${theirs.id}`, `promoterId=${ana.id}&brand=Secret Cola&own=true`].map(
      (more) => `${link.url}?${tab}&${more}`,
    ),
  );
  const addresses = new Set([link.url, ...Object.values(link.feeds), ...asked]);
  const pictures = {};
  let seen = "";
  for (const address of addresses) {
    const reply = await fetch(address);
    const [type, bytes] = [
      reply.headers.get("content-type"),
      Buffer.from(await reply.arrayBuffer()),
    ];
    expect([reply.status, reply.headers.get("referrer-policy")], address).toEqual([
      200,
      "no-referrer",
    ]);
    pictures[type] = (pictures[type] ?? 0) + (await inspect(address, type, bytes));
    if (!type.startsWith("text/") || asked.includes(address)) continue;
    seen += bytes;
    // Other periods and the other language hold nothing more.
    for (const [path] of String(bytes)
      .replaceAll("&#38;", "&")
      .replaceAll('<span class="whole">', "")
      .matchAll(/\/client\/[^\s"<,]+/g))
      if (!/language=|from=(?!2026-03-01)/.test(path)) addresses.add(server.url + path);
  }

  for (const own of [
    "Mercado &#60;Sol&#62;",
    "Juice 1 L",
    "Faced up",
    "Out of stock",
    "Tasting",
    shown,
  ])
    expect(seen).toContain(own);
  expect(pictures["image/jpeg"]).toBe(2);
  expect(pictures["application/pdf"]).toBeGreaterThan(0);
  expect(server.logLines.join()).not.toContain(token);
  expect(JSON.stringify(await server.sql("select * from client_links"))).not.toContain(token);
});

test("its token opens no other photo and no other endpoint", async () => {
  for (const visit of [both, voided, elsewhere, notDone, afterPassing])
    for (const id of secretIds)
      expect((await fetch(`${link.url}/photos/${visit.id}/${id}`)).status).toBe(404);

  const holder = server.withToken(token);
  for (const { endpoint } of handlers.filter(
    (handler) => !handler.endpoint.path.startsWith("/client/"),
  )) {
    const call = `${endpoint.method} ${endpoint.path}`;
    const params = new Proxy({}, { get: () => hidden });
    const body = endpoint.method === "GET" ? undefined : { code: token, refreshToken: token };
    const reply = await sendRow(holder, call, { params, query: { token }, body });
    if (endpoint.access !== "public") expect(reply.status, call).toBe(401);
    expect(
      Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body),
      call,
    ).not.toMatch(MARKER);
  }
});

test("feeds keep their columns in every language, and hold only text where text was typed", async () => {
  const feed = async (name, query = "") =>
    rowsOf(
      await (
        await fetch(link.feeds[name] + query, { headers: { "accept-language": "pt-BR" } })
      ).text(),
    );
  const visit = {
    date: "2026-03-02",
    visit_id: both.id,
    store_code: "'=1+1",
    store: shared.name,
    chain: "Rede Sol",
    address: shared.address,
    promoter: "Ana",
    task: "Aurora shelf",
  };
  expect(await feed("visits")).toEqual([
    { ...visit, outcome: "done", reason: "", checked_in_at: "2026-03-02 07:40" },
    expect.objectContaining({ outcome: "not_done", reason: "Out of stock" }),
    expect.objectContaining({ outcome: "not_done", reason: "" }),
  ]);
  expect(await feed("visits", "?days=6")).toMatchObject([{ date: "2026-03-06" }]);
  const answer = {
    ...visit,
    answered_at: "2026-03-02 07:50",
    answer: "",
    photo_url: "",
    photo_taken_at: "",
  };
  expect(await feed("answers")).toEqual([
    { ...answer, step_id: "notes", step: "Notes", type: "text", answer: "Faced up" },
    {
      ...answer,
      step_id: "shelf",
      step: "Shelf",
      type: "photo",
      photo_url: `${link.url}/photos/${both.id}/${shown}`,
    },
  ]);
  const blanks = {
    barcode: "",
    product_code: "",
    category: "",
    price: "",
    expires_on: "",
    facings: "",
    stock: "",
  };
  expect(await feed("products")).toEqual([
    { ...visit, ...blanks, product: "Juice 1 L", competitor: "false", on_shelf: "false" },
  ]);
});

test("a link can be shown again until it is revoked, and then opens nothing", async () => {
  const params = { id: aurora.brandId };
  const second = await newLink();
  expect((await admin.call(listClientLinks, { params })).items).toEqual([link, second]);
  await admin.call(revokeClientLink, { params: { ...params, linkId: second.id } });
  for (const end of ["", "/photos.pdf", "/visits.csv", `/photos/${both.id}/${shown}`])
    expect((await fetch(second.url + end)).status).toBe(404);
  expect(await (await fetch(second.url)).text()).toContain("Ask the agency for a new one.");
  expect((await fetch(link.url)).status).toBe(200);
});

test("a month's page counts the tasks that its statement bills, also those of a week that ends in the next", async () => {
  const own = await billingOffice(server);
  const [promoter, store] = [await own.agency.user("promoter"), await own.agency.store()];
  const brand = await own.brand("Boreal");
  await own.sell(brand, store, { startsOn: "2026-02-02", endsOn: "2026-02-15" });
  await own.sell(brand, store, { startsOn: "2026-02-16" });
  for (const day of ["10", "17", "24"])
    await own.worked(promoter, `2026-02-${day}`, store, [brand]);

  const { url } = (await own.admin.send("POST", `/brands/${brand.brandId}/links`, {})).body;
  const page = await (await fetch(`${url}?from=2026-02-01`)).text();
  const [{ billed }] = (await own.admin.send("GET", "/statements/brands?month=2026-02")).body.items;
  expect(billed).toBe(3);
  for (const shown of [
    "<b>3</b><small>Tasks done on these days",
    "<b>2</b><small>Delivered",
    "until Feb 15, 2026",
    "from Feb 16, 2026",
  ])
    expect(page).toContain(shown);
});

test("a fault on our side is a page too", async () => {
  const { url } = (await admin.send("POST", `/brands/${aurora.brandId}/links`, {})).body;
  const lookUp = vi.spyOn(server.services.database.privileged, "brandOfLink");
  lookUp.mockRejectedValueOnce(Object.assign(new Error("Staged outage"), { code: "ECONNREFUSED" }));
  const reply = await fetch(`${url}?language=pt`);
  lookUp.mockRestore();
  expect(reply.status).toBe(503);
  expect(await reply.text()).toMatch(/<html lang="pt[^]*<h1>/);
});
