import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, Column, Icon, Meter, Row, SectionTitle } from "../../components";
import { routeColor } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { totalsOf } from "./totals";
import type { StoresById, TeamView, Workload } from "./types";

const SHOWN_AT_ONCE = 30;

const Dot = ({ color }: { color: string }) => (
  <View style={[styles.dot, { backgroundColor: color }]} />
);

function Days({ workload, stores }: { workload: Workload; stores: StoresById }) {
  const format = useFormat();
  return workload.routes.map(({ date, storeIds, plannedKm, plannedMin }, day) => (
    <Column key={date} gap={2} style={styles.day}>
      <Row>
        <Dot color={routeColor(day)} />
        <AppText variant="small" bold style={sharedStyles.fill}>
          {format.day(date, "medium")}
        </AppText>
        <AppText variant="small" muted>
          {format.duration(plannedMin)} · {format.km(plannedKm)}
        </AppText>
      </Row>
      {storeIds
        .flatMap((id) => stores.get(id) ?? [])
        .map(({ storeId, name }, index) => (
          <AppText key={storeId} variant="small" style={styles.stop}>
            {index + 1}. {name}
          </AppText>
        ))}
    </Column>
  ));
}

/** Each promoter's hours, as a bar against the longest. The chosen one opens into their days. */
export default function Workloads({ workloads, chosen, stores, onChoose }: TeamView) {
  const t = useTexts("proposals");
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const longest = Math.max(...workloads.map(({ routes }) => totalsOf(routes).min));

  function card(workload: Workload) {
    const { id, name, color, routes } = workload;
    const { visits, km, min } = totalsOf(routes);
    const open = workload === chosen;
    const idle = routes.length === 0;
    const figures = [
      t("days", { count: routes.length }),
      t("common:visits", { count: visits }),
      format.km(km),
    ];
    return (
      <Card
        key={id}
        gap={spacing.xs}
        tone={open ? "info" : undefined}
        onPress={idle && !open ? undefined : () => onChoose(open ? undefined : id)}
      >
        <Row>
          {!open && <Dot color={color} />}
          <AppText bold style={sharedStyles.fill}>
            {name}
          </AppText>
          {!idle && <AppText bold>{format.duration(min)}</AppText>}
          {!idle && <Icon name={open ? "chevron-up" : "chevron-down"} tone="neutral" />}
        </Row>
        {!idle && <Meter thin label={name} value={min / longest} />}
        <AppText variant="small" muted>
          {idle ? t("result.noRoutes") : figures.join(" · ")}
        </AppText>
        {open && <Days workload={workload} stores={stores} />}
      </Card>
    );
  }

  return (
    <Column gap={spacing.sm}>
      <SectionTitle title={t("result.workloads")} hint={t("result.workloadsHint")} />
      {workloads.filter((workload, index) => index < shown || workload === chosen).map(card)}
      {workloads.length > shown && (
        <Button
          label={t("common:list.more")}
          variant="text"
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </Column>
  );
}

const DOT = 12;

const styles = StyleSheet.create({
  dot: { borderRadius: radii.round, height: DOT, width: DOT },
  day: { paddingTop: spacing.sm },
  stop: { paddingLeft: DOT + spacing.sm },
});
