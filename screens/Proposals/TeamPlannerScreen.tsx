import { day, queryFlag } from "@shelftrail/domain/api/fields";
import type { ProposalRequest } from "@shelftrail/domain/api/proposals";
import { useState } from "react";
import type { ScreenProps } from "../../types/navigation";
import type { ContractsSeed } from "../../types/navigation/proposals";
import NewProposal from "./NewProposal";
import ProposalPage from "./ProposalPage";

const CLEARED = {
  proposalId: undefined,
  promoterId: undefined,
  date: undefined,
  like: undefined,
  unvisited: undefined,
  contracts: undefined,
  from: undefined,
  to: undefined,
  brand: undefined,
  own: undefined,
};

const choicesOf = ({ from, to, brand, own }: ContractsSeed) => ({
  fromContracts: true,
  from: day.safeParse(from).data,
  to: day.safeParse(to).data,
  brand,
  own: queryFlag.safeParse(own).data,
});

export default function TeamPlannerScreen({ navigation, route }: ScreenProps<"TeamPlannerScreen">) {
  const { proposalId, like, unvisited, promoterId, date, ...seed } = route.params ?? {};
  const [rescued, setRescued] = useState<ProposalRequest>();

  function show(params: typeof route.params, choices?: ProposalRequest) {
    setRescued(choices);
    navigation.setParams({ ...CLEARED, ...params });
  }

  if (!proposalId) {
    return (
      <NewProposal
        key={JSON.stringify(seed)}
        like={like}
        unvisited={unvisited}
        onUnvisitedAdded={() => navigation.setParams({ unvisited: undefined })}
        earlier={rescued ?? (seed.contracts ? choicesOf(seed) : undefined)}
        onPlanContracts={() => show({ contracts: true })}
        unsaved={rescued !== undefined}
        onStartOver={() => show({})}
        onOpen={(id) => show({ proposalId: id })}
      />
    );
  }
  return (
    <ProposalPage
      key={proposalId}
      id={proposalId}
      focus={{ promoterId, date }}
      onFocus={navigation.setParams}
      onPlanAgain={() => show({ like: proposalId })}
      onGone={(choices) => show({}, choices)}
    />
  );
}
