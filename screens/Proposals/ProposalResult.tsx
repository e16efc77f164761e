import type { Proposal, ProposalRequest } from "@shelftrail/domain/api/proposals";
import { useMemo } from "react";
import { EmptyState, Row, Screen, SelectField, SplitView, StatTile } from "../../components";
import { routeColor } from "../../components/map";
import { useFormat, useTexts } from "../../hooks";
import type { ProposalFocus } from "../../types/navigation/proposals";
import ProposalMap from "./ProposalMap";
import ProposalNotes from "./ProposalNotes";
import { totalsOf } from "./totals";
import { useHeading } from "./useHeading";
import { useResultActions } from "./useResultActions";
import Workloads from "./Workloads";

const ALL_DAYS = "all";

interface Props {
  proposal: Proposal;
  request: ProposalRequest;
  focus: ProposalFocus;
  onFocus(focus: ProposalFocus): void;
  onPlanAgain(): void;
}

export default function ProposalResult({ proposal, request, focus, onFocus, onPlanAgain }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const frame = { ...useHeading(proposal), ...useResultActions(proposal, onPlanAgain) };
  const stores = useMemo(
    () => new Map(request.needs.map((need) => [need.storeId, need])),
    [request],
  );
  const { dates, date, routes, workloads } = useMemo(
    () => partInView(proposal, request, focus.date),
    [proposal, request, focus.date],
  );
  const chosen = workloads.find(({ id }) => id === focus.promoterId);
  const totals = totalsOf(routes);
  const notes = <ProposalNotes proposal={proposal} stores={stores} />;

  if (proposal.routes.length === 0) {
    return (
      <Screen narrow {...frame}>
        {notes}
        <EmptyState
          icon="map-marker-off-outline"
          title={t("result.nothing")}
          message={t("result.nothingHint")}
        />
      </Screen>
    );
  }

  return (
    <Screen scroll={false} {...frame}>
      <SplitView
        asideHeight={280}
        aside={
          <ProposalMap
            workloads={workloads}
            chosen={chosen}
            stores={stores}
            onChoose={(promoterId) => onFocus({ promoterId })}
          />
        }
        lead={
          <>
            {notes}
            <Row wrap>
              <StatTile compact label={t("result.visits")} value={format.number(totals.visits)} />
              <StatTile compact label={t("result.routes")} value={format.number(routes.length)} />
              <StatTile
                compact
                label={t("result.distance")}
                value={format.km(Math.round(totals.km))}
              />
            </Row>
          </>
        }
      >
        {dates.length > 1 && (
          <SelectField
            hideLabel
            label={t("result.day")}
            value={date ?? ALL_DAYS}
            onChange={(day) => onFocus({ date: day === ALL_DAYS ? undefined : day })}
            options={[
              { value: ALL_DAYS, label: t("result.allDays") },
              ...dates.map((day) => ({ value: day, label: format.day(day, "long") })),
            ]}
          />
        )}
        <Workloads
          workloads={workloads}
          chosen={chosen}
          stores={stores}
          onChoose={(promoterId) => onFocus({ promoterId })}
        />
      </SplitView>
    </Screen>
  );
}

/** The routes of one day, or of all if the proposal has no such day, by promoter. */
function partInView(proposal: Proposal, request: ProposalRequest, wanted?: string) {
  const dates = [...new Set(proposal.routes.map((route) => route.date))].sort();
  const date = dates.find((day) => day === wanted);
  const routes = proposal.routes.filter((route) => !date || route.date === date);
  const workloads = request.promoters.map((promoter, index) => ({
    ...promoter,
    color: routeColor(index),
    routes: routes.filter(({ promoterId }) => promoterId === promoter.id),
  }));
  return { dates, date, routes, workloads };
}
