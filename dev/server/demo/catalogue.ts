import type { storeBody } from "@shelftrail/domain/api/stores";
import type { templateInput } from "@shelftrail/domain/api/templates";
import type { z } from "zod";
import { DEMO_STREETS, demoDoor } from "../demoStreets";
import { pick } from "./chance";

// Every chain and brand here is invented.

export const COFFEE = "Café Serra Alta";
export const JUICE = "Sucos Pomar Vivo";
export const BISCUITS = "Biscoitos Dona Lia";

const STORE_COUNT = 64;
export const CHAINS = [
  "Mercado Bom Cesto",
  "Super Jacarandá",
  "Empório da Garoa",
  "Atacado Três Rios",
  "Drogaria Ipê Roxo",
];
const HOURS = [
  "Mo-Su 07:00-22:00",
  "Mo-Sa 07:00-21:00; Su 08:00-18:00",
  "Mo-Sa 08:00-20:00; Su 08:00-16:00",
  "Mo-Fr 08:00-12:00,13:30-19:00; Sa-Su 08:00-15:00",
  "24/7",
];

export const DEMO_STORES = Array.from(
  { length: STORE_COUNT },
  (_, index): z.input<typeof storeBody> => {
    const street = DEMO_STREETS[index % DEMO_STREETS.length];
    const along = (Math.floor(index / DEMO_STREETS.length) + 0.45) / 3;
    const { lat, lon, number, district } = demoDoor(
      street,
      Math.round(street.lastNumber * along) + (index % 7),
    );
    const chain = CHAINS[index % CHAINS.length];
    return {
      code: `SP${101 + index}`,
      name: `${chain.replace(/^\S+ (da )?/, "")} ${street.name.replace(/^\S+ (d[ao]s? )?/, "")}`,
      chain,
      address: `${street.name}, ${number}, ${district}, São Paulo`,
      lat,
      lon,
      hours: pick(HOURS, "hours", index),
      pinConfirmed: index % 29 !== 28,
    };
  },
);

export const DEMO_TEMPLATES: z.input<typeof templateInput>[] = [
  {
    name: "Shelf audit",
    brand: COFFEE,
    steps: [
      { label: "Shelf restocked and faced up", type: "checkbox", required: true },
      { label: "Packs put on the shelf", type: "number", required: true, max: 500 },
      {
        label: "Stock in the back room",
        type: "choice",
        required: true,
        options: ["Plenty", "Low", "None"],
      },
      { label: "Photo of the shelf", type: "photo", required: true },
      { label: "Notes for the brand", type: "text" },
    ],
  },
  {
    name: "Promotion display",
    brand: JUICE,
    steps: [
      {
        label: "Where the display stands",
        type: "choice",
        required: true,
        options: ["Entrance", "End of aisle", "Checkout"],
      },
      { label: "Price sign in place", type: "checkbox" },
      { label: "Photo of the display", type: "photo" },
    ],
  },
  {
    name: "Expiry check",
    steps: [
      { label: "Dates checked on every pack", type: "checkbox", required: true },
      { label: "Anything to report", type: "text" },
    ],
  },
];

export const NEW_CLIENTS_TEMPLATE: z.input<typeof templateInput> = {
  name: "Restock",
  brand: BISCUITS,
  steps: [
    { id: "delivered", label: "This week's order has arrived", type: "checkbox" },
    {
      label: "Date promised for it",
      type: "date",
      hint: "Ask at the receiving dock.",
      showIf: { stepId: "delivered", when: "empty" },
    },
    { label: "Materials in place", type: "choices", options: ["Shelf strip", "Wobbler", "Poster"] },
    { label: "Photo of the shelf", type: "photo", required: true },
    { label: "Store manager's signature", type: "signature" },
  ],
};

export const NOTES = [
  "The manager offered a second facing.",
  "A rival brand is on promotion this week.",
  "Next delivery is due on Thursday.",
];
export const SKIP_REASONS = [
  "Closed for stocktaking",
  "The manager did not allow entry",
  "No goods had been delivered",
];
