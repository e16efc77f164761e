import type { Role, TravelMode } from "@shelftrail/domain/api/users";
import { plainText } from "../../addresses/words/normalise";
import { oneOf, type CellParser } from "../../sheets/read/sheetRow";

export const ROLE = oneOf<Role>(
  [
    [
      "promoter",
      "promoter, promotor, promotora, promotor de vendas, promotora de vendas, repositor, repositora, merchandiser",
    ],
    [
      "supervisor",
      "supervisor, supervisora, coordenador, coordenadora, coordinador, coordinadora, coordinator",
    ],
    ["admin", "admin, administrator, administrador, administradora"],
  ],
  {
    en: "Write promoter, supervisor or admin.",
    pt: "Escreva promotor, supervisor ou administrador.",
  },
);

export const TRAVEL_MODE = oneOf<TravelMode>(
  [
    ["car", "car, carro, automóvel, auto, coche"],
    ["motorcycle", "motorcycle, motorbike, moto, motocicleta"],
    [
      "transit",
      "transit, public transport, bus, transporte público, ônibus, metrô, autobús, colectivo",
    ],
    ["walk", "walk, walking, on foot, a pé, a pie"],
  ],
  {
    en: "Write car, motorcycle, transit or walk.",
    pt: "Escreva carro, moto, transporte público ou a pé.",
  },
);

export const TIME_OF_DAY: CellParser<string> = {
  parse(text) {
    const parts = /^([01]?\d|2[0-3])(?:[:h]([0-5]\d)(?::00)?)? ?(?:h|hs|([ap])\.? ?m\.?)?$/.exec(
      text.toLowerCase(),
    );
    if (!parts) return undefined;
    const [, hour, minutes = "00", half] = parts;
    if (half && Number(hour) > 12) return undefined;
    const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : hour;
    return `${String(hours).padStart(2, "0")}:${minutes}`;
  },
  fix: { en: "Write a time such as 08:30.", pt: "Escreva um horário como 08:30." },
};

const DAY_NAMES = [
  "monday segunda lunes",
  "tuesday terca martes",
  "wednesday quarta miercoles",
  "thursday quinta jueves",
  "friday sexta viernes",
  "saturday sabado",
  "sunday domingo",
];

/** 1 is Monday. Numbers are not taken: a Brazilian's "2ª" is Monday too. */
function dayOf(word: string): number | undefined {
  const days = DAY_NAMES.flatMap((names, i) => (` ${names}`.includes(` ${word}`) ? i + 1 : []));
  return word.length > 1 && days.length === 1 ? days[0] : undefined;
}

export const WORK_DAYS: CellParser<number[]> = {
  parse(text) {
    const ranges = plainText(text)
      .replace(/[- ]feira|\./g, "")
      .replace(/ (a|ate|to) | ?[-–] ?/g, "-")
      .split(/ (?:e|y|and) |[ ,;/]+/);
    const days = new Set<number>();
    for (const range of ranges) {
      const ends = range.split("-").map(dayOf);
      const [first, last] = [ends[0], ends.at(-1)];
      if (!first || !last || ends.length > 2) return undefined;
      for (let step = 0; step <= (last - first + 7) % 7; step++)
        days.add(((first + step - 1) % 7) + 1);
    }
    return [...days].sort();
  },
  fix: {
    en: "Write days by name, such as Mon-Fri or Mon, Wed, Sat.",
    pt: "Escreva os dias pelo nome, como seg a sex ou seg, qua, sáb.",
  },
};
