import { listLog } from "@shelftrail/domain/api/audit";
import { getMyBadge, reissueBadge, renewBadge, revokeBadge } from "@shelftrail/domain/api/badges";
import { updateCompany } from "@shelftrail/domain/api/company";
import { deactivateUser, eraseUser, reactivateUser } from "@shelftrail/domain/api/membership";
import { eraseAccount } from "@shelftrail/domain/api/profile";
import { updateUser } from "@shelftrail/domain/api/users";
import { isPhone, phoneKey } from "@shelftrail/domain/rules/phone";
import fc from "fast-check";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { formWithFile } from "../../dev/server/apiClient";
import { PASSWORD } from "../support/agency";
import { phoneOn } from "../support/changes";
import { choosePhoto } from "../support/portraits";
import { waysIn } from "../support/sessions";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const on = ({ id }, body = undefined) => ({ params: { id }, body });
let agency, admin;
beforeEach(async () => {
  agency = await server.agency();
  admin = agency.admin;
});

test("the database and the app agree on which phone numbers are one", async () => {
  const written = fc.stringMatching(/^(\+|\(\+|00|0|\()?([0-9][ ).-]?){8,15}$/);
  const phones = fc.sample(written, 2000).filter(isPhone);
  const rows = await server.sql("select phone_key(phone) from unnest($1::text[]) phone", [phones]);
  expect(rows.map((row) => row.phone_key)).toEqual(phones.map(phoneKey));
});

describe("the admins' log", () => {
  const entries = async (query = {}) => (await admin.call(listLog, { query })).items;

  test("says who changed roles, access and badges, newest first, and skips what changed nothing", async () => {
    const [ana, caio] = [
      await agency.user("promoter", { name: "Ana" }),
      await agency.user("supervisor", { name: "Caio" }),
    ];
    const badge = await ana.call(getMyBadge);
    for (let turn = 0; turn < 2; turn++)
      await caio.call(updateUser, on(ana, { weeklyLimitMin: 1800 }));
    await admin.call(updateUser, on(ana, { role: "supervisor", supervisorId: caio.id }));
    await admin.call(renewBadge, on(badge, { validUntil: "2026-12-31" }));
    for (let turn = 0; turn < 2; turn++) await admin.call(revokeBadge, on(badge));
    await admin.call(reissueBadge, on(badge));
    for (const step of [deactivateUser, deactivateUser, reactivateUser])
      await admin.call(step, on(ana));
    await expect(admin.call(deactivateUser, on(admin))).rejects.toThrow("last_admin");

    const all = await entries();
    expect(all).toMatchObject([
      { action: "reactivated", actorName: admin.name, userName: "Ana" },
      { action: "deactivated" },
      { action: "badge_reissued", changes: { badge: { from: badge.id } } },
      { action: "badge_revoked" },
      { changes: { validUntil: { from: "2027-03-11", to: "2026-12-31" } } },
      {
        changes: {
          role: { from: "promoter", to: "supervisor" },
          supervisor: { from: null, to: "Caio" },
        },
      },
      { actorName: "Caio", changes: { weeklyLimitMin: { from: null, to: 1800 } } },
    ]);
    expect(await entries({ topic: "badges" })).toEqual(all.slice(2, 5));
    expect(await entries({ userId: caio.id })).toEqual(all.slice(6));
    const { nextCursor: cursor } = await admin.call(listLog, { query: { limit: 4 } });
    expect(await entries({ cursor })).toEqual(all.slice(4));
  });

  test("gives only the settings that changed, and no request can rewrite it", async () => {
    const mealBreak = { minutes: 60, from: "11:30", to: "14:00" };
    await admin.call(updateCompany, {
      body: { holidays: ["2026-04-21", "2026-05-01"], mealBreak },
    });
    const body = { holidays: ["2026-05-01", "2026-12-25"], mealBreak, currency: "brl" };
    await admin.call(updateCompany, { body });
    await agency.inCompany(async ({ db }) => {
      await db.updateTable("auditLog").set({ changes: "{}" }).execute();
      await db.deleteFrom("auditLog").execute();
    });
    expect((await entries())[0].changes).toEqual({
      currency: { from: "USD", to: "BRL" },
      holidays: { from: ["2026-04-21"], to: ["2026-12-25"] },
    });
  });
});

describe("erasure", () => {
  const person = {
    name: "Zuleide Quaresma",
    email: "zq.private@agency.test",
    phone: "(11) 97531-8642",
    homeLat: -23.517391,
    homeLon: -46.628463,
  };
  const TRACE = /zuleide|quaresma|zq\.private|97531-?8642|23[.,]51739|46[.,]62846/i;
  const phone = phoneOn(server.clock);

  /** The tables, of every schema, in which any row gives the person away. */
  async function tablesWithTraces() {
    await server.jobsDone();
    const tables = await server.sql(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables
       where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    const found = [];
    for (const { name } of tables) {
      const rows = await server.sql(`select t::text as line from ${name} t`);
      if (rows.some(({ line }) => TRACE.test(line))) found.push(name);
    }
    return found;
  }

  /** A promoter who has been imported, planned for, covered and at work. */
  async function seasonedPromoter() {
    const [user, cover] = [await agency.user("promoter", person), await agency.user("promoter")];
    const store = await agency.store();
    const stop = { storeId: store.id, templateIds: [], plannedMin: 30 };
    const fromHome = {
      promoterId: user.id,
      startLat: person.homeLat,
      startLon: person.homeLon,
      stops: [stop],
    };
    async function post(path, body = {}) {
      const reply = await admin.send("POST", path, body);
      expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
      await server.jobsDone();
      return reply.body;
    }

    const others = Array.from({ length: 1001 }, (_, n) => `Person ${n},p${n}@agency.test,,`);
    const sheet = [
      "Name,E-mail,Latitude,Longitude",
      `ZULEIDE Q.,${person.email},-23.517391,-46.628463`,
      ...others,
    ];
    await post(
      "/users/import?dryRun=true",
      formWithFile(Buffer.from(sheet.join("\n")), {}, "team.csv"),
    );
    await admin.call(updateUser, on(user, { name: "Zuleide M. Quaresma", homeLat: -23.517392 }));
    await choosePhoto(user);
    await waysIn(server).magicCode(user);

    const route = await post("/routes", { ...fromHome, date: agency.today() });
    const [visit] = (await post(`/routes/${route.id}/publish`)).visits;
    await phone.send(
      user,
      phone.checkIn(visit),
      phone.checkOut(visit, { lat: person.homeLat, lon: person.homeLon }),
    );
    await post("/schedules", { ...fromHome, weekday: 5, everyWeeks: 1, startsOn: "2026-03-13" });
    await post("/absences", {
      promoterId: user.id,
      coverId: cover.id,
      from: "2026-03-13",
      to: "2026-03-13",
    });
    await post("/proposals", {
      from: "2026-03-16",
      to: "2026-03-17",
      promoterIds: [user.id],
      needs: [{ ...stop, times: 1 }],
    });
    expect(await tablesWithTraces()).toEqual(
      expect.arrayContaining(["public.users", "public.imports", "public.routes"]),
    );
    return { ...user, visit };
  }

  const byThemselves = (user) => user.call(eraseAccount, { body: { password: PASSWORD } });

  test("by oneself leaves no trace in the whole database, and the visits on record", async () => {
    const user = await seasonedPromoter();
    await byThemselves(user);
    expect(await tablesWithTraces()).toEqual([]);
    expect((await admin.send("GET", `/visits/${user.visit.id}`)).body.status).toBe("done");
  });

  test("by an admin, of someone deactivated, leaves none either", async () => {
    const user = await seasonedPromoter();
    await expect(admin.call(eraseUser, on(user))).rejects.toThrow("not_deactivated");
    for (const step of [deactivateUser, eraseUser]) await admin.call(step, on(user));
    expect(await tablesWithTraces()).toEqual([]);
  });

  test("is open to a deactivated promoter, whom the log then knows by a pseudonym", async () => {
    const user = await agency.user("promoter", person);
    await admin.call(deactivateUser, on(user));
    await byThemselves(user);
    expect(await tablesWithTraces()).toEqual([]);
    const userName = expect.stringMatching(/^Former member \w{6}$/);
    expect((await admin.call(listLog)).items).toMatchObject([
      { action: "erased", actorName: userName, userName, userId: null },
      { action: "deactivated", userName },
    ]);
  });
});
