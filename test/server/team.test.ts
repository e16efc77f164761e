import { readdir } from "node:fs/promises";
import {
  checkBadge,
  getMyBadge,
  reissueBadge,
  renewBadge,
  revokeBadge,
} from "@shelftrail/domain/api/badges";
import { updateCompany } from "@shelftrail/domain/api/company";
import {
  deactivateUser,
  deleteUser,
  reactivateUser,
  reviewPhoto,
} from "@shelftrail/domain/api/membership";
import { eraseAccount, updateProfile } from "@shelftrail/domain/api/profile";
import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import {
  getTeamSummary,
  getUser,
  inviteUser,
  listUsers,
  updateUser,
} from "@shelftrail/domain/api/users";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { PASSWORD } from "../support/agency";
import { phoneOn } from "../support/changes";
import { mailsTo } from "../support/mail";
import { choosePhoto } from "../support/portraits";
import { startTestServer, TEST_NOW } from "../support/testServer";

const TOMORROW = "2026-03-12";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
let agency, admin, promoter;
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  agency = await server.agency();
  admin = agency.admin;
  promoter = await agency.user("promoter", { name: "Ângela <Souza>" });
});

const on = ({ id }, body = undefined) => ({ params: { id }, body });
const erase = (user, password = PASSWORD) => user.call(eraseAccount, { body: { password } });
const statusOf = async (badge) => (await admin.call(checkBadge, on(badge))).status;
const isStored = async (url) => (await admin.send("GET", url)).status === 200;

async function workAVisit(user, photoIds = undefined) {
  const template = await agency.template();
  const [visit] = (await agency.route(user, { templates: [template] })).visits;
  const answers = photoIds ? [phone.answer(visit, template, "shelf", photoIds)] : [];
  await phone.send(user, phone.checkIn(visit), ...answers, phone.skip(visit));
  return visit;
}

describe("the team", () => {
  test("is listed by name and searched blind to case and accents", async () => {
    await agency.user("promoter", { name: "bruno lima", email: "b_lima@agency.test" });
    await agency.user("promoter", { name: "Zeca", status: "pending" });
    const names = async (query) =>
      (await admin.call(listUsers, { query })).items.map(({ name }) => name);
    const { nextCursor: cursor } = await admin.call(listUsers, { query: { limit: 1 } });
    expect(await names({ role: "promoter", cursor })).toEqual(["bruno lima", "Zeca"]);
    expect(await names({ q: "souza ANGÉ" })).toEqual([promoter.name]);
    expect(await names({ q: "B_Lima@" })).toEqual(["bruno lima"]);
    expect(await names({ status: "pending" })).toEqual(["Zeca"]);
  });

  test("a supervisor changes a promoter's working day and nothing else", async () => {
    const supervisor = await agency.user("supervisor");
    const work = { homeLat: -23.5, homeLon: -46.6, travelMode: "transit", shiftEnd: "14:00" };
    expect(
      await supervisor.call(updateUser, on(promoter, { ...work, workDays: [3, 1, 3] })),
    ).toMatchObject({ ...work, workDays: [1, 3] });
    for (const request of [
      on(promoter, { role: "admin" }),
      on(promoter, { name: "Other" }),
      on(promoter, { supervisorId: supervisor.id }),
      on(admin, work),
    ])
      await expect(supervisor.call(updateUser, request)).rejects.toThrow("wrong_role");
    await expect(admin.call(updateUser, on(promoter, { homeLat: null }))).rejects.toThrow(
      "home_incomplete",
    );
  });

  test("only someone of this company's office supervises", async () => {
    const supervisor = await agency.user("supervisor");
    const assign = (user, { id }) => admin.call(updateUser, on(user, { supervisorId: id }));
    for (const wrong of [promoter, supervisor, (await server.agency()).admin])
      await expect(assign(supervisor, wrong)).rejects.toThrow("supervisor_not_valid");
    expect((await assign(promoter, supervisor)).supervisorId).toBe(supervisor.id);
    await admin.call(updateUser, on(supervisor, { role: "promoter" }));
    expect((await admin.call(getUser, on(promoter))).supervisorId).toBe(admin.id);
  });

  test("the last active admin stays, also when two remove each other at once", async () => {
    for (const endpoint of [deactivateUser, deleteUser, updateUser])
      await expect(admin.call(endpoint, on(admin, { role: "supervisor" }))).rejects.toThrow(
        "last_admin",
      );
    const second = await agency.user("admin");
    const outcomes = await Promise.allSettled([
      admin.call(deactivateUser, on(second)),
      second.call(deactivateUser, on(admin)),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("the company's settings change one at a time", async () => {
    const walk = [{ upToKm: null, kmh: 5 }];
    const car = [{ upToKm: null, kmh: 33 }];
    await admin.call(updateCompany, { body: { name: "Nova", speeds: { walk } } });
    const holidays = ["2026-12-25", "2026-04-21", "2026-12-25"];
    expect(
      await admin.call(updateCompany, {
        body: { timezone: "America/Manaus", speeds: { car }, holidays },
      }),
    ).toMatchObject({
      name: "Nova",
      timezone: "America/Manaus",
      speeds: { ...DEFAULT_SPEEDS, walk, car },
      holidays: ["2026-04-21", "2026-12-25"],
    });
    for (const body of [
      { timezone: "Mars/Olympus" },
      { timezone: "-03:00" },
      { speeds: { car: [] } },
    ])
      await expect(admin.call(updateCompany, { body })).rejects.toThrow("invalid_input");
  });
});

describe("leaving", () => {
  const plannedFor = ({ id }) =>
    server.sql(
      `select v.store_id as id from visits v join routes r on r.id = v.route_id
       where v.promoter_id = $1 and not v.cancelled and r.status <> 'draft' order by seq`,
      [id],
    );

  test("deactivation revokes the badge and hands routes over; reactivation issues a new badge", async () => {
    const successor = await agency.user("promoter");
    const { stores } = await agency.route(promoter, { stores: 2, date: TOMORROW });
    const badge = await promoter.call(getMyBadge);
    expect(
      await admin.call(deactivateUser, on(promoter, { successorId: successor.id })),
    ).toMatchObject({ status: "inactive", handOver: { moved: 2 } });
    await expect(promoter.call(getMyBadge)).rejects.toThrow("403");
    expect(await plannedFor(successor)).toEqual(stores.map(({ id }) => ({ id })));
    expect(await mailsTo(server, successor)).toHaveLength(1);
    expect(await mailsTo(server, promoter)).toEqual([]);

    const back = await admin.call(reactivateUser, on(promoter));
    expect([back.status, await statusOf(back.badge), await statusOf(badge)]).toEqual([
      "active",
      "valid",
      "revoked",
    ]);
  });

  test("a successor who cannot work changes nothing", async () => {
    await agency.route(promoter, { date: TOMORROW });
    for (const { id } of [promoter, admin])
      await expect(admin.call(deactivateUser, on(promoter, { successorId: id }))).rejects.toThrow(
        "successor_not_valid",
      );
    expect((await promoter.call(getMyBadge)).status).toBe("valid");
  });

  test("a leaving supervisor's people go to the successor, or else up the line, who is told", async () => {
    const manager = await agency.user("supervisor");
    const [first, second] = [
      await agency.user("supervisor"),
      await agency.user("supervisor", { supervisorId: manager.id }),
    ];
    const supervisorId = async () => (await admin.call(getUser, on(promoter))).supervisorId;
    await admin.call(updateUser, on(promoter, { supervisorId: first.id }));
    expect((await admin.call(getUser, on(first))).teamSize).toBe(1);
    for (const { id } of [first, promoter])
      await expect(admin.call(deactivateUser, on(first, { successorId: id }))).rejects.toThrow(
        "supervisor_not_valid",
      );

    await admin.call(deactivateUser, on(first, { successorId: second.id }));
    expect(await supervisorId()).toBe(second.id);
    await erase(second);
    expect(await supervisorId()).toBe(manager.id);
    expect(await mailsTo(server, manager)).toMatchObject([
      { subject: "1 more person reports to you" },
    ]);
    await admin.call(deleteUser, on(manager));
    expect(await supervisorId()).toBe(admin.id);
  });

  test("a promoter who moves to the office keeps no published route", async () => {
    await agency.route(promoter, { date: TOMORROW });
    await admin.call(updateUser, on(promoter, { role: "supervisor" }));
    expect(await plannedFor(promoter)).toEqual([]);
  });

  test("someone deactivated before accepting comes back as invited", async () => {
    const body = { email: "rita@agency.test", name: "Rita", role: "promoter" };
    const invited = await admin.call(inviteUser, { body });
    await server.jobsDone();
    await admin.call(deactivateUser, on(invited));
    expect(await admin.call(reactivateUser, on(invited))).toMatchObject({
      status: "pending",
      badge: null,
    });
    expect(await mailsTo(server, invited)).toHaveLength(2);
  });

  test("deleting is refused with past visits, or while a phone may hold today's", async () => {
    const [outToday, newcomer] = [await agency.user("promoter"), await agency.user("promoter")];
    await workAVisit(promoter);
    await agency.route(outToday);
    await outToday.send("GET", "/today");
    for (const user of [promoter, outToday])
      await expect(admin.call(deleteUser, on(user))).rejects.toThrow(
        /409.*Deactivate them instead/,
      );

    await agency.route(newcomer, { date: TOMORROW });
    await agency.insert("absences", {
      promoterId: promoter.id,
      coverId: newcomer.id,
      startsOn: TOMORROW,
      endsOn: TOMORROW,
    });
    await admin.call(deleteUser, on(newcomer));
    await expect(admin.call(getUser, on(newcomer))).rejects.toThrow("404");
  });

  test("an erased account leaves its visits under a pseudonym, and frees its address", async () => {
    const photo = await choosePhoto(promoter);
    await admin.call(updateUser, on(promoter, { homeLat: -23.5614, homeLon: -46.6559 }));
    const visit = await workAVisit(promoter);
    await expect(erase(promoter, "wrong")).rejects.toThrow("wrong_password");
    await erase(promoter);

    expect(await admin.call(getUser, on(promoter))).toMatchObject({
      name: expect.stringMatching(/^Former member \w{6}$/),
      email: "",
      photoUrl: null,
      homeLat: null,
      badge: { status: "revoked" },
    });
    const kept =
      "select v.status, start_lat from visits v join routes r on r.id = route_id where v.id = $1";
    expect(await server.sql(kept, [visit.id])).toEqual([{ status: "skipped", start_lat: -23.56 }]);
    expect(await isStored(photo.url)).toBe(false);
    await expect(promoter.call(getMyBadge)).rejects.toThrow("401");
    await expect(admin.call(reactivateUser, on(promoter))).rejects.toThrow("account_erased");
    expect((await admin.call(inviteUser, { body: { ...promoter, id: undefined } })).status).toBe(
      "pending",
    );
  });

  test("a newcomer who deletes their account leaves their stops waiting, and their supervisor is told", async () => {
    const supervisor = await agency.user("supervisor");
    await admin.call(updateUser, on(promoter, { supervisorId: supervisor.id }));
    await agency.route(promoter, { stores: 2, date: TOMORROW });
    await erase(promoter);
    const waiting =
      "select from visits where promoter_id = $1 and status = 'pending' and not cancelled";
    expect(await server.sql(waiting, [promoter.id])).toHaveLength(2);
    expect(await mailsTo(server, supervisor)).toHaveLength(1);
  });

  test("the last admin must name another or be alone, and then the workspace goes too", async () => {
    await workAVisit(promoter, [(await choosePhoto(promoter)).id]);
    await expect(erase(admin)).rejects.toThrow("last_admin");
    await admin.call(deactivateUser, on(promoter));
    await erase(admin);
    await server.jobsDone();

    const tables = await server.sql(
      "select table_name as name from information_schema.columns where column_name = 'company_id'",
    );
    for (const { name } of tables)
      expect(
        await server.sql(`select from ${name} where company_id = $1`, [agency.id]),
        name,
      ).toEqual([]);
    expect(await readdir(server.mediaDir)).not.toContain(agency.id);
  });
});

describe("the badge", () => {
  async function openDoor(link, language = "en") {
    const reply = await fetch(link, { headers: { "accept-language": language } });
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      page: await reply.text(),
    };
  }

  test("is one, valid through the company's day a year on, with a warning for 30 days", async () => {
    const [badge, twin] = await Promise.all([promoter.call(getMyBadge), promoter.call(getMyBadge)]);
    expect(badge).toMatchObject({ id: twin.id, issuedAt: "2026-03-11", validUntil: "2027-03-11" });
    expect(badge.id).toMatch(/^[^0O1IL5S8B2Z]{8}$/);
    const due = async () => (await admin.call(listUsers, { query: { attention: "badge" } })).items;
    server.clock.set("2027-02-08T15:00:00Z");
    expect(await due()).toEqual([]);
    server.clock.set("2027-02-09T15:00:00Z");
    expect(await due()).toMatchObject([{ id: promoter.id }]);
    server.clock.set("2027-03-12T02:58:00Z");
    expect(await statusOf(badge)).toBe("valid");
    server.clock.set("2027-03-12T03:00:00Z");
    expect(await statusOf(badge)).toBe("expired");
    await admin.call(revokeBadge, on(badge));
    expect(await statusOf(badge)).toBe("revoked");
  });

  test("renewing keeps the id and its earlier code; reissuing ends them", async () => {
    const badge = await promoter.call(getMyBadge);
    server.clock.set("2027-04-01T15:00:00Z");
    expect((await openDoor(badge.qr)).page).toContain("Expired badge");
    await expect(admin.call(renewBadge, on(badge, { validUntil: "2027-03-31" }))).rejects.toThrow(
      "validity_past",
    );
    expect(await admin.call(renewBadge, on(badge))).toMatchObject({
      id: badge.id,
      validUntil: "2028-04-01",
    });
    expect((await promoter.call(getMyBadge)).token).not.toBe(badge.token);
    expect((await openDoor(badge.qr)).page).toMatch(/Valid badge[^]+Apr 1, 2028/);

    const [next, twin] = await Promise.all([1, 2].map(() => admin.call(reissueBadge, on(badge))));
    expect(twin).toEqual(next);
    expect([await statusOf(badge), await statusOf(next)]).toEqual(["revoked", "valid"]);
    await expect(admin.call(revokeBadge, on(badge))).rejects.toThrow("badge_replaced");
    await expect(admin.call(renewBadge, on(badge))).rejects.toThrow("badge_revoked");
    await admin.call(deactivateUser, on(promoter));
    await expect(admin.call(reissueBadge, on(next))).rejects.toThrow("holder_inactive");
  });

  test("a check by id is case-blind, and names the holder only within the company", async () => {
    const { id } = await promoter.call(getMyBadge);
    const typed = on({ id: `${id.slice(0, 4)} ${id.slice(4)}`.toLowerCase() });
    const colleague = await agency.user("promoter");
    expect(await colleague.call(checkBadge, typed)).toMatchObject({ id, name: promoter.name });
    expect(await colleague.call(checkBadge, typed)).not.toHaveProperty("token");
    expect(await (await server.agency()).admin.call(checkBadge, typed)).toEqual({
      id,
      status: "valid",
      checkedAt: expect.any(String),
    });
    for (const request of [on({ id: "00000000" }), { ...typed, query: { token: "forged" } }])
      await expect(colleague.call(checkBadge, request)).rejects.toThrow("badge_unknown");
  });

  test("the door page needs no account, and shows the holder of a valid badge only", async () => {
    await choosePhoto(promoter);
    const badge = await promoter.call(getMyBadge);
    const { page, headers } = await openDoor(badge.qr, "pt-BR");
    expect(page).toMatch(
      /Crachá válido[^]+data:image\/jpeg[^]+Ângela &#60;Souza[^]+Vitrine Trade[^]+11\/03\/2027/,
    );
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "x-robots-tag": expect.stringContaining("noindex"),
      "content-security-policy": expect.stringContaining("default-src 'none'"),
    });

    const holder = /Ângela|Vitrine|image\/jpeg/;
    const { token: anothers } = await admin.call(getMyBadge);
    for (const token of ["", anothers, badge.token.replace("2027", "2037"), `${badge.token}é`]) {
      const forged = await openDoor(badge.qr.replace(badge.token, token));
      expect(forged).toMatchObject({ status: 404, page: expect.not.stringMatching(holder) });
    }
    await admin.call(revokeBadge, on(badge));
    const revoked = await openDoor(badge.qr);
    expect(revoked.page).toContain("Revoked badge");
    expect(revoked.page).not.toMatch(holder);
  });

  test("the door page gives its verdict even when the photo is gone from the disk", async () => {
    await server.loseFile((await choosePhoto(promoter)).url);
    const { page } = await openDoor((await promoter.call(getMyBadge)).qr);
    expect(page).toMatch(/Valid badge[^]+Check the name against an identity document/);
  });

  test("a first photo is set at once, and a change waits for approval", async () => {
    const supervisor = await agency.user("supervisor");
    const review = ({ url }, approved) =>
      supervisor.call(reviewPhoto, on(promoter, { photoUrl: url, approved }));
    const [first, seen, swapped] = [
      await choosePhoto(promoter),
      await choosePhoto(promoter),
      await choosePhoto(promoter),
    ];
    expect((await promoter.call(getMyBadge)).photoUrl).toBe(first.url);
    expect((await supervisor.call(getTeamSummary)).attention.photo).toBe(1);
    await expect(review(seen, true)).rejects.toThrow("photo_changed");
    expect(await review(swapped, false)).toMatchObject({
      photoUrl: first.url,
      pendingPhotoUrl: null,
    });

    const last = await choosePhoto(promoter);
    await review(last, true);
    expect((await promoter.call(getMyBadge)).photoUrl).toBe(last.url);
    expect(await Promise.all([first, seen, swapped, last].map(({ url }) => isStored(url)))).toEqual(
      [false, false, false, true],
    );
    await expect(admin.call(updateProfile, { body: { photoUrl: last.url } })).rejects.toThrow(
      "404",
    );
  });

  test("a photo that also proves a visit outlives the account", async () => {
    const photo = await choosePhoto(promoter);
    await workAVisit(promoter, [photo.id]);
    await erase(promoter);
    expect(await isStored(photo.url)).toBe(true);
  });
});
