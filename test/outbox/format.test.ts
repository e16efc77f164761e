import { expect, test } from "vitest";
import { buildAgenda } from "../../services/outbox/agenda";
import { RECORDS, stateOf } from "../../services/outbox/format";
import { createJournal } from "../../services/outbox/journal";
import stored from "./format1.json";

async function openJournal(isOversized = () => false) {
  const storage = {
    getAllKeys: async () => Object.keys(stored),
    async multiGet(keys) {
      if (keys.some(isOversized)) throw new Error("Row too big to fit into CursorWindow");
      return keys.map((key) => [key, JSON.stringify(stored[key])]);
    },
  };
  const journal = createJournal(storage, Object.keys(stored)[0].split(".")[2], () => undefined);
  await journal.catchUp();
  return journal;
}

// Phones in the field hold rows like these. If this fails, teach the app to read them: never edit them.
test("what format 1 stored still opens", async () => {
  const journal = await openJournal();
  const [items, started, confirmed] = ["item", "started", "confirmed"].map(journal.all);

  expect(Object.keys(RECORDS).flatMap(journal.all)).toHaveLength(Object.keys(stored).length);
  expect(items.map(stateOf).filter((state) => state === "refused")).toHaveLength(1);
  const [stop] = buildAgenda(
    undefined,
    { items, started, confirmed, drafts: [] },
    "UTC",
  ).stops.values();
  expect(stop).toMatchObject({
    store: { name: "Mercado Sol" },
    visit: {
      status: "done",
      answers: [{ value: true }, { value: { length: 2 } }, { value: 12.9 }],
    },
  });
});

test("a row that storage cannot give back hides no other", async () => {
  const keys = Object.keys(stored).filter((key) => key.includes(".item."));
  const journal = await openJournal((key) => key === keys[0]);
  expect([journal.all("item").length, journal.unreadable()]).toEqual([keys.length - 1, 1]);
});
