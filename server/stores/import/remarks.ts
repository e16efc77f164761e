import type { AddressHit } from "@shelftrail/domain/api/geocode";
import { NEW_RECORD } from "@shelftrail/domain/api/imports";
import type { Translated } from "@shelftrail/domain/language";
import { formatPoint } from "@shelftrail/domain/rules/coordinates";
import type { Doubt } from "../../sheets/import/questions";
import { quote, type Note } from "../../sheets/read/sheetRow";
import type { KnownStore } from "./knownStores";
import type { StoreBody } from "@shelftrail/domain/api/stores";
import type { Point } from "@shelftrail/domain/rules/geo";

function guessOf({ precision, label }: AddressHit): Translated {
  if (precision === "town") {
    return {
      en: `Only the town was found for ${quote(label)}. Confirm the pin.`,
      pt: `Só a cidade foi encontrada para ${quote(label)}. Confirme o pino.`,
    };
  }
  if (precision === "street") {
    return {
      en: `Placed on the street, but not at the door: ${quote(label)}. Confirm the pin.`,
      pt: `Posicionada na rua, mas não no número: ${quote(label)}. Confirme o pino.`,
    };
  }
  return {
    en: `Placed at the likeliest address, ${quote(label)}. Confirm the pin.`,
    pt: `Posicionada no endereço mais provável, ${quote(label)}. Confirme o pino.`,
  };
}

export const NOTES = {
  pinGuessed: (hit: AddressHit): Note => ({ kind: "pin_guessed", ...guessOf(hit) }),
  pinKept: {
    kind: "pin_kept",
    en: "The store's pin stays where it is. If the store has moved, edit it in Stores.",
    pt: "O pino da loja continua onde está. Se a loja mudou de lugar, edite-a em Lojas.",
  },
  pinOutdated: {
    kind: "pin_outdated",
    en: "The address changes, and the pin is still at the old one. Confirm the pin.",
    pt: "O endereço muda, e o pino continua no antigo. Confirme o pino.",
  },
  namedAs: (name: string): Note => ({
    kind: "name_made_up",
    en: `The name is blank. A new store is called ${quote(name)}.`,
    pt: `O nome está em branco. Se for nova, a loja se chamará ${quote(name)}.`,
  }),
  hoursNotUsed: (hours: string): Note => ({
    kind: "hours_unused",
    en: `The hours ${quote(hours)} are kept, but not used for planning. For that, write them as Mon-Fri 8am-6pm, Sat 8am-1pm.`,
    pt: `O horário ${quote(hours)} fica guardado, mas não entra no planejamento. Para isso, escreva-o como seg a sex 8h às 18h, sáb 8h às 13h.`,
  }),
} as const;

/** Why a row of stores is left out. */
export const REMARKS = {
  noName: {
    en: "There is no name or code. Fill in one of them.",
    pt: "Não há nome nem código. Preencha um dos dois.",
  },
  repeats: (row: number) => ({
    en: `This is a copy of row ${row}.`,
    pt: `Esta é uma cópia da linha ${row}.`,
  }),
  /** Its holder is a row's number, or a store's name. */
  codeTaken: (code: string, holder: number | string) => ({
    en: `${typeof holder === "number" ? `Row ${holder}` : quote(holder)} already has the code ${quote(code)}. Give each store of a chain its own.`,
    pt: `${typeof holder === "number" ? `A linha ${holder}` : quote(holder)} já tem o código ${quote(code)}. Dê a cada loja da rede um código só dela.`,
  }),
  storeTaken: {
    en: "An earlier row was said to be that same store. Choose it for only one of them.",
    pt: "Uma linha anterior já foi indicada como essa mesma loja. Escolha-a só para uma delas.",
  },
  noPlace: (name: string) => ({
    en: `${quote(name)} has no address or coordinates. Fill in one of them.`,
    pt: `${quote(name)} não tem endereço nem coordenadas. Preencha um dos dois.`,
  }),
  addressNotFound: (address: string) => ({
    en: `The address ${quote(address)} was not found. Add its town and state, or its coordinates.`,
    pt: `O endereço ${quote(address)} não foi encontrado. Acrescente a cidade e o estado, ou as coordenadas.`,
  }),
};

type Described = Pick<StoreBody, "name" | "code" | "chain" | "address">;

/** What tells a store from its namesakes. */
export const storeDetail = ({ code, chain, address }: Omit<Described, "name">, point?: Point) =>
  [code, chain, address || (point && formatPoint(point))].filter(Boolean).join(" · ");

export function sameOrNew(
  row: Described & { point?: Point },
  candidates: readonly KnownStore[],
  codeIsFree: boolean,
): Doubt {
  const [ours, theirs] = [
    `${quote(row.name)} (${storeDetail(row, row.point)})`,
    quote(candidates[0].name),
  ];
  const same = candidates.map((store) => ({
    value: store.id,
    label: { en: `The same as ${store.name}`, pt: `A mesma que ${store.name}` },
    detail: storeDetail(store, store),
  }));
  if (!codeIsFree) {
    return {
      kind: "same_or_new",
      text: {
        en: `${ours} has the code of ${theirs}, but seems to be another store. Is it the same?`,
        pt: `${ours} tem o código de ${theirs}, mas parece ser outra loja. É a mesma?`,
      },
      fix: {
        en: "If it is new, give it its own chain or code.",
        pt: "Se for nova, dê a ela outra rede ou outro código.",
      },
      options: same,
    };
  }
  return {
    kind: "same_or_new",
    text: {
      en: `${ours} resembles ${theirs}, which you already have. Is it the same store, or a new one?`,
      pt: `${ours} se parece com ${theirs}, que você já tem. É a mesma loja ou uma nova?`,
    },
    fix: { en: "Say which in the preview.", pt: "Responda na prévia." },
    options: [...same, { value: NEW_RECORD, label: { en: "A new store", pt: "Uma loja nova" } }],
  };
}
