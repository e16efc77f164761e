import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { text } from "./fields";

const addressHit = z.object({
  label: z.string(),
  lat: z.number(),
  lon: z.number(),
  precision: z.enum(["exact", "interpolated", "street", "town"]),
  /** The text fits loosely, or fits another place as well: not to be taken unseen. */
  doubtful: z.boolean().optional(),
});
export type AddressHit = z.infer<typeof addressHit>;

/** A pin known only to street or town is "to confirm". */
export const pinsTheDoor = ({ precision }: Pick<AddressHit, "precision">) =>
  precision === "exact" || precision === "interpolated";

export const geocode = defineEndpoint({
  method: "GET",
  path: "/geocode",
  summary: "Search the address index; pasted coordinates come back as an exact hit",
  access: "office",
  query: z.object({ q: text(300) }),
  response: z.object({ items: z.array(addressHit) }),
});
