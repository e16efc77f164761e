import { afterAll, beforeAll, test } from "vitest";
import { startSite } from "../support/browser";
import { photograph } from "../support/photograph";

let site;
let admin;

beforeAll(async () => {
  site = await startSite();
  const agency = await site.server.agency({ name: "Vitrine Viva Trade Marketing" });
  admin = await agency.user("admin", {
    name: "Maria Eduarda Albuquerque Nogueira",
    email: "maria.eduarda@vitrineviva.test",
  });
});
afterAll(() => site.stop());

const states = ["full"];
const press = (name) => (page) => page.getByRole("button", { name }).first().click();

test.each([
  ["sign-in", { path: "sign-in" }],
  ["new-workspace", { path: "new-workspace", act: press(/Create workspace|Criar empresa/) }],
  ["time-zone", { path: "new-workspace", act: press(/Time zone|Fuso/) }],
  ["magic", { path: "magic" }],
  ["invitation", { path: "invite?code=abc" }],
  ["confirm", { path: "confirm?code=abc", act: press(/^Confirm/) }],
])("%s", (name, options) => photograph(site, name, { states, ...options }));

test.each([
  ["profile", { path: "profile" }],
  ["password", { path: "profile", act: press(/Change password|Alterar senha/) }],
  ["delete-account", { path: "profile", act: press(/Delete my|Excluir minha/) }],
  ["more", { path: "more" }],
])("%s", (name, options) => photograph(site, name, { states, user: admin, ...options }));
