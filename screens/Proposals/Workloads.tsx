import { useState } from "react";
import { AppText, Button, Card, Icon, Meter, Pill, Row, SectionTitle } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { LONG_WAIT_MIN } from "../Routes/FitNote";
import ScrolledTo, { type ScrollRef } from "../Routes/ScrolledTo";
import ColorDot from "./ColorDot";
import ProposedDays from "./ProposedDays";
import { totalsOf } from "./totals";
import type { TeamView, Workload } from "./types";

const SHOWN_AT_ONCE = 30;

interface Props extends TeamView {
  scrollRef: ScrollRef;
}

/** Each promoter's hours, as a bar against the longest. The chosen one opens into their days. */
export default function Workloads({ workloads, chosen, stores, onChoose, scrollRef }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const longest = Math.max(...workloads.map(({ routes }) => totalsOf(routes).min));

  function card(workload: Workload) {
    const { id, name, color, routes } = workload;
    const { visits, km, kmBefore, fills, min, waitMin } = totalsOf(routes);
    const open = workload === chosen;
    const idle = routes.length === 0;
    const figures = [
      t("days", { count: routes.length }),
      t(fills ? "newVisits" : "common:visits", { count: visits }),
      [...new Set([fills ? kmBefore : km, km].map((length) => format.km(length)))].join(" → "),
    ];
    return (
      <ScrolledTo key={id} scrollRef={scrollRef} above={spacing.sm} when={open}>
        <Card
          gap={spacing.xs}
          tone={open ? "info" : undefined}
          onPress={idle && !open ? undefined : () => onChoose(open ? undefined : id)}
        >
          <Row>
            {!open && <ColorDot color={color} />}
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
          {waitMin >= LONG_WAIT_MIN && (
            <Pill
              soft
              tone="waiting"
              icon="timer-sand"
              label={t("optimized.waiting", { wait: format.duration(waitMin) })}
            />
          )}
          {open && <ProposedDays workload={workload} stores={stores} />}
        </Card>
      </ScrolledTo>
    );
  }

  return (
    <>
      <SectionTitle title={t("result.workloads")} hint={t("result.workloadsHint")} />
      {workloads.filter((workload, index) => index < shown || workload === chosen).map(card)}
      {workloads.length > shown && (
        <Button
          label={t("common:list.more")}
          variant="text"
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </>
  );
}
