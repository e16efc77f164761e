import { beforeEach, expect, jest, test } from "@jest/globals";
import { columnsMissing, notASheet } from "@shelftrail/domain/api/importProblems";
import { getImport, importStores, importTeam } from "@shelftrail/domain/api/imports";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { renderApp } from "./support/renderApp";
import { press } from "./support/user";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const IMPORT_ID = "6f1c2a9e-0b7d-4c53-9a11-2f4e5d6c7b80";
const OUTLINE = {
  sheets: [],
  columns: ["Loja", "Cidade"].map((title) => ({ title, samples: [] })),
  mapping: { name: 0, city: 1 },
  rows: 2,
};
const ROW = {
  row: 2,
  outcome: "created",
  name: "Mercado Sol",
  detail: "Campinas",
  lat: -22.9,
  lon: -47.1,
  pinConfirmed: false,
};
const REPORT = {
  ...OUTLINE,
  status: "done",
  progress: 1,
  dryRun: true,
  created: 1,
  updated: 0,
  unchanged: 0,
  toConfirm: 1,
  problems: [{ row: 3, message: "There is no name or code." }],
  notes: [],
  questions: [],
  changed: [],
  removals: [],
  preview: [ROW],
  points: [ROW],
};

beforeEach(() => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "file:///cache/1.csv", name: "lojas.csv" }],
  });
});

test("a sheet is previewed with its problems, and imported only when asked", async () => {
  const { server } = await renderApp({
    role: "supervisor",
    path: "import/stores",
    answers: [[importStores, REPORT]],
  });
  await press("File");
  await screen.findByText("Loja → Name");
  screen.getByText("There is no name or code.");
  screen.getByText("Campinas");

  await press("Import 1 store");
  await screen.findByText("Confirm pins");
  expect(server.sentTo(importStores).map(({ query }) => query.dryRun)).toEqual([true, false]);
});

test("what is unclear is asked first, and the answers go with the import", async () => {
  const question = (key) => ({
    key,
    kind: "same_or_new",
    message: `Is ${key} the same?`,
    rows: 1,
    firstRow: 3,
    options: [
      { value: `old ${key}`, label: `The same as ${key}` },
      { value: "new", label: `A new ${key}` },
    ],
    answer: null,
    assumed: false,
  });
  const report = {
    ...REPORT,
    questions: ["a", "b", "c"].map(question),
    changed: [
      { row: 5, name: "Lua", detail: "", changes: [{ field: "radiusM", from: 150, to: 80 }] },
    ],
    notes: [7, 8, 9].map((row) => ({ row, kind: "pin_guessed", message: `Guess ${row}` })),
  };
  const { server } = await renderApp({
    role: "supervisor",
    path: "import/stores",
    answers: [[importStores, report]],
  });
  await press("File");
  await screen.findByText("Radius (m): 150 → 80");
  expect(screen.queryByText("Guess 9")).toBeNull();
  await press("Show 1 more");
  screen.getByText("Guess 9");

  await press("A new b", "radio");
  await press("All 2 are the same");
  await press("Update the preview");
  await press("Import 1 store");
  await screen.findByText("Confirm pins");
  expect(server.sentTo(importStores).map(({ query }) => query.dryRun)).toEqual([true, true, false]);
});

test("leaving a preview that was not imported asks first", async () => {
  await renderApp({ role: "supervisor", path: "import/stores", answers: [[importStores, REPORT]] });
  await press("File");
  await screen.findByText("Loja → Name");
  await press("Back");
  await press("Stay");
  screen.getByText("Loja → Name");

  await press("Back");
  await press("Leave");
  await waitFor(() => expect(screen.queryByText("Loja → Name")).toBeNull());
});

test("a preview with nothing to import is left without a question", async () => {
  const answers = [[importStores, { ...REPORT, created: 0, unchanged: 1 }]];
  await renderApp({ role: "supervisor", path: "import/stores", answers });
  await press("File");
  await screen.findByText("Loja → Name");
  await press("Back");
  await waitFor(() =>
    expect(screen.queryByText("Loja → Name", { includeHiddenElements: true })).toBeNull(),
  );
});

test("a refused file says why, and unknown columns can be chosen", async () => {
  const refusals = [notASheet(), columnsMissing({ ...OUTLINE, mapping: {}, kind: "team" })];
  const refuse = () => Promise.reject(refusals.shift());
  await renderApp({ role: "admin", path: "import/team", answers: [[importTeam, refuse]] });
  await press("File");
  await screen.findByText(/not a CSV or XLSX file/);
  await press("File");
  await press("Choose the columns");
  expect(screen.getByText("Which column holds what?")).toBeTruthy();
});

test("a long import is followed to its end, after a reload and through an outage", async () => {
  const running = { ...REPORT, id: IMPORT_ID, status: "running", progress: 0.4 };
  const { server } = await renderApp({
    role: "supervisor",
    path: `import/stores?importId=${IMPORT_ID}`,
    answers: [[getImport, running]],
  });
  await screen.findByText("40%");
  server.answer(getImport, () => Promise.reject(new Error("Connection lost")));
  await screen.findByText(/Your sheet has arrived/);
  server.answer(getImport, { ...REPORT, id: IMPORT_ID });
  await press("See the rows left out");
  expect(screen.getByText("Row 3")).toBeTruthy();
});
