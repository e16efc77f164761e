import { expect, test } from "@jest/globals";
import { geocode } from "@shelftrail/domain/api/geocode";
import { listVisits } from "@shelftrail/domain/api/history";
import {
  createStore,
  dismissPinSuggestion,
  getStore,
  listChains,
  listPinSuggestions,
  listStorePoints,
  listStores,
  countStores,
  storeCodeTaken,
  updateStore,
} from "@shelftrail/domain/api/stores";
import { screen } from "@testing-library/react-native";
import { aStore, pageOf } from "./support/places";
import { renderApp } from "./support/renderApp";
import { press, type } from "./support/user";

const open = (path, store = aStore(), ...answers) =>
  renderApp({
    role: "supervisor",
    path,
    answers: [
      [listStores, ({ query }) => (query.pinConfirmed === false ? pageOf() : pageOf(store))],
      [listStorePoints, pageOf(store)],
      [countStores, { active: 1, inactive: 0, toConfirm: 0 }],
      ...[listChains, listPinSuggestions, listVisits, geocode].map((list) => [list, pageOf()]),
      ...[getStore, updateStore].map((call) => [call, store]),
      ...answers,
    ],
  });

test("hours that planning cannot use are marked, and the grid replaces them", async () => {
  const { server } = await open("stores", aStore({ hours: "ask at the door" }));
  await press(/Mercado Sol/);
  await screen.findByText("Not used for planning");
  await press("Set weekly hours");
  await press("Wednesday", "checkbox");
  await type("Saturday: closes", "");
  await press("Save");
  await screen.findByText("Give each open day an opening and a closing time.");

  await type("Saturday: closes", "13");
  await press("Save");
  await screen.findByText("Store saved");
  expect(server.sentTo(updateStore).map((sent) => sent.body)).toEqual([
    { hours: "Mo-Tu,Th-Fr 08:00-18:00; Sa 08:00-13:00", version: 1 },
  ]);
});

test("typed hours are read back, and a new address asks about its pin", async () => {
  const { server } = await open("stores");
  await press(/Mercado Sol/);
  await type("Hours in your own words", "seg a sex 8h às 18h30");
  await screen.findByText(/Friday: 08:00-18:30\sSaturday: Closed/);
  await type("Contact", "Dona Marta");
  await type("Address", "Rua Augusta, 10");
  await press("Keep it here");
  await press("Save");
  await screen.findByText("Store saved");
  expect(server.sentTo(updateStore)[0].body).toEqual({
    hours: "Mo-Fr 08:00-18:30",
    contact: "Dona Marta",
    address: "Rua Augusta, 10",
    pinConfirmed: true,
    version: 1,
  });
});

test("with no inactive stores their list says so, and leads back to the active ones", async () => {
  await open("stores?status=inactive", aStore(), [
    listStores,
    ({ query }) => (query.active ? pageOf(aStore()) : pageOf()),
  ]);
  await screen.findByText("No inactive stores");
  await press("Show active stores");
  expect(await screen.findByText("Mercado Sol")).toBeTruthy();
});

test("a phone's map says when its stores are the inactive ones", async () => {
  await open("stores?status=inactive&view=map", aStore({ active: false }), [
    countStores,
    { active: 0, inactive: 1, toConfirm: 0 },
  ]);
  await screen.findByText("1 store");
  expect(screen.getByText(/These stores are inactive/)).toBeTruthy();
});

test("a store needs a pin, pasted coordinates keep its address, and a refusal loses nothing", async () => {
  const { server } = await open("stores/edit", aStore(), [
    createStore,
    () => Promise.reject(storeCodeTaken()),
  ]);
  await type("Name", "Quitanda Lua");
  await press("Save");
  await screen.findByText(/^Place the pin/);

  await press("Use my position");
  await screen.findByDisplayValue(/^-23\.5614/);
  await type("Address", "Estrada Velha, km 4");
  await type("Address", "-22.9, -47.06");
  await press(/^Put the pin at/);
  await press("Save");
  await screen.findByText(storeCodeTaken().message);
  expect(server.sentTo(createStore)[0].body).toMatchObject({
    address: "Estrada Velha, km 4",
    lat: -22.9,
    lon: -47.06,
    pinConfirmed: true,
  });
  expect(screen.getByDisplayValue("Quitanda Lua")).toBeTruthy();
});

test.each([
  [
    "Move the pin here",
    updateStore,
    { lat: -23.5578, lon: -46.6559, pinConfirmed: true, pinSource: "given", version: 1 },
  ],
  ["Keep the current pin", dismissPinSuggestion, {}],
])("a suggested spot: %s", async (choice, call, body) => {
  const spot = { lat: -23.5578, lon: -46.6559 };
  const suggestions = pageOf({ store: aStore(), spot, checkIns: [spot, spot, spot], promoters: 2 });
  const { server } = await open(
    "stores/pins",
    aStore(),
    [listPinSuggestions, suggestions],
    [dismissPinSuggestion, {}],
  );
  await screen.findByText(/3 check-ins agree on a spot 400\sm from the pin/);
  await press(choice);
  await screen.findByText("Every pin is confirmed");
  expect(server.sentTo(call)[0].body).toEqual(body);
});

test("a pin that was moved but not confirmed is not lost unasked", async () => {
  const other = aStore({ id: "00000000-0000-4000-8000-0000000000f2", name: "Quitanda Lua" });
  await open("stores/pins", aStore(), [listStores, pageOf(aStore(), other)]);
  await type("Coordinates", "-22.9, -47.06");
  for (const exit of ["Later", "Back"]) {
    await press(exit);
    await press("Keep editing");
    expect(screen.getByDisplayValue("-22.9, -47.06")).toBeTruthy();
  }
});
