import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, test } from "vitest";
import { smtpMailer, withDefaults } from "../../server/notices/mailer";
import { expoPushSender } from "../../server/notices/pushSender";
import { announceRouteChanges } from "../../server/notices/routeNotices";
import { mailsTo } from "../support/mail";
import { waysIn } from "../support/sessions";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const agency = await server.agency();
const { post, as, sessionOf } = waysIn(server);

test("mail needs TLS except on loopback, and is not sent to a server that offers none", async () => {
  const needsTls = (host) => withDefaults(`smtp://u:p@${host}`).searchParams.get("requireTLS");
  for (const host of ["mail.example:587", "127.0.0.1.example", "localhost.example:25"])
    expect(needsTls(host), host).toBe("true");
  for (const host of ["localhost:25", "127.0.0.1", "[::1]:25", "relay.example?requireTLS=false"])
    expect(needsTls(host), host).toBe("false");

  const SMTP_URL = `${server.inbox.url}?requireTLS=true`;
  const mailer = smtpMailer({ ...server.services.settings, SMTP_URL });
  await expect(mailer.send({ to: "clear@agency.test", text: "secret" })).rejects.toThrow(
    "STARTTLS",
  );
  mailer.close();
});

test("pushes carry the access token that the operator set", async () => {
  const send = (token) => expoPushSender(server.receiver.url, token).send([{ to: "guarded" }]);
  server.receiver.accessToken = "enhanced";
  const outcomes = await Promise.allSettled([send(undefined), send("enhanced")]);
  server.receiver.accessToken = "";
  expect(outcomes).toMatchObject([{ status: "rejected" }, { value: [{ status: "ok" }] }]);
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

  test("one token of another Expo project holds back nobody's push", async () => {
    const users = [await withPhone(), await withPhone(), await withPhone()];
    server.receiver.foreign.add(users[1].phone);
    await announce(users.map((user) => change(user)));
    expect(users.map(pushesTo)).toMatchObject(Array(3).fill([{ channelId: "default" }]));
  });

  test("they go before invitations that were queued earlier", async () => {
    server.inbox.down = true;
    await agency.admin.send("POST", "/users", {
      email: "rita@agency.test",
      name: "Rita",
      role: "promoter",
    });
    await announce([change(await withPhone())]);
    const waiting = await server.sql(
      "select task_identifier as job from graphile_worker.jobs where task_identifier like 'mail%' order by priority, id",
    );
    server.inbox.down = false;
    expect(waiting).toEqual([{ job: "mail_route_notice" }, { job: "mail_invite_link" }]);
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
