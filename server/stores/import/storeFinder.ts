import { chainKey, codeKey } from "@shelftrail/domain/rules/storeKeys";
import type { Tx } from "../../db/transaction";
import { mapGently } from "../../jobs/batches";
import { compareNames, KeyIndex, nameKey, suggester } from "../../sheets/import/likeness";
import type { Questions } from "../../sheets/import/questions";
import { quote, RowRefusal } from "../../sheets/read/sheetRow";
import { addressKey, oneExtendsOther } from "../pins";
import { storeDetail } from "./remarks";
import type { StoreReference } from "./storeColumns";

const MOST_OPTIONS = 5;
/** Of the namesakes whose addresses are compared with a row's. */
const MOST_COMPARED = 2000;
const CODE_THEN_NAME = /^(\S*\d\S*) ?[-–:] ?(.+)$/;

const NO_STORE = {
  en: "There is no store. Fill in its code or its name.",
  pt: "Não há loja. Preencha o código ou o nome dela.",
};

/** All stores by id. */
export async function loadStores({ db }: Tx) {
  const rows = await db
    .selectFrom("stores")
    .select(["id", "name", "code", "chain", "address", "active", "codeKey", "chainKey"])
    .orderBy("sortName")
    .execute();
  return new Map(rows.map((store) => [store.id, store]));
}
type Stores = Awaited<ReturnType<typeof loadStores>>;
export type FoundStore = NonNullable<ReturnType<Stores["get"]>>;
type Known = FoundStore & { key: string; place?: string };

/** Gives a function that finds the active store that a row names, or has the user say which. */
export async function storeFinder(all: Stores, questions: Questions) {
  const index = new KeyIndex<Known>();
  const stores = await mapGently([...all.values()], (row): Known => {
    const store = { ...row, key: nameKey(row.name) };
    index.add(store, [
      `name ${store.key}`,
      `code ${store.codeKey}`,
      `code ${store.codeKey}\n${store.chainKey}`,
    ]);
    return store;
  });
  const active = new Map(stores.flatMap((store) => (store.active ? [[store.id, store]] : [])));
  const suggest = suggester([...active.values()], ({ name, chain }) => `${name} ${chain ?? ""}`);

  /** The stores that a row may mean, and whether all that it says fits them. */
  function search(written: StoreReference): { found: Known[]; fits: boolean } {
    const [name, chain] = [nameKey(written.name), chainKey(written.chain)];
    const named = index.get(`name ${name}`);
    const withCode = (code: string) => {
      const ofChain = chain ? index.get(`code ${codeKey(code)}\n${chain}`) : [];
      return ofChain.length > 0 ? ofChain : index.get(`code ${codeKey(code)}`);
    };
    const coded = written.code ? withCode(written.code) : [];
    if (!written.code && named.length === 0) {
      const [, code = written.name, rest = ""] =
        (withCode(written.name).length === 0 && CODE_THEN_NAME.exec(written.name)) || [];
      return search({ ...written, code, name: rest });
    }

    const place = written.address && addressKey(written.address);
    const placeOf = (store: Known) => (store.place ??= addressKey(store.address));
    const tests = [
      (store: Known) => store.id === written.id,
      (store: Known) => chain !== "" && store.chainKey === chain,
      (store: Known) => store.key === name,
      (store: Known) => store.active,
      (store: Known, i: number) => place !== "" && i < MOST_COMPARED && placeOf(store) === place,
      (store: Known, i: number) =>
        place !== "" && i < MOST_COMPARED && oneExtendsOther(placeOf(store), place),
    ];
    const found = tests.reduce(
      (left, test) => (left.length > 1 && left.some(test) ? left.filter(test) : left),
      coded.length > 0 ? coded : named,
    );
    const [store] = found;
    // A client numbers stores its own way, so a code needs a chain or a word of the name to back it.
    const isBacked = () =>
      !name ||
      (chain !== "" && chain === store.chainKey) ||
      compareNames(name, store.key) === "close" ||
      name
        .split(" ")
        .some((word) => word.length > 2 && `${store.key} ${store.chainKey}`.includes(word));
    const fits =
      found.length === 1 &&
      compareNames(chain, store.chainKey) !== "different" &&
      (coded.length > 0
        ? store.key === name || (named.length === 0 && isBacked())
        : !written.code || !store.code);
    return { found, fits };
  }

  const searched = new Map<string, ReturnType<typeof search>>();
  return (written: StoreReference, row: number) => {
    if (!written.code && !written.name) throw new RowRefusal(NO_STORE);
    const topic = `store ${Object.values(written).join("\n").toLowerCase()}`;
    const { found, fits } = searched.get(topic) ?? search(written);
    searched.set(topic, { found, fits });
    if (fits && found[0].active) return found[0];

    const answer = questions.ask(topic, row, () => {
      const shown = quote([written.code, written.name, written.chain].filter(Boolean).join(" · "));
      const alike = questions.hasRoom ? suggest(written.name) : [];
      const options = new Set([
        ...found.slice(0, MOST_OPTIONS).filter((store) => store.active),
        ...alike,
      ]);
      const text = fits
        ? { en: `The store ${shown} is inactive.`, pt: `A loja ${shown} está inativa.` }
        : found.length > 0
          ? {
              en: `Which store is ${shown}? It fits no one store for certain.`,
              pt: `Qual loja é ${shown}? Não há uma única que corresponda com certeza.`,
            }
          : { en: `There is no store ${shown}.`, pt: `Não existe a loja ${shown}.` };
      return {
        kind: "store",
        text,
        fix: {
          en: "Write the code and chain of an active store.",
          pt: "Escreva o código e a rede de uma loja ativa.",
        },
        options: [...options]
          .slice(0, MOST_OPTIONS)
          .map((store) => ({ value: store.id, label: store.name, detail: storeDetail(store) })),
        accepts: (id) => active.has(id),
      };
    });
    return active.get(answer)!;
  };
}
