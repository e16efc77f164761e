import { createAbsence } from "@shelftrail/domain/api/absences";
import { deleteRoute, moveRoute, updateRoute } from "@shelftrail/domain/api/routes";
import { listSchedules } from "@shelftrail/domain/api/schedules";
import { afterAll, test } from "vitest";
import { startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { inTurn, photograph, press } from "../support/photograph";
import { stopsAt } from "../support/planning";
import { escape, fromMenu } from "../support/steps";
import { plannedWeek } from "./plannedWeek";

const site = await startSite();
afterAll(site.stop);
const user = await plannedWeek(site.server);
const emptyUser = (await site.server.agency()).admin;
const { routes, toOptimize } = user;

const nobodyCovers = (week) =>
  week.call(createAbsence, {
    body: { promoterId: week.team[1].id, coverId: null, from: "2026-03-13", to: "2026-03-13" },
  });
await nobodyCovers(user);
const [repeating] = (await user.call(listSchedules)).items;

const planner = ({ id }) => `routes/plan/${id}`;
const absence = (week) => `absence?promoterId=${week.team[0].id}&from=2026-03-12`;
const go = (pathOf) => (page, _, week) => page.goto(site.urlOf(pathOf(week)));
const inDialog = (name) => (page) => press(name)(page.getByRole("dialog").last());
const choose = (name) => (page) => page.getByRole("menuitem", { name }).click();
const openMenu = press(/^(More actions|Mais ações)$/);
const saveDraft = press(/^(Save draft|Salvar rascunho)/);

/** A picture after each step. */
const steps = (path, act, ...then) => ({ path, states: ["full"], act, then });
/** As `steps`, where they change data: each language gets a week of its own. */
const changes = (...given) => ({ ...steps(...given), user: () => plannedWeek(site.server) });

const colleagueEdits = (_page, _language, { agency, stores, routes: [, , , route] }) =>
  agency.admin.call(updateRoute, {
    params: route,
    body: {
      version: route.version,
      stops: [...route.visits.slice(0, -1), ...stopsAt([stores[1]])],
    },
  });
const colleagueDeletes = (_page, _language, week) =>
  week.agency.admin.call(deleteRoute, { params: week.routes[3] });
const phone = phoneOn(site.server.clock);
const promoterBegins = (_page, _language, { routes: { 7: route } }) =>
  phone.send(route.owner, phone.checkIn(route.visits[0]));
const colleagueLengthens = (_page, _language, { agency, routes: { 4: route } }) =>
  agency.admin.call(updateRoute, {
    params: route,
    body: {
      version: route.version,
      stops: route.visits.map((stop) => ({ ...stop, plannedMin: 20 })),
    },
  });
const colleagueMerges = (_page, _language, { agency, team: { 2: taker }, routes: { 4: route } }) =>
  agency.admin.call(moveRoute, { params: route, body: { promoterId: taker.id, date: route.date } });

test.each(
  Object.entries({
    routes: { path: "routes", emptyUser },
    "routes-none": steps("routes?date=2026-03-22"),
    planner: { path: planner(toOptimize) },
    "planner-new": steps(
      "routes/plan",
      saveDraft,
      press(/^(Starts from|Ponto de partida)/),
      inTurn(escape, press(/^Promot/)),
      inDialog(/Ana/),
      press(/^(Add stores|Adicionar lojas)/),
    ),
    "planner-draft": steps(
      planner(toOptimize),
      press(/^08:/),
      inTurn(escape, press(/^(Tasks for all|Tarefas de todas)/)),
      inTurn(escape, press(/^(Publish|Publicar)$/)),
      inTurn(escape, fromMenu(/^Repe/)),
      inTurn(escape, fromMenu(/^Cop/)),
    ),
    "planner-published": steps(
      planner(routes[7]),
      openMenu,
      choose(/^(Back to draft|Voltar)/),
      inTurn(escape, fromMenu(/^(Delete|Excluir)/)),
      inTurn(escape, press(/^(Reassign|Transferir)/), inDialog(/^Promot/), inDialog(/Diego/)),
    ),
    "planner-started": steps(planner(routes[2])),
    "planner-ended": steps(planner(routes[6])),
    "planner-optimized": changes(
      "routes",
      inTurn(
        go((week) => planner(week.toOptimize)),
        press(/^(Optimize|Otimizar)$/),
      ),
      inTurn(
        go((week) => planner(week.closesEarly)),
        press(/^(Optimize|Otimizar)$/),
      ),
      press(/^(Use that order|Usar essa ordem)/),
      inTurn(
        go((week) => planner(week.manyStops)),
        press(/^(Optimize|Otimizar)$/),
      ),
    ),
    "planner-clash": changes(
      "routes",
      inTurn(
        go((week) => planner(week.routes[3])),
        press(/^Remove/),
        colleagueEdits,
        saveDraft,
      ),
      inTurn(colleagueDeletes, saveDraft),
      inTurn((page) => page.context().setOffline(true), saveDraft),
    ),
    "planner-dispute": changes(
      "routes",
      inTurn(
        go((week) => planner(week.routes[4])),
        press(/^08:/),
        (page) => page.getByRole("radio", { name: "90" }).click(),
        inDialog(/^Ap/),
        colleagueLengthens,
        saveDraft,
      ),
      inTurn(escape, colleagueMerges, saveDraft),
    ),
    "planner-begun": changes(
      "routes",
      inTurn(
        go((week) => planner(week.routes[7])),
        press(/^Remove/),
        promoterBegins,
        press(/^(Save and notify|Salvar e)/),
      ),
    ),
    week: { path: "week", emptyUser },
    "week-next": steps("week?from=2026-03-16"),
    "week-dialogs": steps(
      "week",
      press(/^Bruno.* 12/),
      inTurn(escape, press(/^Ana.* 11/)),
      inTurn(escape, press(/no visit|sem visita/)),
      inTurn(escape, fromMenu(/^Repe/)),
      inTurn(escape, press(/^Camila.* 12/)),
    ),
    "week-results": changes(
      "week",
      inTurn(
        (_page, _language, week) => nobodyCovers(week),
        press(/^(Optimize all|Otimizar todos)/),
      ),
      inTurn(escape, press(/^(Publish all|Publicar todos)/)),
      inDialog(/^Publi/),
    ),
    schedules: { path: "schedules", emptyUser },
    "schedule-editor": { path: `schedules/edit/${repeating.id}` },
    "schedule-dialogs": steps(
      `schedules/edit/${repeating.id}`,
      fromMenu(/^(Stop|Parar)/),
      inTurn(
        escape,
        go(() => "schedules/edit"),
        press(/^(Save|Salvar)$/),
      ),
    ),
    place: { path: "week?place=waiting", emptyUser },
    "place-choices": steps(
      "week?place=waiting",
      inDialog(/^(Who goes|Quem vai).*[^…]$/),
      inDialog(/^(Leave for|Deixar)/),
    ),
    "place-urgent": steps("routes", press(/^(Urgent|Visita urgente)/), inDialog(/^Adega/)),
    absence: { path: absence(user) },
    "absence-none": { ...steps("absence"), user: emptyUser },
    "absence-dialogs": changes(
      "routes",
      inTurn(go(absence), press(/: Camila/), choose(/^(Call off|Desmarcar)/)),
      inTurn(escape, press(/^(Who covers|Quem cobre)/), inDialog(/Maria/)),
      press(/^(Save absence|Salvar ausência)/),
    ),
  }),
)("%s", (name, view) => photograph(site, name, { user, ...view }));
