import { randomUUID } from "node:crypto";
import { createClientLink } from "@shelftrail/domain/api/clientLinks";
import { uploadMedia } from "@shelftrail/domain/api/media";
import {
  ANYONE,
  MEMBER,
  OFFICE,
  OUR_ADMIN,
  OUR_MARK,
  OUR_OFFICE,
  OWNER_OR_OFFICE,
} from "../../support/accessRows";
import { phoneOn } from "../../support/changes";
import { jpeg } from "../../support/pictures";

const month = "2026-03";
const inMonth = () => ({ params: { month }, query: { month } });

const newBrand = ({ agency }) => agency.insert("brands", { name: `${OUR_MARK} ${randomUUID()}` });
const ofBrand = async (world) => ({
  query: { month, brandId: (await newBrand(world)).id, storeId: world.store.id },
});

async function linked(world) {
  const brand = await newBrand(world);
  const { id: linkId, url } = await world.admin.call(createClientLink, { params: brand });
  return { params: { ...brand, linkId, token: url.split("/").at(-1) } };
}

async function linkedPhoto(world) {
  const { agency, server } = world;
  const { params } = await linked(world);
  const [promoter, template] = [
    await agency.user("promoter"),
    await agency.template({ brand: params.name }),
  ];
  const [visit] = (await agency.route(promoter, { templates: [template] })).visits;
  const { id: mediaId } = await promoter.upload(uploadMedia, await jpeg());
  const phone = phoneOn(server.clock);
  await phone.send(
    promoter,
    phone.checkIn(visit),
    phone.answer(visit, template, "shelf", [mediaId]),
  );
  return { params: { token: params.token, visitId: visit.id, mediaId } };
}

const each = (calls, row) => Object.fromEntries(calls.map((call) => [call, row]));

export default {
  ...each(
    ["brands", "promoters.csv", "promoters.xlsx"].map((name) => `GET /statements/${name}`),
    [OFFICE, inMonth],
  ),
  ...each(
    ["", ".pdf", ".csv", ".xlsx"].map((end) => `GET /statements/brand${end}`),
    [OUR_OFFICE, ofBrand],
  ),
  "GET /statements/brand/lines": [OFFICE, ofBrand],
  "GET /statements/promoters": [MEMBER, inMonth],
  "GET /statements/promoters/:id": [
    OWNER_OR_OFFICE,
    ({ promoter }) => ({ params: promoter, query: { month } }),
  ],
  "GET /rates/:id": [OUR_OFFICE, ({ agency }) => ({ params: agency })],
  "PATCH /rates/:id": [
    OUR_ADMIN,
    ({ promoter }) => ({ params: promoter, body: { visitCents: 1500 } }),
  ],
  "GET /months/:month/loose-ends": [OFFICE, inMonth],
  "GET /months/:month/everything.zip": [OFFICE, inMonth],
  "POST /months/:month/close": [OFFICE, () => ({ params: { month: "2026-02" } })],
  "GET /brands/:id/links": [OUR_OFFICE, linked],
  "POST /brands/:id/links": [OUR_OFFICE, async (world) => ({ params: await newBrand(world) })],
  "DELETE /brands/:id/links/:linkId": [OUR_OFFICE, linked],
  ...each(
    ["", "/photos.pdf", "/visits.csv", "/answers.csv", "/products.csv"].map(
      (end) => `GET /client/:token${end}`,
    ),
    [ANYONE, linked],
  ),
  "GET /client/:token/photos/:visitId/:mediaId": [ANYONE, linkedPhoto],
};
