import type { ProposalHead } from "@shelftrail/domain/api/proposals";
import { Pill } from "../../components";
import { useTexts } from "../../hooks";

const TONES = { running: "waiting", done: "info", failed: "error", accepted: "success" } as const;

export default function StatePill({ proposal }: { proposal: ProposalHead }) {
  const t = useTexts("proposals");
  const state = proposal.acceptedAt ? "accepted" : proposal.status;
  return <Pill label={t(`state.${state}`)} tone={TONES[state]} />;
}
