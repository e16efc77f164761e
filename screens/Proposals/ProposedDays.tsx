import type { ProposedRoute } from "@shelftrail/domain/api/proposals";
import { StyleSheet } from "react-native";
import { AppText, Column, Pill, Row } from "../../components";
import { routeColor } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { WaitPill } from "../Routes/StopMarks";
import StoreWords from "../Routes/StoreWords";
import ColorDot, { DOT_PX } from "./ColorDot";
import type { StoresById, Workload } from "./types";
import { useTaskNames } from "./useTaskNames";

interface Props {
  workload: Workload;
  stores: StoresById;
}

export default function ProposedDays({ workload, stores }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const namesOf = useTaskNames();

  function figures({ before, plannedKm, endsAt }: ProposedRoute) {
    const change = (was: string | undefined, now: string) =>
      was && was !== now ? `${was} → ${now}` : now;
    const distance = change(before ? format.km(before.km) : undefined, format.km(plannedKm));
    return (
      <Row wrap spread gap={spacing.xs}>
        <AppText variant="small">{distance}</AppText>
        {endsAt && (
          <AppText variant="small">
            {t("optimized.ends", { time: change(before?.endsAt, endsAt) })}
          </AppText>
        )}
      </Row>
    );
  }

  function stop({ storeIds, before, added, waits }: ProposedRoute, storeId: string, index: number) {
    const store = stores.get(storeId);
    // An earlier stop at the same store is one that was worked already.
    const here = (each: { storeId: string }) =>
      each.storeId === storeId && storeIds.lastIndexOf(storeId) === index;
    const [work, wait] = [added.filter(here), waits.find(here)];
    const tasks = namesOf(work.flatMap(({ templateIds }) => templateIds));
    return (
      store && (
        <StoreWords key={index} name={`${index + 1}. ${store.name}`} address={store.address}>
          <Row wrap gap={spacing.xs}>
            {before && work.length > 0 && (
              <Pill
                soft
                tone="success"
                icon="plus"
                label={t(work[0].joins ? "result.joined" : "result.newStop")}
              />
            )}
            {tasks !== "" && <AppText variant="caption">{tasks}</AppText>}
            {wait && <WaitPill {...wait} />}
          </Row>
        </StoreWords>
      )
    );
  }

  return workload.routes.map((route, day) => (
    <Column key={route.date} gap={spacing.xs} style={styles.day}>
      <Row>
        <ColorDot color={routeColor(day)} />
        <AppText variant="title" style={sharedStyles.fill}>
          {format.day(route.date)}
        </AppText>
        <AppText variant="small" muted>
          {format.duration(route.plannedMin)}
        </AppText>
      </Row>
      <Column gap={spacing.xs} style={styles.stops}>
        {figures(route)}
        {route.storeIds.map((storeId, index) => stop(route, storeId, index))}
      </Column>
    </Column>
  ));
}

const styles = StyleSheet.create({
  day: {
    borderColor: colors.faintLine,
    borderTopWidth: 1,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
  },
  stops: { paddingLeft: DOT_PX + spacing.sm },
});
