import { getMyBadge, renewBadge, revokeBadge } from "@shelftrail/domain/api/badges";
import { updateCompany } from "@shelftrail/domain/api/company";
import { deactivateUser } from "@shelftrail/domain/api/membership";
import { updateUser } from "@shelftrail/domain/api/users";
import { afterAll, test } from "vitest";
import { startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { inTurn, photograph, press } from "../support/photograph";
import { choosePhoto } from "../support/portraits";
import { escape, fromMenu, openMenu } from "../support/steps";

const site = await startSite();
afterAll(site.stop);
const { server } = site;
const agency = await server.agency({ name: "Vitrine Trade Marketing" });
const newcomer = (await server.agency()).admin;
const admin = await agency.user("admin", { name: "Helena Prado" });
const supervisor = await agency.user("supervisor", { name: "Rafael Monteiro" });

async function promoter(name, fields = {}) {
  const lastContactAt = "2026-03-11T12:20:00Z";
  const user = await agency.user("promoter", {
    name,
    supervisorId: supervisor.id,
    lastContactAt,
    ...fields,
  });
  return { ...user, badge: await user.call(getMyBadge) };
}
const ana = await promoter("Ana Carolina de Albuquerque Vasconcelos", {
  homeLat: -23.55,
  homeLon: -46.64,
});
const [bruno, camila, davi] = await Promise.all(
  ["Bruno Tavares", "Camila Ferreira", "Davi Rocha"].map((name) => promoter(name)),
);
const invited = await agency.user("supervisor", { name: "Elisa Nogueira", status: "pending" });
const byPhone = await agency.user("promoter", {
  name: "Jussara Lima",
  email: "",
  phone: "(11) 98765-4321",
  status: "pending",
});
for (const [look, user] of [camila, ana, ana].entries()) await choosePhoto(user, look);
await admin.call(renewBadge, { params: ana.badge, body: { validUntil: "2026-03-28" } });
await admin.call(revokeBadge, { params: bruno.badge });
await admin.call(deactivateUser, { params: davi });
await admin.call(updateCompany, {
  body: {
    holidays: ["2026-04-03", "2026-04-21", "2026-05-01"],
    mealBreak: { minutes: 60, from: "11:30", to: "14:30" },
    weeklyLimitMin: 2640,
  },
});
await admin.call(updateUser, {
  params: ana,
  body: { phone: "11 99123-4567", mealBreak: { minutes: 30, from: "12:00", to: "14:00" } },
});

const [visit] = (await agency.route(camila, { stores: 2 })).visits;
const phone = phoneOn(server.clock);
await phone.send(camila, phone.checkIn(visit), phone.checkOut(visit));

const shown = (act, ...then) => ({ act, then, states: ["full"] });
const deactivate = /^(Deactivate|Desativar)$/;
const remove = /^(Delete|Excluir)$/;

/** Deactivation cannot be repeated, so each language gets a promoter of its own. */
async function openLeaver(page, language) {
  const leaver = await promoter(language === "en" ? "Otávio Brandão" : "Sílvia Matos");
  await agency.route(leaver, { stores: 3 });
  await page.goto(site.urlOf(`team/${leaver.id}`));
}

test.each([
  ["team", { path: "team", emptyUser: newcomer }],
  ["invite", { path: "team/invite", ...shown(press(/Send|Enviar/)) }],
  ["member", { path: `team/${ana.id}` }],
  ["member-for-supervisor", { path: `team/${camila.id}`, user: supervisor, ...shown() }],
  ["member-invited", { path: `team/${invited.id}`, ...shown() }],
  [
    "member-inactive",
    { path: `team/${davi.id}`, ...shown(undefined, fromMenu(/^(Erase|Apagar)/)) },
  ],
  [
    "access-link",
    {
      path: `team/${byPhone.id}`,
      ...shown(
        undefined,
        press(/link/),
        inTurn(escape, (page) => page.context().setOffline(true), press(/link/)),
      ),
    },
  ],
  [
    "sign-out",
    {
      path: `team/${camila.id}`,
      ...shown(openMenu, inTurn(escape, fromMenu(/everywhere|Desconectar/))),
    },
  ],
  ["leaving-supervisor", { path: `team/${supervisor.id}`, ...shown(fromMenu(deactivate)) }],
  ["change-log", { path: "team/log", emptyUser: newcomer }],
  [
    "member-questions",
    {
      path: `team/${camila.id}`,
      ...shown(
        press(/^Revo/),
        inTurn(escape, press(/^(Issue|Emitir)/)),
        inTurn(escape, fromMenu(remove)),
        press(remove),
      ),
    },
  ],
  [
    "deactivate",
    shown(
      inTurn(openLeaver, fromMenu(deactivate)),
      press(/^(Who|Quem) /),
      inTurn(escape, press(deactivate)),
    ),
  ],
  ["company", { path: "company" }],
  ["company-holiday", { path: "company", ...shown(press(/^(Add a holiday|Adicionar feriado)/)) }],
])("%s", (name, screen) => photograph(site, name, { user: admin, ...screen }));
