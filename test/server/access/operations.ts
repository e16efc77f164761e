import { ANYONE } from "../../support/accessRows";

export default { "GET /ready": [ANYONE] };
