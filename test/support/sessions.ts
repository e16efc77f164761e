import { PASSWORD } from "./agency";
import { lastCode } from "./mail";

export const statusOf = async (reply) => (await reply).status;

/** The calls with which people get in, as an outside client makes them. */
export function waysIn(server) {
  const post = (path, body, headers = {}) => server.nobody.send("POST", path, body, headers);
  const login = ({ email }, fields = {}, headers = {}) =>
    post("/auth/login", { email, password: PASSWORD, ...fields }, headers);
  const as = (session) => server.withToken(session.accessToken);
  const founder = { companyName: "Nova", timezone: "UTC", name: "Nina", password: PASSWORD };
  return {
    post,
    login,
    as,
    found: (email, headers = {}) => post("/workspaces", { ...founder, email }, headers),
    sessionOf: async (user) => (await login(user)).body,
    refresh: ({ refreshToken }) => post("/auth/refresh", { refreshToken }),
    me: (session) => as(session).send("GET", "/me"),
    accept: (code, password = PASSWORD) => post("/auth/set-password", { code, password }),
    redeem: (code) => post("/auth/magic/redeem", { code }),
    async magicCode(user) {
      await post("/auth/magic", { email: user.email });
      return lastCode(server, user);
    },
  };
}
