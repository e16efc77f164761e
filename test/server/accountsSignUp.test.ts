import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, expect, test } from "vitest";
import { COMPANY_COMMANDS } from "../../server/team/operatorCommands";
import { lastCode } from "../support/mail";
import { statusOf, waysIn } from "../support/sessions";
import { startTestServer } from "../support/testServer";

// These tests follow one server from its first day, in order.
const server = await startTestServer({ environment: { OPEN_SIGN_UP: "", TRUST_PROXY: "true" } });
afterAll(server.stop);
const { settings } = server.services;
const { post, found, as, accept, me } = waysIn(server);

const newEmail = () => `${randomUUID()}@agency.test`;
const isOpen = async () => (await server.nobody.send("GET", "/workspaces/sign-up")).body.open;
const invite = (session, fields = { email: newEmail() }) =>
  as(session).send("POST", "/users", { name: "Rita", role: "promoter", ...fields });

const companies = async (name, ...args) =>
  COMPANY_COMMANDS.get(name)(args)(server.services.database);

test("by default a server takes its first workspace only, also when founders race", async () => {
  expect(await isOpen()).toBe(true);
  const replies = await Promise.all([1, 2, 3, 4].map(() => found(newEmail())));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 403, 403, 403]);
  expect(await isOpen()).toBe(false);
  expect((await found(newEmail())).body.code).toBe("sign_up_closed");
  expect(await server.sql("select daily_invitations, media_allowance_mb from companies")).toEqual([
    { daily_invitations: null, media_allowance_mb: null },
  ]);
});

test("the operator adds a company, and removes it only by its name", async () => {
  const email = newEmail();
  const said = await companies(
    ...["add", "--name", "Água Viva", "--timezone", "America/Bahia"],
    ...["--admin", "Bia", "--email", email, "--language", "pt"],
  );
  const { body: session } = await accept(await lastCode(server, { email }));
  expect(session).toMatchObject({ user: { role: "admin" }, company: { currency: "BRL" } });
  expect(said).toContain(session.company.id);

  await expect(companies("remove", session.company.id, "--name", "Nova")).rejects.toThrow(
    "Nothing was removed",
  );
  expect(await statusOf(me(session))).toBe(200);
  await companies("remove", session.company.id, "--name", "Água Viva");
  expect(await statusOf(me(session))).toBe(401);
});

test("on an open server a later workspace mails 500 invitations a day, until the operator allows more", async () => {
  settings.OPEN_SIGN_UP = true;
  const { body: session } = await found(newEmail());
  const { id } = session.company;
  await post("/auth/confirm", { code: await lastCode(server, session.user) });
  const { body: first } = await invite(session);
  await server.sql("update companies set invitations_that_day = 499 where id = $1", [id]);
  expect(await statusOf(invite(session))).toBe(201);
  expect((await invite(session)).body.message).toContain("500 invitations a day");
  expect(await statusOf(as(session).send("POST", `/users/${first.id}/resend`))).toBe(429);
  expect(await statusOf(invite(session, { phone: "11 98765-4321" }))).toBe(201);

  await companies("allow", id, "--invitations", "501");
  expect([await statusOf(invite(session)), await statusOf(invite(session))]).toEqual([201, 429]);
  const listed = await promisify(execFile)("npm", ["run", "companies", "--", "list"], {
    env: { ...process.env, DATABASE_URL: settings.DATABASE_URL },
  });
  expect(listed.stdout).toMatch(/unlimited a day[^]+0 of 2,000\n.*501 a day/);
  await server.sql("update companies set invitations_day = invitations_day - 1");
  expect(await statusOf(invite(session))).toBe(201);
});

test("one IP address founds 30 workspaces an hour", async () => {
  const from = (ip) => statusOf(found(newEmail(), { "x-forwarded-for": ip }));
  const statuses = await Promise.all(Array.from({ length: 31 }, () => from("192.0.2.1")));
  expect(statuses.sort()).toEqual([...Array(30).fill(201), 429]);
  expect(await from("192.0.2.2")).toBe(201);
  server.clock.advance(61 * MINUTE_MS);
  expect(await from("192.0.2.1")).toBe(201);
});
