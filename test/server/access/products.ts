import { MEMBER, OFFICE, OUR_MARK, OUR_OFFICE } from "../../support/accessRows";

const ofProduct = async ({ agency }) => ({
  params: await agency.insert("products", { name: OUR_MARK }),
});

export default {
  "GET /products": [OFFICE, ofProduct],
  "GET /products/shelf-list": [MEMBER, ofProduct],
  "GET /products/:id": [OUR_OFFICE, ofProduct],
};
