import type { Proposal, ProposalRequest } from "@shelftrail/domain/api/proposals";
import { useEffect, useMemo, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { EmptyState, Row, Screen, SelectField, SplitView, StatTile } from "../../components";
import { routeColor } from "../../components/map";
import { useFormat, useIsWide, useTexts } from "../../hooks";
import type { ProposalFocus } from "../../types/navigation/proposals";
import BasisNote from "../Traffic/BasisNote";
import ProposalMap from "./ProposalMap";
import ProposalNotes from "./ProposalNotes";
import { totalsOf } from "./totals";
import { useHeading } from "./useHeading";
import { useResultActions, type Exits } from "./useResultActions";
import WaitingNote from "./WaitingNote";
import Workloads from "./Workloads";

const ALL_DAYS = "all";

interface Props extends Exits {
  proposal: Proposal;
  request: ProposalRequest;
  focus: ProposalFocus;
  onFocus(focus: ProposalFocus): void;
}

export default function ProposalResult({ proposal, request, focus, onFocus, ...exits }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const wide = useIsWide();
  const scrollRef = useRef<ScrollView>(null);
  const { mainAction, actions } = useResultActions(proposal, request, exits);
  const [wasAccepted] = useState(proposal.acceptance !== null);
  const justAccepted = !wasAccepted && proposal.acceptance !== null;
  useEffect(() => {
    if (justAccepted) scrollRef.current?.scrollTo({ y: 0 });
  }, [justAccepted]);
  const frame = {
    ...useHeading(proposal),
    mainAction,
    actions: wide ? actions.slice(0, 1) : [],
    menu: wide ? actions.slice(1) : actions,
  };
  const stores = useMemo(
    () => new Map(proposal.stores.map((store) => [store.storeId, store])),
    [proposal],
  );
  const { dates, date, routes, workloads } = useMemo(
    () => partInView(proposal, request, focus.date),
    [proposal, request, focus.date],
  );
  const chosen = workloads.find(({ id }) => id === focus.promoterId);
  const totals = totalsOf(routes);
  const addedKm = totals.km - totals.kmBefore;
  const notes = <ProposalNotes proposal={proposal} stores={stores} />;

  if (proposal.routes.length === 0) {
    return (
      <Screen {...frame}>
        {notes}
        {proposal.unplaced.length === 0 ? (
          <EmptyState
            icon="check-circle-outline"
            title={t("result.nothingMissing")}
            message={request.fromContracts ? t("result.nothingMissingHint") : undefined}
          />
        ) : (
          <EmptyState
            icon="map-marker-off-outline"
            title={t("result.nothing")}
            message={t("result.nothingHint")}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen scroll={false} {...frame}>
      <SplitView
        scrollRef={scrollRef}
        asideHeight={280}
        aside={
          <ProposalMap
            onRoads={proposal.distanceBasis !== "straight"}
            workloads={workloads}
            chosen={chosen}
            stores={stores}
            onChoose={(promoterId) => onFocus({ promoterId })}
          />
        }
        lead={
          <>
            {notes}
            <WaitingNote
              routes={proposal.routes}
              promoters={request.promoters}
              stores={stores}
              onFocus={onFocus}
            />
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
            <Row wrap>
              <StatTile
                compact
                label={t(totals.fills ? "result.newVisits" : "result.visits")}
                value={format.number(totals.visits)}
              />
              <StatTile compact label={t("result.routes")} value={format.number(routes.length)} />
              <StatTile
                compact
                label={t(totals.fills ? "result.extraDistance" : "result.distance")}
                value={format.km(addedKm < 10 ? addedKm : Math.round(addedKm))}
              />
            </Row>
            <BasisNote basis={proposal.distanceBasis} />
          </>
        }
      >
        <Workloads
          scrollRef={scrollRef}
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
  // A team that is only being filled up has many members to whom nothing happens.
  const shown = workloads.filter((workload) => !request.fill || workload.routes.length > 0);
  return { dates, date, routes, workloads: shown };
}
