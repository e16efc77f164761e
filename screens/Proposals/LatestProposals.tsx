import { listProposals } from "@shelftrail/domain/api/proposals";
import { ListGroup, ListRow } from "../../components";
import { useApiQuery, useAskToDiscard, useFormat, useTexts } from "../../hooks";
import StatePill from "./StatePill";
import { useProposalSize } from "./useHeading";

const REFRESH_MS = 3000;

interface Props {
  /** Opening one would leave a form that has edits. */
  edited: boolean;
  onOpen(id: string): void;
}

export default function LatestProposals({ edited, onOpen }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const askToDiscard = useAskToDiscard();
  const sizeOf = useProposalSize();
  const { data } = useApiQuery(listProposals, undefined, {
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === "running") && REFRESH_MS,
  });
  if (!data?.items.length) return null;

  async function open(id: string) {
    if (!edited || (await askToDiscard())) onOpen(id);
  }

  return (
    <ListGroup title={t("latest")}>
      {data.items.map((proposal) => (
        <ListRow
          key={proposal.id}
          title={format.dayRange(proposal.from, proposal.to)}
          detail={sizeOf(proposal)}
          trailing={<StatePill proposal={proposal} />}
          onPress={() => open(proposal.id)}
        />
      ))}
    </ListGroup>
  );
}
