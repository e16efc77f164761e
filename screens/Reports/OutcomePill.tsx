import type { TaskOutcome } from "@shelftrail/domain/api/visits";
import { OUTCOME_NAMES } from "@shelftrail/domain/visitWords";
import { Pill } from "../../components";
import type { Tone } from "../../constants/theme";
import { useLanguage } from "../../hooks";

const TONES: Record<TaskOutcome, Tone> = {
  pending: "neutral",
  done: "success",
  not_done: "warning",
  missed: "error",
  voided: "error",
};

export default function OutcomePill({ outcome, soft }: { outcome: TaskOutcome; soft?: boolean }) {
  return <Pill soft={soft} tone={TONES[outcome]} label={OUTCOME_NAMES[useLanguage()][outcome]} />;
}
