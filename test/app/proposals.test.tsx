import { expect, test } from "@jest/globals";
import { listBrands } from "@shelftrail/domain/api/brands";
import { listContracts } from "@shelftrail/domain/api/contracts";
import {
  createProposal,
  discardProposal,
  getProposal,
  getProposalRequest,
  listProposals,
} from "@shelftrail/domain/api/proposals";
import { listTemplates } from "@shelftrail/domain/api/templates";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "./support/renderApp";
import { press, see, type } from "./support/user";

const [id, ana, bruno, storeId] = [1, 2, 3, 4].map(
  (n) => `00000000-0000-4000-8000-00000000000${n}`,
);
const range = { from: "2099-03-16", to: "2099-03-22" };
const need = { storeId, times: 2, plannedMin: 45, templateIds: [] };
const store = {
  storeId,
  name: "Mercado Sol",
  address: "Rua Augusta, 900",
  lat: -23.56,
  lon: -46.65,
};
const request = {
  ...range,
  balance: false,
  fill: false,
  fromContracts: false,
  promoters: [
    {
      id: ana,
      name: "Ana Souza",
      supervisorId: null,
      travelMode: "car",
      homeLat: -23.5,
      homeLon: -46.6,
    },
    {
      id: bruno,
      name: "Bruno Lima",
      supervisorId: null,
      travelMode: "car",
      homeLat: null,
      homeLon: null,
    },
  ],
  needs: [{ ...need, ...store }],
};
const running = {
  id,
  ...range,
  status: "running",
  progress: 0.4,
  promoterCount: 2,
  storeCount: 1,
  createdAt: "2026-03-11T13:00:00.000Z",
  acceptedAt: null,
  acceptance: null,
  routes: [],
  stores: [],
  unplaced: [],
  alreadyPlanned: 0,
  distanceBasis: "straight",
};
const done = {
  ...running,
  status: "done",
  stores: [store],
  routes: [
    {
      promoterId: ana,
      date: range.from,
      storeIds: [storeId],
      plannedKm: 8.4,
      plannedMin: 65,
      endsAt: "13:45",
      before: null,
      added: [{ storeId, plannedMin: 45, templateIds: [], joins: false }],
      waits: [{ storeId, waitMin: 280, startsAt: "13:00" }],
    },
  ],
  unplaced: [
    { storeId, templateIds: [], visits: 1, cause: "shifts_full", reason: "Every day is full." },
  ],
};
const nothing = { items: [], nextCursor: null };

test("cancelling keeps the choices, and planning again shows workloads and what does not fit", async () => {
  let proposal = running;
  const { server } = await renderApp({
    role: "supervisor",
    path: `team-planner/${id}`,
    answers: [
      [getProposal, () => proposal],
      [getProposalRequest, request],
      [discardProposal, () => undefined],
      [createProposal, () => (proposal = done)],
      [listProposals, nothing],
      [listContracts, nothing],
      [listTemplates, nothing],
    ],
  });
  await screen.findByText("40%");
  fireEvent.press(screen.getByText("Cancel planning"));
  await see("Mercado Sol", "Rua Augusta, 900");
  await press(/Mercado Sol/);
  await type(/^Visits/, "5");
  await press("Close");
  await press("Discard");
  fireEvent.press(screen.getByText("Plan routes"));

  await screen.findByText("1 visit does not fit");
  expect(server.sentTo(createProposal)[0].body).toEqual({
    ...range,
    id: expect.any(String),
    balance: false,
    fill: false,
    fromContracts: false,
    promoterIds: [ana, bruno],
    needs: [need],
  });
  fireEvent.press(screen.getByText("Ana Souza"));
  await screen.findByText("1. Mercado Sol");
  expect(screen.getByText("No new routes")).toBeTruthy();
});

const openProposal = (proposal) =>
  renderApp({
    role: "supervisor",
    path: `team-planner/${id}`,
    answers: [
      [getProposal, proposal],
      [getProposalRequest, request],
      [listTemplates, nothing],
    ],
  });

test("a day with a long wait is pointed out, and leads to its stop", async () => {
  await openProposal(done);
  await see("1 day has a long wait", "+ 4 h 40 min waiting");
  await press("See which");
  await press(/Mon, Mar 16 · Ana Souza/);
  await see("1. Mercado Sol", "Waits 4 h 40 min until 13:00");
});

test("a short wait shows only at its stop", async () => {
  const waits = [{ storeId, waitMin: 29, startsAt: "09:00" }];
  await openProposal({ ...done, routes: [{ ...done.routes[0], waits }] });
  await press(/Ana Souza/);
  await see("Waits 29 min until 09:00");
  expect(screen.queryByText(/long wait/)).toBeNull();
});

test("what is missing is planned for everyone, and each day shows before and after", async () => {
  const before = { km: 6, endsAt: "12:10", published: true };
  const { server } = await renderApp({
    role: "supervisor",
    path: `team-planner?contracts=true&from=${range.from}&to=${range.to}&brand=Cola`,
    answers: [
      [createProposal, running],
      [getProposal, { ...done, routes: [{ ...done.routes[0], before }] }],
      [getProposalRequest, { ...request, fill: true, fromContracts: true, needs: [] }],
      ...[listProposals, listTemplates, listBrands].map((list) => [list, nothing]),
    ],
  });
  await press("Plan routes");
  await press(/Ana Souza/);
  await see(
    /^1 of these routes is published/,
    /^6.* → 8.4 km/,
    "Ends at 12:10 → 13:45",
    "New stop",
  );
  expect(server.sentTo(createProposal)[0].body).toEqual({
    ...range,
    id: expect.any(String),
    brand: "Cola",
    fill: true,
    fromContracts: true,
    needs: [],
  });
});
