import { randomUUID } from "node:crypto";
import { OFFICE, OUR_MARK, OUR_OFFICE } from "../../support/accessRows";

const ofBrand = async ({ agency }) => ({
  params: await agency.insert("brands", { name: `${OUR_MARK} ${randomUUID()}` }),
});

export default {
  "GET /brands": [OFFICE, ofBrand],
  "GET /brands/:id": [OUR_OFFICE, ofBrand],
};
