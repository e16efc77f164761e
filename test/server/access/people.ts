import { randomInt, randomUUID } from "node:crypto";
import { signIn } from "@shelftrail/domain/api/accounts";
import { getMyBadge } from "@shelftrail/domain/api/badges";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { createLink } from "../../../server/accounts/links";
import {
  ADMIN,
  ANYONE,
  MEMBER,
  OFFICE,
  OUR_ADMIN,
  OUR_MARK,
  OUR_OFFICE,
} from "../../support/accessRows";
import { PASSWORD } from "../../support/agency";
import { jpeg } from "../../support/pictures";

const newEmail = () => `${randomUUID()}@agency.test`;
const sending = (body) => () => ({ body });

const onNewUser =
  (fields = {}, body = undefined) =>
  async ({ agency }) => ({
    params: await agency.user("promoter", { name: OUR_MARK, ...fields }),
    body,
  });

const spending =
  (purpose, fields) =>
  async ({ agency, server }) => {
    const user = await agency.user("promoter", fields);
    const { code } = await agency.inCompany((tx) =>
      createLink(tx, purpose, user, server.clock.now()),
    );
    return { body: { code, password: PASSWORD } };
  };

const credentials = ({ promoter }) => ({ body: { email: promoter.email, password: PASSWORD } });
const heldSession = async (world) => ({
  body: await world.promoter.call(signIn, credentials(world)),
});

async function onBadge({ promoter }) {
  const { id, token } = await promoter.call(getMyBadge);
  return { params: { id }, query: { token } };
}

export default {
  "GET /privacy": [ANYONE],
  "GET /workspaces/sign-up": [ANYONE],
  "POST /workspaces": [
    ANYONE,
    () => ({
      body: {
        companyName: "Nova",
        timezone: "UTC",
        name: "Nina",
        email: newEmail(),
        password: PASSWORD,
      },
    }),
  ],
  "POST /auth/login": [ANYONE, credentials],
  "POST /auth/magic": [ANYONE, () => ({ body: { email: newEmail() } })],
  "POST /auth/magic/redeem": [ANYONE, spending("magic", {})],
  "POST /auth/set-password": [ANYONE, spending("invite", { status: "pending" })],
  "POST /auth/confirm": [ANYONE, spending("confirm", {})],
  "POST /auth/refresh": [ANYONE, heldSession],
  "POST /auth/logout": [ANYONE, sending({ refreshToken: "spent" })],
  "POST /devices": [MEMBER, sending({ token: "ExponentPushToken[access]" })],
  "GET /me": [MEMBER],
  "PATCH /me": [MEMBER, sending({ language: "en" })],
  "POST /me/confirmation": [MEMBER],
  "POST /me/password": [MEMBER, sending({ currentPassword: PASSWORD, password: PASSWORD })],
  // The outsiders serve every row, so each caller gets only as far as the password.
  "POST /me/erase": [
    { ...Object.fromEntries(Object.keys(MEMBER).map((caller) => [caller, 422])), nobody: 401 },
    sending({ password: "not the password" }),
  ],
  "PATCH /company": [ADMIN, sending({ holidays: ["2026-12-25"] })],
  "GET /users": [OFFICE],
  "GET /users/summary": [OFFICE],
  "POST /users": [ADMIN, () => ({ body: { email: newEmail(), name: "Nina", role: "promoter" } })],
  "GET /users/:id": [OUR_OFFICE, onNewUser()],
  "PATCH /users/:id": [OUR_OFFICE, onNewUser({}, { travelMode: "walk" })],
  "DELETE /users/:id": [OUR_ADMIN, onNewUser()],
  "POST /users/:id/resend": [OUR_ADMIN, onNewUser({ status: "pending" })],
  "POST /users/:id/deactivate": [OUR_ADMIN, onNewUser()],
  "POST /users/:id/reactivate": [OUR_ADMIN, onNewUser({ status: "inactive" })],
  "POST /users/:id/erase": [OUR_ADMIN, onNewUser({ status: "inactive" })],
  "POST /users/:id/sign-out": [OUR_ADMIN, onNewUser()],
  "POST /users/:id/access-link": [
    OUR_ADMIN,
    (world) => onNewUser({ email: "", phone: String(randomInt(1e10, 1e11)) })(world),
  ],
  "GET /audit": [ADMIN],
  "POST /users/:id/photo-review": [
    OUR_OFFICE,
    async (world) => {
      const { url } = await world.promoter.upload(uploadMedia, await jpeg());
      return onNewUser({ pendingPhotoUrl: url }, { photoUrl: url, approved: true })(world);
    },
  ],
  "GET /me/badge": [MEMBER],
  "GET /badges/:id": [MEMBER, onBadge],
  "GET /door/:id": [ANYONE, onBadge],
  "POST /badges/:id/revoke": [OUR_ADMIN, onBadge],
  "POST /badges/:id/renew": [OUR_ADMIN, onBadge],
  "POST /badges/:id/reissue": [OUR_ADMIN, onBadge],
};
