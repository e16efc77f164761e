import { MEMBER, OUR_MARK, OUR_OFFICE, OWNER, OWNER_OR_OFFICE } from "../../support/accessRows";
import { shareDocument } from "../../support/documents";

const share = ({ supervisor, promoter }) =>
  shareDocument(supervisor, { title: OUR_MARK, promoters: [promoter] });
const ourDocument = async (world) => ({ params: await share(world) });

export default {
  "GET /documents": [MEMBER, ourDocument],
  // The file is the supervisor's, and nobody else can cite it.
  "POST /documents": [
    { ...OUR_OFFICE, admin: 404 },
    async (world) => ({ body: { ...(await share(world)), id: undefined } }),
  ],
  "GET /documents/:id": [OWNER_OR_OFFICE, ourDocument],
  "PATCH /documents/:id": [
    OUR_OFFICE,
    async (world) => ({ params: await share(world), body: { neededAtDoor: true } }),
  ],
  "DELETE /documents/:id": [OUR_OFFICE, ourDocument],
  "POST /documents/:id/read": [OWNER, ourDocument],
  "GET /documents/:id/readers": [OUR_OFFICE, ourDocument],
};
