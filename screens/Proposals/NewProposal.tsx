import { id } from "@shelftrail/domain/api/fields";
import { getProposalRequest } from "@shelftrail/domain/api/proposals";
import { useState } from "react";
import { useApiQuery } from "../../hooks";
import ContractsForm from "./ContractsForm";
import ProposalForm, { type ProposalFormProps } from "./ProposalForm";
import Unloaded from "./Unloaded";

interface Props extends ProposalFormProps {
  /** The proposal whose choices to start from. */
  like?: string;
  onStartOver(): void;
}

export default function NewProposal({ like, onStartOver, ...form }: Props) {
  const [earlier, setEarlier] = useState(form.earlier);
  const awaited = !earlier && id.safeParse(like).success;
  const query = useApiQuery(
    getProposalRequest,
    { params: { id: like ?? "" } },
    { enabled: awaited },
  );
  if (earlier?.fromContracts) return <ContractsForm {...form} earlier={earlier} />;
  if (!awaited) return <ProposalForm {...form} earlier={earlier} />;

  if (query.data) setEarlier(query.data);
  return <Unloaded query={query} onStartOver={onStartOver} />;
}
