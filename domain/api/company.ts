import { z } from "zod";
import { day, id, instant } from "./fields";
import { speedTable } from "./speeds";

export const company = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  createdAt: instant,
  speeds: speedTable,
  /** Days on which no repeating route is generated. */
  holidays: z.array(day),
});
export type Company = z.infer<typeof company>;
