import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { forgetExpired } from "../../server/accounts/expiry";
import { PASSWORD } from "../support/agency";
import { codesIn, lastCode, mailsTo } from "../support/mail";
import { statusOf, waysIn } from "../support/sessions";
import { startTestServer, TEST_NOW } from "../support/testServer";

const server = await startTestServer({ environment: { TRUST_PROXY: "true" } });
afterAll(server.stop);
beforeEach(() => server.clock.set(TEST_NOW));
const agency = await server.agency();

const { post, login, as, found, sessionOf, refresh, me, accept, redeem, magicCode } =
  waysIn(server);
const newEmail = () => `${randomUUID()}@agency.test`;
const inviteBy = (admin, fields = {}) =>
  admin.send("POST", "/users", { email: newEmail(), name: "Rita", role: "promoter", ...fields });
const invite = async (fields = {}) => (await inviteBy(agency.admin, fields)).body;
const atOnce = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map(({ status }) => status).sort();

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
    await server.jobsDone();
    const { body: owner } = await redeem(await magicCode(squatter.user));
    for (const attempt of [me(squatter), refresh(squatter), login(squatter.user)])
      expect(await statusOf(attempt)).toBe(401);
    expect((await me(owner)).body).toMatchObject({
      emailProven: true,
      hasPassword: false,
      needsCurrentPassword: false,
    });
    expect(owner.passwordRemoved).toBe(true);
    expect((await mailsTo(server, owner.user)).at(-1).text).toContain("removes the password");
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

  test.each([
    ["pt-BR", "pt"],
    ["*", "en"],
  ])("a newcomer who reads their invitation in %s goes on in %s", async (tags, language) => {
    const user = await invite();
    const body = { code: await lastCode(server, user), password: PASSWORD };
    const joined = await server.nobody.send("POST", "/auth/set-password", body, {
      "accept-language": tags,
    });
    expect(joined.body.user.language).toBe(language);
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

describe("a person with no e-mail", () => {
  const { admin } = agency;
  const linkFor = (user) => admin.send("POST", `/users/${user.id}/access-link`);
  const codeFor = async (user) => new URL((await linkFor(user)).body.url).searchParams.get("code");
  const byPhone = (phone, password = PASSWORD) => post("/auth/login", { phone, password });

  test("joins by a link, signs in by phone however it is written, and recovers by another link", async () => {
    await server.jobsDone();
    const mailed = server.inbox.mails.length;
    const user = await invite({ email: undefined, phone: "\u202a+55 11 98765\u20114321\u202c" });
    expect(user).toMatchObject({ email: "", phone: "+55 11 98765-4321", status: "pending" });
    const [first, spare] = [await codeFor(user), await codeFor(user)];
    const { body: joined } = await accept(first);
    const badge = (await as(joined).send("GET", "/me/badge")).body.id;
    for (const code of [first, spare]) expect(await statusOf(accept(code))).toBe(400);
    for (const typed of ["11987654321", "(011) 9 8765-4321", "5511987654321"])
      expect((await byPhone(typed)).body.user.id).toBe(user.id);
    expect((await byPhone("21987654321")).body.message).toBe("Wrong phone number or password");

    const { body: recovered } = await accept(await codeFor(user), "another password");
    expect(await Promise.all([me(joined), byPhone("11987654321")].map(statusOf))).toEqual([
      401, 401,
    ]);
    expect(await statusOf(byPhone("11987654321", "another password"))).toBe(200);
    expect((await as(recovered).send("GET", "/me/badge")).body.id).toBe(badge);

    const { body: log } = await admin.send("GET", `/audit?topic=access&userId=${user.id}`);
    expect(log.items).toMatchObject(
      Array(3).fill({ action: "access_link_made", actorId: admin.id }),
    );
    await server.jobsDone();
    expect(server.inbox.mails).toHaveLength(mailed);
    expect((await admin.send("GET", "/users?q=98765-43")).body.items).toMatchObject([
      { id: user.id },
    ]);
  });

  test.each([
    ["deactivated", ["POST /deactivate"]],
    ["deactivated and brought back", ["POST /deactivate", "POST /reactivate"]],
    ["signed out everywhere", ["POST /sign-out"]],
    ["made a supervisor", ["PATCH "], { role: "supervisor" }],
    ["deleted", ["DELETE "]],
  ])("cannot use a link from an admin who was then %s", async (_, calls, body = undefined) => {
    const company = await server.agency();
    const [leaver, user] = [
      await company.user("admin"),
      await company.user("promoter", { email: "", phone: "21 99999-0009" }),
    ];
    const codeFrom = async (maker) => {
      const { url } = (await maker.send("POST", `/users/${user.id}/access-link`)).body;
      return new URL(url).searchParams.get("code");
    };
    const [theirs, colleagues] = [await codeFrom(leaver), await codeFrom(company.admin)];
    for (const [method, action] of calls.map((call) => call.split(" ")))
      await company.admin.send(method, `/users/${leaver.id}${action}`, body);
    expect(await statusOf(accept(theirs))).toBe(400);
    expect(await statusOf(accept(colleagues))).toBe(200);
  });

  test("needs a phone that nobody else on the team has", async () => {
    const user = await invite({ email: "", phone: "(21) 99999-0001" });
    const refusals = [
      await invite({ phone: "+5521999990001" }),
      await invite({ email: undefined }),
      await invite({ phone: "9999" }),
      (await admin.send("PATCH", `/users/${user.id}`, { phone: null })).body,
      (await admin.send("POST", `/users/${user.id}/resend`)).body,
    ];
    expect(refusals.map(({ code }) => code)).toEqual([
      "phone_taken",
      "no_email_or_phone",
      "invalid_input",
      "no_email_or_phone",
      "no_email",
    ]);
  });

  test("is the only one for whom an admin's link works", async () => {
    expect((await linkFor(await agency.user("supervisor"))).body.code).toBe("has_email");
    const user = await invite({ email: "", phone: "21 99999-0002" });
    for (const correction of [{ phone: "21 99999-0003" }, { email: newEmail() }]) {
      const code = await codeFor(user);
      await admin.send("PATCH", `/users/${user.id}`, correction);
      expect(await statusOf(accept(code))).toBe(400);
    }
  });

  test("has wrong passwords counted for the number, whatever its spelling", async () => {
    await agency.user("promoter", { email: "", phone: "31 98888-0000" });
    await atOnce(10, (_, index) => byPhone(`31 98888${"-".repeat(index)}0000`, "wrong"));
    expect(await statusOf(byPhone("+55 31 988880000"))).toBe(429);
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

test("the privacy page needs no account, and gives way to the operator's own", async () => {
  const open = (query = "") => fetch(`${server.url}/privacy${query}`, { redirect: "manual" });
  expect(await (await open()).text()).toContain("What is collected");
  expect(await (await open("?language=pt")).text()).toContain("O que é coletado");
  server.services.settings.PRIVACY_URL = "https://agency.example/política";
  expect((await open()).headers.get("location")).toBe("https://agency.example/pol%C3%ADtica");
});

test("what has run out is forgotten, and nothing else", async () => {
  await server.jobsDone();
  server.clock.advance(400 * DAY_MS);
  const session = await sessionOf(agency.admin);
  await server.runJob(forgetExpired);
  const left = "select from sessions union all select from links union all select from attempts";
  expect(await server.sql(left)).toHaveLength(1);
  expect(await statusOf(me(session))).toBe(200);
});
