import { AVENIDA_PAULISTA } from "../../support/agency";
import { OFFICE, OUR_OFFICE } from "../../support/accessRows";

const ourStore = async ({ store }) => ({ params: store });

export default {
  "GET /stores": [OFFICE, async ({ store }) => ({ query: { q: store.name, ids: store.id } })],
  "GET /stores/points": [OFFICE],
  "POST /stores/by-codes": [OFFICE, async () => ({ body: { codes: ["7"], chain: "Sol" } })],
  "GET /stores/chains": [OFFICE],
  "GET /stores/counts": [OFFICE],
  "GET /stores/pin-suggestions": [OFFICE],
  "POST /stores": [
    OFFICE,
    async () => ({ body: { name: "Mercado", address: "", ...AVENIDA_PAULISTA } }),
  ],
  "GET /stores/:id": [OUR_OFFICE, ourStore],
  "PATCH /stores/:id": [
    OUR_OFFICE,
    async ({ store }) => ({ params: store, body: { radiusM: 200 } }),
  ],
  "DELETE /stores/:id": [OUR_OFFICE, async ({ agency }) => ({ params: await agency.store() })],
  "DELETE /stores/:id/pin-suggestion": [OUR_OFFICE, ourStore],
};
