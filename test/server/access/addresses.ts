import { OFFICE } from "../../support/accessRows";

export default {
  "GET /geocode": [OFFICE, () => ({ query: { q: "Avenida Paulista, 1578, São Paulo" } })],
};
