import {
  discardProposal,
  getProposal,
  getProposalRequest,
  type ProposalRequest,
} from "@shelftrail/domain/api/proposals";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, EmptyState, Meter, QueryView, Screen } from "../../components";
import { useApiMutation, useApiQuery, useTexts } from "../../hooks";
import type { ProposalFocus } from "../../types/navigation/proposals";
import ProposalResult from "./ProposalResult";
import Unloaded from "./Unloaded";
import { useHeading } from "./useHeading";

const POLL_MS = 700;

interface Props {
  id: string;
  focus: ProposalFocus;
  onFocus(focus: ProposalFocus): void;
  onPlanAgain(): void;
  /** It was discarded, or cannot be read. */
  onGone(choices?: ProposalRequest): void;
}

/** One proposal, from its progress bar to its routes. */
export default function ProposalPage({ id, onGone, ...view }: Props) {
  const t = useTexts("proposals");
  const params = { id };
  const query = useApiQuery(
    getProposal,
    { params },
    {
      refetchInterval: ({ state }) => state.data?.status === "running" && POLL_MS,
    },
  );
  const request = useApiQuery(getProposalRequest, { params });
  const startOver = () => onGone(request.data);
  const removal = useApiMutation(discardProposal, {
    invalidates: ["/proposals"],
    onSuccess: startOver,
  });
  const discard = { onPress: () => removal.mutate({ params }), busy: removal.isPending };
  const heading = useHeading(query.data);

  if (!query.data || !request.data)
    return <Unloaded query={query.data ? request : query} onStartOver={startOver} />;
  if (query.data.status === "done") {
    return (
      <ProposalResult {...view} proposal={query.data} request={request.data} discard={discard} />
    );
  }
  if (query.data.status === "failed") {
    return (
      <Screen {...heading}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t("failed.title")}
          message={t("failed.hint")}
          action={{ label: t("common:retry"), icon: "refresh", onPress: view.onPlanAgain }}
        />
      </Screen>
    );
  }
  return (
    <Screen {...heading}>
      <QueryView query={query}>
        {({ progress }) => (
          <Card>
            <Meter label={t("running.title")} value={progress} />
            <AppText variant="small" muted>
              {t("running.hint")}
            </AppText>
            <Button
              {...discard}
              label={t("running.cancel")}
              variant="outlined"
              style={styles.cancel}
            />
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: "flex-start" } });
