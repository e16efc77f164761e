import { uploadMedia } from "@shelftrail/domain/api/media";
import { formWithFile } from "../../../dev/server/apiClient";
import { ANYONE, MEMBER, OWNER, OWNER_OR_OFFICE, PROMOTER } from "../../support/accessRows";
import { phoneOn } from "../../support/changes";
import { jpeg } from "../../support/pictures";

const onVisit = (makeBody) => async (world) => ({
  params: { id: world.visit.id },
  body: await makeBody(phoneOn(world.server.clock), world),
});

export default {
  "GET /health": [ANYONE],
  "GET /today": [PROMOTER],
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
