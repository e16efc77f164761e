import { ADMIN, OFFICE, PROMOTER } from "../../support/accessRows";

const dayAt = ({ store: { lat, lon } }) => ({ travelMode: "car", points: [{ lat, lon }] });

export default {
  "POST /roads/legs": [OFFICE, async (world) => ({ body: dayAt(world) })],
  "POST /roads/streets": [OFFICE, async (world) => ({ body: { days: [dayAt(world)] } })],
  "GET /roads/mine": [PROMOTER],
  "GET /company/traffic": [ADMIN],
  "PATCH /company/traffic": [ADMIN, async () => ({ body: { car: 2 } })],
  "GET /company/traffic/fit": [ADMIN],
};
