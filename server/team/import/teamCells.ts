import type { Role, TravelMode } from "@shelftrail/domain/api/users";
import { readWeekdays } from "@shelftrail/domain/rules/weekdays";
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

export const WORK_DAYS: CellParser<number[]> = {
  parse: (text) => readWeekdays(text, "through"),
  fix: {
    en: "Write days by name, such as Mon-Fri or Mon, Wed, Sat.",
    pt: "Escreva os dias pelo nome, como seg a sex ou seg, qua, sáb.",
  },
};
