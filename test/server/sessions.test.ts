import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { PASSWORD } from "../support/agency";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { statusOf, waysIn } from "../support/sessions";
import { startTestServer, TEST_NOW } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => server.clock.set(TEST_NOW));
const agency = await server.agency();
const { post, login, as, sessionOf, refresh, me, redeem, magicCode } = waysIn(server);

describe("sessions", () => {
  test("an access token lasts 15 minutes, a refresh token 60 days from its last use", async () => {
    let session = await sessionOf(await agency.user("promoter"));
    server.clock.advance(15 * MINUTE_MS);
    expect(await statusOf(me(session))).toBe(401);
    for (let round = 0; round < 2; round += 1) {
      server.clock.advance(59 * DAY_MS);
      session = (await refresh(session)).body;
      expect(await statusOf(me(session))).toBe(200);
    }
    server.clock.advance(60 * DAY_MS);
    expect(await statusOf(refresh(session))).toBe(401);
  });

  test("a lost refresh reply signs nobody out, but a token two back is dead", async () => {
    const first = await sessionOf(await agency.user("promoter"));
    const [lost, second] = await Promise.all([refresh(first), refresh(first)]);
    expect(second.body.refreshToken).toBe(lost.body.refreshToken);
    const third = await refresh(second.body);
    expect(await statusOf(refresh(first))).toBe(401);
    expect(await statusOf(refresh(third.body))).toBe(200);
  });

  test("a phone that lost a reply and then its signal still refreshes days later", async () => {
    const held = await sessionOf(await agency.user("promoter"));
    await refresh(held);
    server.clock.advance(3 * DAY_MS);
    expect(await statusOf(refresh((await refresh(held)).body))).toBe(200);
  });

  test("a token reused long after it was replaced ends its session, however busy the copy is", async () => {
    const owner = await sessionOf(await agency.user("promoter"));
    let copy = owner;
    for (let minute = 0; minute < 15; minute += 1) {
      copy = (await refresh(copy)).body;
      server.clock.advance(MINUTE_MS);
    }
    const [companyId, sessionId] = owner.refreshToken.split(".");
    const guessed = { refreshToken: `${companyId}.${sessionId}.secret.seal` };
    await Promise.all([refresh(guessed), post("/auth/logout", guessed)]);
    expect(await statusOf(me(copy))).toBe(200);

    expect(await statusOf(refresh(owner))).toBe(401);
    expect([await statusOf(me(copy)), await statusOf(refresh(copy))]).toEqual([401, 401]);
  });

  test("the owner's sign-out also ends a copy that has refreshed since", async () => {
    const owner = await sessionOf(agency.admin);
    const copy = (await refresh((await refresh(owner)).body)).body;
    await post("/auth/logout", owner);
    expect(await statusOf(refresh(copy))).toBe(401);
  });

  test("a token of three parts, as phones on 1.1.0 hold, refreshes", async () => {
    const { refreshToken } = await sessionOf(agency.admin);
    expect(await statusOf(refresh({ refreshToken: refreshToken.split(".", 3).join(".") }))).toBe(
      200,
    );
  });

  test("a new password voids unused sign-in links", async () => {
    const user = await agency.user("promoter");
    const code = await magicCode(user);
    await user.send("POST", "/me/password", {
      currentPassword: PASSWORD,
      password: "a new password",
    });
    expect(await statusOf(redeem(code))).toBe(400);
  });

  test("signing out ends both tokens at once", async () => {
    const session = await sessionOf(agency.admin);
    expect(await statusOf(post("/auth/logout", session))).toBe(204);
    expect([await statusOf(me(session)), await statusOf(refresh(session))]).toEqual([401, 401]);
  });

  test("a browser's refresh token lives in a cookie that only our own pages can use", async () => {
    const mode = { "x-session-mode": "cookie" };
    const { body, headers } = await login(agency.admin, {}, mode);
    expect(body.refreshToken).toBeUndefined();
    expect(headers.getSetCookie()).toEqual([
      expect.stringMatching(/^shelftrail_session=.*HttpOnly; SameSite=Strict/),
      expect.stringMatching(/^shelftrail_files=.*HttpOnly; SameSite=Lax/),
    ]);
    const cookie = headers
      .getSetCookie()
      .map((line) => line.split(";")[0])
      .join("; ");
    const get = (path) => statusOf(server.nobody.send("GET", path, undefined, { cookie }));

    expect(await statusOf(post("/auth/refresh", {}, { cookie }))).toBe(401);
    expect(await statusOf(post("/auth/refresh", {}, { cookie, ...mode }))).toBe(200);
    expect([await get(`/media/${randomUUID()}`), await get("/users")]).toEqual([404, 401]);
    await post("/auth/logout", {}, { cookie, ...mode });
    expect(await get(`/media/${randomUUID()}`)).toBe(401);
  });

  test("a new password needs the old one or a fresh magic link, and ends other sessions", async () => {
    const user = await agency.user("promoter");
    const elsewhere = await sessionOf(user);
    const change = (session, body) => statusOf(as(session).send("POST", "/me/password", body));
    const password = "ação entre amigos";
    expect(await change(elsewhere, { password })).toBe(422);
    expect(await change(elsewhere, { password, currentPassword: "wrong" })).toBe(422);

    const { body: linked } = await redeem(await magicCode(user));
    expect(await change(linked, { password })).toBe(204);
    expect(await statusOf(me(elsewhere))).toBe(401);
    expect(await change(linked, { password: PASSWORD })).toBe(422);
    expect(await statusOf(login(user))).toBe(401);
    expect(await statusOf(login(user, { password: password.normalize("NFD") }))).toBe(200);
  });

  test("after deactivation only a promoter's session refreshes, for 7 days", async () => {
    const users = [await agency.user("promoter"), await agency.user("supervisor")];
    const [promoter, supervisor] = await Promise.all(users.map(sessionOf));
    const code = await magicCode(users[0]);
    for (const { id } of users) await agency.admin.send("POST", `/users/${id}/deactivate`);

    const refused = [me(promoter), login(users[0]), redeem(code), refresh(supervisor)];
    expect(await Promise.all(refused.map(statusOf))).toEqual([403, 403, 400, 401]);
    server.clock.advance(6 * DAY_MS);
    const { body: renewed } = await refresh(promoter);
    expect(await statusOf(me(renewed))).toBe(403);
    server.clock.advance(DAY_MS);
    expect(await statusOf(refresh(renewed))).toBe(401);
  });
});

describe("signing out everywhere", () => {
  const phone = phoneOn(server.clock);
  const signOut = (caller, { id }, body = {}) => caller.send("POST", `/users/${id}/sign-out`, body);

  test("leaves a lost phone able to hand in its work for a week, and nothing else", async () => {
    const user = await agency.user("promoter");
    const [visit] = (await agency.route(user)).visits;
    const lost = await sessionOf(user);
    await as(lost).send("POST", "/devices", { token: "ExponentPushToken[lost]" });
    const code = await magicCode(user);
    expect(await statusOf(signOut(agency.admin, user))).toBe(204);

    const photo = await as(lost).upload(uploadMedia, await jpeg());
    for (const path of ["/me", "/me/badge", "/today", "/documents", photo.url])
      expect((await as(lost).send("GET", path)).body.code, path).toBe("signed_out");
    for (const path of ["/me/erase", "/me/password", "/devices", `/users/${user.id}/sign-out`])
      expect((await as(lost).send("POST", path, { password: PASSWORD })).body.code, path).toBe(
        "signed_out",
      );
    expect(await statusOf(redeem(code))).toBe(400);
    expect(await server.sql("select from devices where user_id = $1", [user.id])).toEqual([]);

    const { body: renewed } = await refresh(lost);
    expect(renewed.signedOut).toBe(true);
    await phone.send(as(renewed), phone.checkIn(visit), phone.checkOut(visit));
    expect((await agency.admin.send("GET", `/visits/${visit.id}`)).body.status).toBe("done");

    expect(await statusOf(me(await sessionOf(user)))).toBe(200);
    server.clock.advance(7 * DAY_MS);
    expect(await statusOf(refresh(renewed))).toBe(401);
  });

  test("is open to anyone for themselves, who may keep the session in hand", async () => {
    const user = await agency.user("supervisor");
    const [here, elsewhere] = [await sessionOf(user), await sessionOf(user)];
    expect(await statusOf(signOut(as(here), agency.admin))).toBe(403);
    await signOut(as(here), user, { exceptThisSession: true });
    const answers = [me(here), me(elsewhere), refresh(elsewhere)];
    expect(await Promise.all(answers.map(statusOf))).toEqual([200, 401, 401]);
  });

  test("comes with deactivation, and reactivation does not undo it", async () => {
    const users = [await agency.user("promoter"), await agency.user("supervisor")];
    const sessions = await Promise.all(users.map(sessionOf));
    for (const step of ["deactivate", "reactivate"])
      for (const { id } of users) await agency.admin.send("POST", `/users/${id}/${step}`);
    expect(await Promise.all(sessions.map(me).map(statusOf))).toEqual([403, 401]);
    expect(await statusOf(me(await sessionOf(users[0])))).toBe(200);
  });
});
