import type { ProposalRequest } from "@shelftrail/domain/api/proposals";
import { useState } from "react";
import type { ScreenProps } from "../../types/navigation";
import NewProposal from "./NewProposal";
import ProposalPage from "./ProposalPage";

const CLEARED = {
  proposalId: undefined,
  promoterId: undefined,
  date: undefined,
  like: undefined,
  unvisited: undefined,
};

export default function TeamPlannerScreen({ navigation, route }: ScreenProps<"TeamPlannerScreen">) {
  const { proposalId, like, unvisited, ...focus } = route.params ?? {};
  const [rescued, setRescued] = useState<ProposalRequest>();

  function show(params: typeof route.params, choices?: ProposalRequest) {
    setRescued(choices);
    navigation.setParams({ ...CLEARED, ...params });
  }

  if (!proposalId) {
    return (
      <NewProposal
        like={like}
        unvisited={unvisited}
        onUnvisitedAdded={() => navigation.setParams({ unvisited: undefined })}
        earlier={rescued}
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
      focus={focus}
      onFocus={navigation.setParams}
      onPlanAgain={() => show({ like: proposalId })}
      onGone={(choices) => show({}, choices)}
    />
  );
}
