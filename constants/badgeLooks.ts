import type { BadgeStatus } from "@shelftrail/domain/api/badgeSummary";
import type { IconName } from "../types/ui";
import type { Tone } from "./theme";

export const BADGE_LOOKS: Record<
  BadgeStatus | "unknown" | "forged",
  { tone: Tone; icon: IconName }
> = {
  valid: { tone: "success", icon: "check-decagram" },
  expired: { tone: "warning", icon: "clock-alert" },
  revoked: { tone: "error", icon: "close-octagon" },
  unknown: { tone: "neutral", icon: "help-circle" },
  forged: { tone: "error", icon: "alert-octagon" },
};
