import {
  discardProposal,
  getProposal,
  getProposalRequest,
  type ProposalRequest,
} from "@shelftrail/domain/api/proposals";
import {
  AppText,
  Awaited,
  Button,
  Card,
  EmptyState,
  Meter,
  QueryView,
  Screen,
} from "../../components";
import { useApiMutation, useApiQuery, useTexts } from "../../hooks";
import type { ProposalFocus } from "../../types/navigation/proposals";
import ProposalResult from "./ProposalResult";
import { useHeading } from "./useHeading";

const POLL_MS = 700;

interface Props {
  id: string;
  focus: ProposalFocus;
  onFocus(focus: ProposalFocus): void;
  onPlanAgain(choices?: ProposalRequest): void;
}

/** One proposal, from its progress bar to its routes. */
export default function ProposalPage({ id, onPlanAgain, ...view }: Props) {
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
  const planAgain = () => onPlanAgain(request.data);
  const cancel = useApiMutation(discardProposal, {
    invalidates: ["/proposals"],
    onSuccess: planAgain,
  });
  const heading = useHeading(query.data);

  if (!query.data || !request.data) {
    return (
      <Screen
        {...heading}
        actions={[query.isError && { label: t("accepted.again"), onPress: planAgain }]}
      >
        <Awaited query={query.data ? request : query} />
      </Screen>
    );
  }
  if (query.data.status === "done") {
    return (
      <ProposalResult
        {...view}
        proposal={query.data}
        request={request.data}
        onPlanAgain={planAgain}
      />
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
          action={{ label: t("common:retry"), icon: "refresh", onPress: planAgain }}
        />
      </Screen>
    );
  }
  return (
    <Screen narrow {...heading}>
      <QueryView query={query}>
        {({ progress }) => (
          <Card>
            <Meter label={t("running.title")} value={progress} />
            <AppText variant="small" muted>
              {t("running.hint")}
            </AppText>
            <Button
              label={t("running.cancel")}
              variant="outlined"
              onPress={() => cancel.mutate({ params })}
              busy={cancel.isPending}
            />
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
