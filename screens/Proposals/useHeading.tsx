import type { ProposalHead } from "@shelftrail/domain/api/proposals";
import { useFormat, useTexts } from "../../hooks";
import StatePill from "./StatePill";

export function useProposalSize() {
  const t = useTexts("proposals");
  return ({ promoterCount, storeCount }: ProposalHead) =>
    `${t("promoters", { count: promoterCount })} · ${t("common:stores", { count: storeCount })}`;
}

/** The heading of a `Screen` that shows a proposal. */
export function useHeading(proposal?: ProposalHead) {
  const t = useTexts("common");
  const format = useFormat();
  const sizeOf = useProposalSize();
  return {
    title: t("sections.teamPlanner"),
    subtitle: proposal && `${format.dayRange(proposal.from, proposal.to)} · ${sizeOf(proposal)}`,
    badge: proposal && <StatePill proposal={proposal} />,
  };
}
