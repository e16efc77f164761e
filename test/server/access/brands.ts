import { randomUUID } from "node:crypto";
import { OFFICE, OUR_MARK, OUR_OFFICE } from "../../support/accessRows";

const ofBrand = async ({ agency }) => ({
  params: await agency.insert("brands", { name: `${OUR_MARK} ${randomUUID()}` }),
});
const named = () => ({ body: { name: randomUUID(), nearExpiryDays: 20 } });

export default {
  "GET /brands": [OFFICE, ofBrand],
  "POST /brands": [OFFICE, named],
  "GET /brands/:id": [OUR_OFFICE, ofBrand],
  "PATCH /brands/:id": [OUR_OFFICE, async (world) => ({ ...(await ofBrand(world)), ...named() })],
  "DELETE /brands/:id": [OUR_OFFICE, ofBrand],
};
