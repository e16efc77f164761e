import type { ProposalRequest } from "@shelftrail/domain/api/proposals";
import { useState } from "react";
import type { ScreenProps } from "../../types/navigation";
import ProposalForm from "./ProposalForm";
import ProposalPage from "./ProposalPage";

export default function TeamPlannerScreen({ navigation, route }: ScreenProps<"TeamPlannerScreen">) {
  const { proposalId, ...focus } = route.params ?? {};
  const [earlier, setEarlier] = useState<ProposalRequest>();

  function show(id: string | undefined, choices?: ProposalRequest) {
    setEarlier(choices);
    navigation.setParams({ proposalId: id, promoterId: undefined, date: undefined });
  }

  if (!proposalId) return <ProposalForm earlier={earlier} onOpen={show} />;
  return (
    <ProposalPage
      key={proposalId}
      id={proposalId}
      focus={focus}
      onFocus={navigation.setParams}
      onPlanAgain={(choices) => show(undefined, choices)}
    />
  );
}
