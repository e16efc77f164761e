import { deactivateUser } from "@shelftrail/domain/api/membership";
import { afterAll, test } from "vitest";
import { PASSWORD } from "../support/agency";
import { startSite } from "../support/browser";
import { inTurn, photograph, press } from "../support/photograph";
import { choosePhoto } from "../support/portraits";
import { escape } from "../support/steps";

const site = await startSite();
afterAll(site.stop);
const agency = await site.server.agency({ name: "Vitrine Viva Trade Marketing" });
const admin = await agency.user("admin", {
  name: "Maria Eduarda Albuquerque Nogueira",
  email: "maria.eduarda@vitrineviva.test",
});
const promoter = await agency.user("promoter", { name: "Ana Beatriz Souza" });
for (const look of [0, 1]) await choosePhoto(promoter, look);
const { email: inTwoCompanies } = await agency.user("promoter");
const otherAgency = await site.server.agency({ name: "Ponto Extra" });
await otherAgency.user("promoter", { email: inTwoCompanies });

const founder = await otherAgency.user("admin", { name: "Helena Prado", emailProven: false });

const states = ["full"];
const fill = (type, text) => (page) =>
  page.locator(`input[type=${type}]:visible`).last().fill(text);
const goOffline = (page) => page.context().setOffline(true);
const submit = press(/^(Sign in|Entrar)$/);
const signInWith = (password) =>
  inTurn(fill("email", inTwoCompanies), fill("password", password), submit);
const askForLink = inTurn(fill("email", admin.email), press(/link/));
const savePassword = press(/^(Save|Salvar)/);

test.each([
  [
    "sign-in",
    {
      path: "sign-in",
      then: [submit, signInWith("wrong"), signInWith(PASSWORD), inTurn(escape, goOffline, submit)],
    },
  ],
  [
    "new-workspace",
    {
      path: "new-workspace",
      then: [press(/Create workspace|Criar empresa/), press(/Time zone|Fuso/)],
    },
  ],
  ["magic-sent", { path: "sign-in", act: askForLink, then: [press(/invitation|convite/)] }],
  ["no-email", { path: "sign-in", act: inTurn(fill("email", "11 98765-4321"), press(/link/)) }],
  ["magic", { path: "magic?code=spent", then: [submit] }],
  [
    "invitation",
    { path: "invite?code=spent", then: [inTurn(fill("password", PASSWORD), savePassword)] },
  ],
  ["privacy", { act: (page) => page.goto(`${site.server.url}/privacy`) }],
  ["confirm", { path: "confirm?code=spent", then: [press(/^Confirm/)] }],
])("%s", (name, options) => photograph(site, name, { states, ...options }));

async function endSession(page, _, user) {
  await site.server.sql("delete from sessions where user_id = $1 and token_hash is not null", [
    user.id,
  ]);
  await page.reload();
}

async function removePassword(page, _, user) {
  await site.server.sql("delete from passwords where user_id = $1", [user.id]);
  await page.reload();
}

async function garbleTemplates(page) {
  await page.route(
    (url) => url.pathname === "/templates",
    (route) => route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await page.goto(site.urlOf("templates"));
}

test.each([
  ["profile", { path: "profile", states: ["loading", "failing", "full", "offline"] }],
  ["profile-promoter", { path: "profile", user: promoter, then: [press(/(ph|f)oto$/)] }],
  [
    "password",
    {
      path: "profile",
      act: press(/Change password|Alterar senha/),
      then: [inTurn(fill("password", "short"), savePassword), press(/^(Back|Voltar)$/)],
    },
  ],
  [
    "delete-account",
    {
      path: "profile",
      act: press(/Delete my|Excluir minha/),
      then: [inTurn(fill("password", PASSWORD), press(/Delete my|Excluir minha/))],
    },
  ],
  ["profile-unconfirmed", { path: "profile", user: founder }],
  ["other-devices", { path: "profile", act: press(/everywhere|Desconectar/) }],
  ["password-removed", { user: () => agency.user("admin"), act: removePassword }],
  ["session-ended", { path: "more", act: endSession }],
  ["crashed", { path: "more", act: garbleTemplates }],
  ["link-signed-in", { act: (page) => page.goto(site.urlOf("magic?code=abc")) }],
  ["more", { path: "more", then: [press("Menu")] }],
])("%s", (name, options) => photograph(site, name, { states, user: admin, ...options }));

test("deactivated", async () => {
  async function deactivateWithWork(page, _, user) {
    await page.route("**/sync", (route) => route.fulfill({ status: 429 }));
    await press(/check.in$/i)(page);
    await admin.call(deactivateUser, { params: user });
    await press(/^(Sync|Sincronizar)/)(page);
  }
  async function send(page) {
    await page.unroute("**/sync");
    await press(/^(Send|Enviar)/)(page);
  }
  await photograph(site, "deactivated", {
    async user() {
      const user = await agency.user("promoter");
      await agency.route(user);
      return user;
    },
    act: deactivateWithWork,
    then: [send, press(/Delete my|Excluir minha/)],
    states,
  });
});
