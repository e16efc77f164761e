import type { AddressHit } from "@shelftrail/domain/api/geocode";
import type { Translated } from "@shelftrail/domain/language";
import { quote } from "../../sheets/read/sheetRow";

function pinGuessed({ precision, label }: AddressHit): Translated {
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

/** What an import of stores says about single rows. */
export const REMARKS = {
  pinGuessed,
  noName: {
    en: "There is no name or code. Fill in one of them.",
    pt: "Não há nome nem código. Preencha um dos dois.",
  },
  namedAs: (name: string) => ({
    en: `The name is blank. A new store is called ${quote(name)}.`,
    pt: `O nome está em branco. Se for nova, a loja se chamará ${quote(name)}.`,
  }),
  hoursNotUsed: (hours: string) => ({
    en: `The hours ${quote(hours)} are kept, but not used for planning. For that, write them as Mo-Fr 08:00-18:00; Sa 08:00-13:00.`,
    pt: `O horário ${quote(hours)} fica guardado, mas não entra no planejamento. Para isso, escreva-o como Mo-Fr 08:00-18:00; Sa 08:00-13:00.`,
  }),
  repeats: (row: number) => ({
    en: `This is a copy of row ${row}.`,
    pt: `Esta é uma cópia da linha ${row}.`,
  }),
  codeRepeated: (code: string, row: number) => ({
    en: `Row ${row} already has the code ${quote(code)}. Give each store its own.`,
    pt: `A linha ${row} já tem o código ${quote(code)}. Dê a cada loja um código só dela.`,
  }),
  noPlace: (name: string) => ({
    en: `${quote(name)} has no address or coordinates. Fill in one of them.`,
    pt: `${quote(name)} não tem endereço nem coordenadas. Preencha um dos dois.`,
  }),
  addressNotFound: (address: string) => ({
    en: `The address ${quote(address)} was not found. Add its town and state, or its coordinates.`,
    pt: `O endereço ${quote(address)} não foi encontrado. Acrescente a cidade e o estado, ou as coordenadas.`,
  }),
  pinKept: {
    en: "The store's confirmed pin stays where it is. If the store has moved, edit it in Stores.",
    pt: "O pino confirmado da loja continua onde está. Se a loja mudou de lugar, edite-a em Lojas.",
  },
  replaces: (code: string, name: string) => ({
    en: `The code ${quote(code)} belongs to ${quote(name)}, which takes this row's name and place.`,
    pt: `O código ${quote(code)} pertence a ${quote(name)}, que passa a ter o nome e o local desta linha.`,
  }),
};
