import { MEMBER, OFFICE, OUR_MARK, OUR_OFFICE } from "../../support/accessRows";

const body = { name: "Coffee 500 g", brand: "Aurora", ean: "", chains: ["Sol"] };

const ofProduct = async ({ agency }) => ({
  params: await agency.insert("products", { name: OUR_MARK }),
});

export default {
  "GET /products": [OFFICE, ofProduct],
  "GET /products/shelf-list": [MEMBER, ofProduct],
  "GET /products/:id": [OUR_OFFICE, ofProduct],
  "POST /products": [OFFICE, () => ({ body })],
  "PATCH /products/:id": [OUR_OFFICE, async (world) => ({ ...(await ofProduct(world)), body })],
  "DELETE /products/:id": [OUR_OFFICE, ofProduct],
};
