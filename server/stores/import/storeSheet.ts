import { storeBody, type StoreBody } from "@shelftrail/domain/api/stores";
import type { Translated } from "@shelftrail/domain/language";
import { inNotation, usedForPlanning } from "@shelftrail/domain/rules/hours";
import { digitsIn, wholeNumber, YES_OR_NO } from "../../sheets/read/cells";
import { mostly } from "../../sheets/read/columns";
import type { ReadRow, SheetReader } from "../../sheets/read/parseSheet";
import { PHONE_CLUES } from "../../sheets/read/personColumns";
import {
  hasPlaceColumns,
  PLACE_CLUES,
  readAddress,
  readPosition,
  readTown,
  type Place,
} from "../../sheets/read/placeColumns";
import { RowRefusal, type CellParser } from "../../sheets/read/sheetRow";
import { NOTES, REMARKS } from "./remarks";
import { ofAStore, STORE_CLUES } from "./storeColumns";

/** What a row says of a store. What it leaves blank is undefined, and stays as it is. */
export type StoreValues = Omit<StoreBody, "lat" | "lon"> &
  Place & {
    /** The row has no name: this one is for a new store only. */
    nameMadeUp?: boolean;
    /** Why its coordinates are not used. */
    fault?: Translated;
  };
export type StoreRow = ReadRow<StoreValues>;

export const METRES: CellParser<number> = {
  parse: (text) => wholeNumber(text.replace(/ (?=\d{3})/, ""), "m|metros|meters|metres"),
  fix: {
    en: "Write whole metres with no separators, such as 150 or 1500.",
    pt: "Escreva metros inteiros, sem separadores, como 150 ou 1500.",
  },
};

const { shape } = storeBody;

export const storeSheet: SheetReader<"stores", StoreValues> = {
  kind: "stores",
  clues: {
    ...STORE_CLUES,
    ...PLACE_CLUES,
    hours: {
      titles:
        "hours, opening hours, horário, horários, horário de funcionamento, horario de atención, funcionamento, store hours, business hours",
    },
    contact: {
      titles:
        "contact name, nome do contato, nombre de contacto, persona de contacto, contact person",
      maybe: `contact, contato, contacto, gerente, manager, encarregado, encargado,
        ${ofAStore("contact, contato, contacto, gerente, manager, responsável, responsable")}`,
      fits: (values) => !PHONE_CLUES.fits(values),
    },
    phone: {
      ...PHONE_CLUES,
      titles: `${PHONE_CLUES.titles}, ${ofAStore("phone, telefone, teléfono")}`,
    },
    entryNotes: {
      titles: `entry notes, entry instructions, access notes, access instructions, how to get in, como entrar,
        instruções de entrada, instruções de acesso, observações de entrada, observações de acesso, notas de entrada,
        orientações de entrada, instrucciones de entrada, instrucciones de acceso, notas de acceso`,
    },
    radiusM: { titles: "radius, raio, radio, radius m, raio m, check-in radius, raio de check-in" },
    pinConfirmed: { titles: "pin confirmed, pino confirmado" },
    active: {
      titles: "active, ativa",
      maybe: "ativo, activa, activo",
      fits: mostly((text) => YES_OR_NO.parse(text) !== undefined),
    },
  },

  hasEnough: (mapping) =>
    mapping.code !== undefined ||
    ((mapping.name ?? mapping.chain) !== undefined && hasPlaceColumns(mapping)),

  readRow(row) {
    const code = row.checked("code", shape.code, digitsIn(row, "code"));
    const chain = row.checked("chain", shape.chain);
    const givenName = row.text("name");
    const madeUpName =
      (code ?? chain) ? [chain, code, row.text("city")].filter(Boolean).join(" ") : "";
    const name = row.checked("name", shape.name, givenName || madeUpName);
    if (!name) throw new RowRefusal(REMARKS.noName);
    if (!givenName && row.hasColumn("name")) row.notes.push(NOTES.namedAs(name));

    const address = row.checked("address", shape.address, readAddress(row)) ?? "";
    const { point, fault } = readPosition(row);
    if (fault && !address) throw new RowRefusal(fault);
    if (fault) row.notes.push(fault);

    const hours = row.checked("hours", shape.hours);
    if (hours && !usedForPlanning(hours)) row.notes.push(NOTES.hoursNotUsed(hours));

    return {
      name,
      nameMadeUp: givenName ? undefined : true,
      code,
      chain,
      address,
      point,
      fault,
      ...readTown(row),
      hours: hours && inNotation(hours),
      contact: row.checked("contact", shape.contact),
      phone: row.checked("phone", shape.phone, digitsIn(row, "phone")),
      entryNotes: row.checked("entryNotes", shape.entryNotes),
      radiusM: row.checked("radiusM", shape.radiusM, row.parsed("radiusM", METRES)),
      pinConfirmed: row.parsed("pinConfirmed", YES_OR_NO),
      active: row.parsed("active", YES_OR_NO),
    };
  },
};
