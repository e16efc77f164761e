import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { forgetExpired } from "../../server/accounts/expiry";
import { announceRouteChanges } from "../../server/notices/routeNotices";
import { PASSWORD } from "../support/agency";
import { codesIn, lastCode, mailsTo } from "../support/mail";
import { startTestServer, TEST_NOW } from "../support/testServer";

const server = await startTestServer({ environment: { TRUST_PROXY: "true" } });
afterAll(server.stop);
beforeEach(() => server.clock.set(TEST_NOW));
const agency = await server.agency();

const post = (path, body, headers = {}) => server.nobody.send("POST", path, body, headers);
const statusOf = async (reply) => (await reply).status;
const login = ({ email }, fields = {}, headers = {}) =>
  post("/auth/login", { email, password: PASSWORD, ...fields }, headers);
const sessionOf = async (user) => (await login(user)).body;
const refresh = ({ refreshToken }) => post("/auth/refresh", { refreshToken });
const as = (session) => server.withToken(session.accessToken);
const me = (session) => as(session).send("GET", "/me");
const newEmail = () => `${randomUUID()}@agency.test`;
const found = (email) =>
  post("/workspaces", {
    companyName: "Nova",
    timezone: "UTC",
    name: "Nina",
    email,
    password: PASSWORD,
  });
const inviteBy = (admin, fields = {}) =>
  admin.send("POST", "/users", { email: newEmail(), name: "Rita", role: "promoter", ...fields });
const invite = async (fields = {}) => (await inviteBy(agency.admin, fields)).body;
const accept = (code) => post("/auth/set-password", { code, password: PASSWORD });
const redeem = (code) => post("/auth/magic/redeem", { code });
const atOnce = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map(({ status }) => status).sort();

async function magicCode(user) {
  await post("/auth/magic", { email: user.email });
  return lastCode(server, user);
}

describe("e-mail", () => {
  test("is trimmed, case-blind and unique within a company", async () => {
    const shouted = { email: ` ${agency.admin.email.toUpperCase()} ` };
    expect((await sessionOf(shouted)).user.id).toBe(agency.admin.id);
    expect(await invite(shouted)).toMatchObject({ code: "email_taken" });
  });

  test("in two workspaces, sign-in asks which and a magic mail names a link for each", async () => {
    const other = await server.agency({ name: "Água Viva" });
    const here = await agency.user("promoter");
    await other.user("promoter", { email: here.email });
    const workspaces = [other, agency].map(({ id, name }) => ({ id, name }));
    expect(await login(here)).toMatchObject({ status: 409, body: { details: { workspaces } } });
    expect((await login(here, { companyId: other.id })).body.company.id).toBe(other.id);

    await post("/auth/magic", { email: here.email });
    const [mail] = await mailsTo(server, here);
    expect(mail.text).toMatch(/Sign in to Água Viva[^]+Sign in to Vitrine Trade/);
    const opened = await Promise.all(codesIn(mail).map(redeem));
    expect(opened.map(({ body }) => body.company)).toMatchObject(workspaces);
  });

  test("known, pending and unknown addresses get the same answers", async () => {
    const stranger = { email: newEmail() };
    for (const user of [await agency.user("promoter"), await invite(), stranger]) {
      expect(await login(user, { password: "wrong" })).toMatchObject({
        status: 401,
        body: { code: "wrong_credentials", message: "Wrong e-mail or password" },
      });
      expect(await statusOf(post("/auth/magic", { email: user.email }))).toBe(202);
    }
    expect(await mailsTo(server, stranger)).toEqual([]);
  });
});

describe("an address not yet proven", () => {
  test("founds one workspace and invites 200 people, until its link is spent", async () => {
    const email = newEmail();
    expect(await atOnce(2, () => found(email))).toEqual([201, 409]);
    const session = await sessionOf({ email });
    expect((await me(session)).body.emailProven).toBe(false);
    await server.sql("update companies set invitations_sent = 199 where id = $1", [
      session.company.id,
    ]);
    const last = await inviteBy(as(session));
    expect(await statusOf(as(session).send("DELETE", `/users/${last.body.id}`))).toBe(204);
    expect((await inviteBy(as(session))).body.message).toContain("200 people");

    expect(await statusOf(post("/auth/confirm", { code: await lastCode(server, { email }) }))).toBe(
      204,
    );
    expect(await statusOf(inviteBy(as(session)))).toBe(201);
    expect(await statusOf(found(email))).toBe(201);
  });

  test("loses its password and sessions to whoever signs in by magic link", async () => {
    const { body: squatter } = await found(newEmail());
    const { body: owner } = await redeem(await magicCode(squatter.user));
    for (const attempt of [me(squatter), refresh(squatter), login(squatter.user)])
      expect(await statusOf(attempt)).toBe(401);
    expect((await me(owner)).body).toMatchObject({
      emailProven: true,
      needsCurrentPassword: false,
    });
  });
});

describe("links in mail", () => {
  test("a code works once, for its purpose, and outlasts a newer one and a scanner", async () => {
    const user = await agency.user("promoter");
    const [first, second] = [await magicCode(user), await magicCode(user)];
    expect(first).toMatch(/^[\da-f]{32}$/);
    await server.nobody.send("GET", `/app/magic?code=${first}`);
    expect((await accept(first)).body.code).toBe("link_not_valid");
    expect(await atOnce(3, () => redeem(first))).toEqual([200, 400, 400]);
    server.clock.advance(15 * MINUTE_MS);
    expect((await redeem(second)).body.message).toContain("expired or was already used");
  });

  test("an invitation lasts 7 days, can be resent, and sets only a first password", async () => {
    const user = await invite();
    const resend = async () => {
      await agency.admin.send("POST", `/users/${user.id}/resend`);
      return lastCode(server, user);
    };
    const stale = await lastCode(server, user);
    server.clock.advance(DAY_MS);
    const [second, third] = [await resend(), await resend()];
    server.clock.advance(6 * DAY_MS);
    expect(await statusOf(accept(stale))).toBe(400);
    for (const password of ["1234567", "x".repeat(257)])
      expect(await statusOf(post("/auth/set-password", { code: second, password }))).toBe(400);
    expect((await accept(second)).body.user.status).toBe("active");
    expect(await statusOf(accept(third))).toBe(400);
    expect(await statusOf(login(user))).toBe(200);
  });

  test("a pending user who redeems a magic link is asked for a password", async () => {
    const user = await invite();
    await server.jobsDone();
    const { body } = await redeem(await magicCode(user));
    expect(body).toEqual({ mustSetPassword: true, code: expect.any(String) });
    expect((await accept(body.code)).body.user.id).toBe(user.id);
  });

  test("a corrected address voids the link that went to the wrong one", async () => {
    const user = await invite();
    const misdirected = await lastCode(server, user);
    const correct = () => agency.admin.send("PATCH", `/users/${user.id}`, { email: newEmail() });
    const { body: corrected } = await correct();
    expect(await statusOf(accept(misdirected))).toBe(400);
    expect(await statusOf(accept(await lastCode(server, corrected)))).toBe(200);
    expect((await correct()).body.code).toBe("email_fixed");
  });

  test("an invitation is in the inviter's language, and names stay text", async () => {
    const admin = await agency.user("admin", { language: "pt", name: "Bia\r\nBcc: x@agency.test" });
    const { body: user } = await inviteBy(admin, { name: "<b>Rita</b>" });
    const [mail] = await mailsTo(server, user);
    expect(mail.subject).toBe("Convite de Vitrine Trade para o Shelftrail");
    expect(mail.text).toContain(`${server.url}/app/invite?code=`);
    expect(mail.html).toContain("&#60;b&#62;Rita");
    expect(await mailsTo(server, { email: "x@agency.test" })).toEqual([]);
  });

  test("a mail outage delays an invitation, and no secret is stored or logged", async () => {
    server.inbox.down = true;
    const user = await invite();
    expect(await mailsTo(server, user)).toEqual([]);
    const waiting = await server.sql("select * from graphile_worker._private_jobs");
    server.inbox.down = false;
    await server.jobsDone({ hurry: true });
    const code = await lastCode(server, user);
    const links = await server.sql("select * from links");
    const { body: session } = await accept(code);
    const sessions = await server.sql("select * from sessions natural join passwords");

    const kept = JSON.stringify([waiting, links, sessions, server.logLines]);
    expect(JSON.stringify(waiting)).toContain(user.id);
    expect(sessions.find((row) => row.user_id === user.id).hash).toMatch(/^\$argon2id\$.*m=19456/);
    for (const secret of [code, PASSWORD, session.accessToken, session.refreshToken.split(".")[2]])
      expect(kept).not.toContain(secret);
  });
});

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

  test("signing out ends both tokens at once", async () => {
    const session = await sessionOf(agency.admin);
    expect(await statusOf(post("/auth/logout", session))).toBe(204);
    expect([await statusOf(me(session)), await statusOf(refresh(session))]).toEqual([401, 401]);
  });

  test("a browser's refresh token lives in a cookie that only our own pages can use", async () => {
    const mode = { "x-session-mode": "cookie" };
    const { body, headers } = await login(agency.admin, {}, mode);
    expect(body.refreshToken).toBeUndefined();
    const guarded = expect.stringContaining("HttpOnly; SameSite=Strict");
    expect(headers.getSetCookie()).toEqual([guarded, guarded]);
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

describe("limits", () => {
  test("10 wrong passwords, even at once, close one account to one IP for 15 minutes", async () => {
    const user = await agency.user("promoter");
    expect(await atOnce(13, () => login(user, { password: "wrong" }))).toEqual([
      ...Array(10).fill(401),
      ...Array(3).fill(429),
    ]);
    expect((await login(user)).body.message).toContain("10 wrong passwords in 15 minutes");
    expect(await statusOf(login(user, {}, { "x-forwarded-for": "192.0.2.7" }))).toBe(200);
    expect(await statusOf(login(agency.admin))).toBe(200);
    expect(await statusOf(redeem(await magicCode(user)))).toBe(200);
    server.clock.advance(15 * MINUTE_MS);
    expect(await atOnce(12, () => login(user))).toEqual(Array(12).fill(200));
  });

  test("an address gets 5 magic links an hour, known or not", async () => {
    const user = await agency.user("promoter");
    for (const email of [user.email, newEmail()])
      expect(await atOnce(6, () => post("/auth/magic", { email }))).toEqual([
        ...Array(5).fill(202),
        429,
      ]);
    expect(await mailsTo(server, user)).toHaveLength(5);
    server.clock.advance(60 * MINUTE_MS);
    expect(await statusOf(post("/auth/magic", { email: user.email }))).toBe(202);
  });
});

describe("route notices", () => {
  const routeId = randomUUID();
  const change = ({ id }, fields = {}) => ({
    kind: "published",
    promoterId: id,
    routeId,
    date: "2026-03-12",
    stops: 6,
    ...fields,
  });
  const pushesTo = ({ phone }) => server.receiver.pushes.filter(({ to }) => to === phone);

  async function announce(changes, absence = undefined) {
    await agency.inCompany((tx) => announceRouteChanges(tx, changes, absence));
    await server.jobsDone();
  }

  async function withPhone(fields = {}) {
    const user = await agency.user("promoter", fields);
    const phone = `ExponentPushToken[${user.id}]`;
    await user.send("POST", "/devices", { token: phone });
    return { ...user, phone };
  }

  test("each promoter gets one mail and one push for a batch, in their language", async () => {
    const [ann, bia] = [await withPhone(), await withPhone({ language: "pt" })];
    await announce([change(bia, { date: "2026-03-13" }), change(ann), change(bia)]);
    const data = { routeId, path: "today?date=2026-03-12" };
    expect(pushesTo(ann)).toMatchObject([
      { title: "New route", body: "Thu, March 12 · 6 stops", data },
    ]);
    expect(pushesTo(bia)).toMatchObject([{ title: "2 novos roteiros", data }]);
    expect(await mailsTo(server, bia)).toMatchObject([
      { text: expect.stringContaining("13 de março: Novo roteiro · 6 paradas") },
    ]);
  });

  test("both sides of an absence are told, also when no route moved", async () => {
    const [absent, cover] = [await withPhone({ name: "Ana" }), await withPhone({ name: "Caio" })];
    await announce([], { absent, cover, from: "2026-03-12", to: "2026-03-13" });
    expect(pushesTo(absent)).toMatchObject([{ title: "Caio covers your routes" }]);
    expect(await mailsTo(server, cover)).toMatchObject([
      { subject: "You cover for Ana: Thu, March 12 to Fri, March 13" },
    ]);
  });

  test("pushes go 100 to a request, and tokens dead in a ticket or a receipt are dropped", async () => {
    const user = await agency.user("promoter");
    await server.sql(
      `insert into devices (company_id, token, user_id, session_id)
       select company_id, 'many' || n, user_id, id from sessions, generate_series(1, 230) n where user_id = $1`,
      [user.id],
    );
    server.receiver.deadInTicket.add("many7");
    server.receiver.deadInReceipt.add("many8");
    const bound = () => server.sql("select from devices where user_id = $1", [user.id]);
    await announce([change(user)]);
    expect(server.receiver.pushes.filter(({ to }) => to.startsWith("many"))).toHaveLength(229);
    expect(await bound()).toHaveLength(229);
    await server.jobsDone({ hurry: true });
    expect(await bound()).toHaveLength(228);
  });

  test("a throttled push is sent again later, alone", async () => {
    const [free, busy] = [await withPhone(), await withPhone()];
    const received = () => [free, busy].map((user) => pushesTo(user).length);
    server.receiver.throttled.add(busy.phone);
    await announce([change(free), change(busy)]);
    expect(received()).toEqual([1, 0]);
    server.receiver.throttled.clear();
    await server.jobsDone({ hurry: true });
    expect(received()).toEqual([1, 1]);
  });

  test("mail to a mailbox that does not exist is not tried again", async () => {
    const user = await withPhone();
    server.inbox.unknown.add(user.email);
    await announce([change(user)]);
    server.inbox.unknown.clear();
    await server.jobsDone({ hurry: true });
    expect(await mailsTo(server, user)).toEqual([]);
    expect(pushesTo(user)).toHaveLength(1);
  });

  test("a push outage delays the push alone, and skips phones that changed hands", async () => {
    const [stays, lends, leaves] = [await withPhone(), await withPhone(), await withPhone()];
    const session = await sessionOf(leaves);
    await as(session).send("POST", "/devices", { token: leaves.phone });
    server.receiver.down = true;
    await announce([stays, lends, leaves].map((user) => change(user)));
    expect(pushesTo(stays)).toEqual([]);

    await post("/auth/logout", session);
    await (await server.agency()).admin.send("POST", "/devices", { token: lends.phone });
    server.receiver.down = false;
    await server.jobsDone({ hurry: true });
    expect([stays, lends, leaves].map((user) => pushesTo(user).length)).toEqual([1, 0, 0]);
    expect(await mailsTo(server, stays)).toHaveLength(1);
  });
});

test("what has run out is forgotten, and nothing else", async () => {
  server.clock.advance(400 * DAY_MS);
  const session = await sessionOf(agency.admin);
  await server.runJob(forgetExpired);
  const left = "select from sessions union all select from links union all select from attempts";
  expect(await server.sql(left)).toHaveLength(1);
  expect(await statusOf(me(session))).toBe(200);
});
