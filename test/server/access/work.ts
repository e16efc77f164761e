import { uploadMedia } from "@shelftrail/domain/api/media";
import { formWithFile } from "../../../dev/server/apiClient";
import {
  ANYONE,
  MEMBER,
  OUR_OFFICE,
  OWNER,
  OWNER_OR_OFFICE,
  PROMOTER,
} from "../../support/accessRows";
import { phoneOn } from "../../support/changes";
import { jpeg } from "../../support/pictures";

const onVisit = (makeBody) => async (world) => ({
  params: { id: world.visit.id },
  body: await makeBody(phoneOn(world.server.clock), world),
});

/** A visit done with a photo, unless `before` had ended it. */
const onWorkedVisit =
  (body, before = () => []) =>
  async ({ server, agency, store, template }) => {
    const promoter = await agency.user("promoter");
    const [visit] = (await agency.route(promoter, { stores: [store], templates: [template] }))
      .visits;
    const phone = phoneOn(server.clock);
    const photo = await promoter.upload(uploadMedia, await jpeg());
    await phone.send(
      promoter,
      ...before(phone, visit),
      phone.checkIn(visit),
      phone.answer(visit, template, "tidy", true),
      phone.answer(visit, template, "price", 1),
      phone.answer(visit, template, "shelf", [photo.id]),
      phone.checkOut(visit),
    );
    return { params: { id: visit.id, templateId: template.id, mediaId: photo.id }, body };
  };
const NOTED = { note: "Checked by phone" };
const skipped = (phone, visit) => [phone.skip(visit)];

export default {
  "GET /health": [ANYONE],
  "GET /today": [PROMOTER],
  "GET /today/stores": [PROMOTER],
  "GET /today/stores/:id/shelf": [OWNER, ({ store }) => ({ params: { id: store.id } })],
  "POST /visits/:id/tasks/:templateId/void": [OUR_OFFICE, onWorkedVisit(NOTED)],
  "POST /visits/:id/tasks/:templateId/restore": [OUR_OFFICE, onWorkedVisit(NOTED)],
  "POST /visits/:id/minutes": [OUR_OFFICE, onWorkedVisit({ ...NOTED, minutes: 30 })],
  "POST /visits/:id/photos/:mediaId/hide": [OUR_OFFICE, onWorkedVisit(NOTED)],
  "POST /visits/:id/photos/:mediaId/show": [OUR_OFFICE, onWorkedVisit(NOTED)],
  "GET /visits/:id/second-record": [OUR_OFFICE, onWorkedVisit(undefined, skipped)],
  "POST /visits/:id/second-record/accept": [OUR_OFFICE, onWorkedVisit(NOTED, skipped)],
  "POST /sync": [
    PROMOTER,
    onVisit((phone, { server, visit }) => ({
      sentAt: server.clock.now(),
      changes: [phone.checkIn(visit)],
    })),
  ],
  "POST /visits/:id/checkin": [OWNER, onVisit((phone, { visit }) => phone.checkIn(visit))],
  "POST /visits/:id/answers": [
    OWNER,
    onVisit((phone, { visit, template }) => phone.answer(visit, template, "price", 1)),
  ],
  "POST /visits/:id/skip": [OWNER, onVisit((phone, { visit }) => phone.skip(visit))],
  "POST /visits/:id/checkout": [
    OWNER,
    onVisit(async (phone, { promoter, visit, template }) => {
      await phone.send(
        promoter,
        phone.checkIn(visit),
        phone.answer(visit, template, "tidy", true),
        phone.answer(visit, template, "price", 1),
      );
      return phone.checkOut(visit);
    }),
  ],
  "POST /media": [MEMBER, async () => ({ body: formWithFile(await jpeg()) })],
  "GET /media/:id": [
    OWNER_OR_OFFICE,
    async ({ promoter }) => ({ params: await promoter.upload(uploadMedia, await jpeg()) }),
  ],
};
