import { createAbsence } from "@shelftrail/domain/api/absences";
import { repeatWeek } from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { midnightSweep } from "../../server/visits/sweep";
import { phoneOn } from "../support/changes";
import { planningOffice, stepsNorth, stopsAt } from "../support/planning";
import { TEST_NOW } from "../support/testServer";

const CHAINS = ["Mercado Boa Safra", "Drogaria Vita", "Atacadão do Povo Paulistano", "Empório Lis"];
const AREAS = [
  "Pinheiros",
  "Consolação",
  "Vila Mariana",
  "Moema",
  "Perdizes",
  "Liberdade",
  "Itaim Bibi",
  "Paraíso",
  "Santa Cecília",
];
const HOURS = [null, "Mo-Sa 08:00-22:00", "Mo-Fr 07:00-21:00", null, "Mo-Su 08:00-20:00"];
const TEAM = [
  "Maria Aparecida dos Santos Figueiredo",
  "Diego Nakamura",
  "Camila Rocha",
  "Otávio Lins",
];

/** A supervisor on the Wednesday of a week planned for six promoters, with that week's records. */
export async function plannedWeek(server) {
  server.clock.set("2026-03-09T10:00:00Z");
  const phone = phoneOn(server.clock);
  const {
    agency,
    supervisor: user,
    ana,
    bruno,
    draft,
    published,
  } = await planningOffice(server, 0);
  await server.sql(
    "update users set supervisor_id = $1, name = name || ' Teixeira' where id = any($2)",
    [user.id, [ana.id, bruno.id]],
  );
  const team = [
    ana,
    bruno,
    ...(await Promise.all(
      TEAM.map((name) => agency.user("promoter", { name, supervisorId: user.id })),
    )),
  ];
  const stores = await Promise.all(
    Array.from({ length: 36 }, (_, i) =>
      agency.store({
        name: i % 4 === 1 ? CHAINS[1] : `${CHAINS[i % 4]} ${AREAS[i % 9]}`,
        chain: CHAINS[i % 4],
        address: `Rua ${AREAS[(i * 2) % 9]}, ${120 + i * 37}`,
        lat: -23.57 + Math.sin(i * 2.4) / 35,
        lon: -46.66 + Math.cos(i * 1.7) / 30,
        hours: HOURS[i % 5],
        pinConfirmed: i !== 3,
      }),
    ),
  );
  const templates = await Promise.all(
    ["Auditoria de gôndola", "Pesquisa de preços"].map((name) =>
      agency.template({ name, steps: [] }),
    ),
  );
  const day = (date, visited, plannedMin = 45) => ({
    date,
    stops: stopsAt(visited, { plannedMin, templateIds: templates.map(({ id }) => id) }),
  });

  const routes = [];
  for (const [p, promoter] of team.entries()) {
    for (const d of [0, 1, 2, 3, 4].filter((each) => p !== 3 || each !== 3)) {
      const first = (p * 5 + d * 3) % 24;
      const visited = stores.slice(first, first + 5 + ((p + d) % 3));
      const plan = day(addDays("2026-03-09", d), visited, p === 1 && d === 3 ? 110 : 45);
      routes.push({
        ...(await (d < 3 ? published : draft)(promoter, [], plan)),
        owner: promoter,
      });
    }
  }
  server.clock.set(TEST_NOW);
  for (const { owner, date, visits } of routes.filter(({ status }) => status !== "draft")) {
    const count = date < agency.today() ? (owner === bruno ? 5 : 9) : owner === ana ? 2 : 0;
    await phone.send(
      owner,
      ...visits.slice(0, count).flatMap((visit) => [phone.checkIn(visit), phone.checkOut(visit)]),
    );
  }
  await server.runJob(midnightSweep);
  await user.call(repeatWeek, { body: { from: "2026-03-09", everyWeeks: 2 } });
  await user.call(createAbsence, {
    body: { promoterId: team[4].id, coverId: team[3].id, from: "2026-03-12", to: "2026-03-13" },
  });

  const awkward = await Promise.all([
    agency.store({
      name: "Padaria Madrugada",
      lat: -23.61,
      lon: -46.7,
      hours: "Mo-Su 05:00-09:30",
    }),
    agency.store({
      name: "Adega Vespertina",
      lat: -23.56,
      lon: -46.65,
      hours: "Mo-Su 13:00-23:00",
    }),
  ]);
  const toOptimize = await draft(
    ana,
    [],
    day("2026-03-14", [awkward[1], ...stores.slice(0, 4), awkward[0]]),
  );

  const line = await Promise.all(
    [null, null, "Mo-Su 06:00-09:30"].map((hours, i) =>
      agency.store({
        name: CHAINS[0],
        address: `Rua Augusta, ${900 * (i + 1)}`,
        ...stepsNorth(i + 1),
        hours,
      }),
    ),
  );
  const closesEarly = await draft(ana, [], day("2026-03-30", line));
  await draft(ana, [], day("2026-03-15", [stores[0], stores[4], awkward[1]]));
  const manyStops = await draft(ana, [], day("2026-03-31", stores.slice(4, 18), 15));

  return { ...user, agency, team, stores, routes, toOptimize, closesEarly, manyStops };
}
