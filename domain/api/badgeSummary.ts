import { z } from "zod";
import { day } from "./fields";

export const badgeStatus = z.enum(["valid", "expired", "revoked"]);
export type BadgeStatus = z.infer<typeof badgeStatus>;

export const badgeSummary = z.object({
  id: z.string(),
  issuedAt: day,
  validUntil: day,
  status: badgeStatus,
});
export type BadgeSummary = z.infer<typeof badgeSummary>;
