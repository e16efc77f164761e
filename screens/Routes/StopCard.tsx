import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { formatWindow, windowsOn } from "@shelftrail/domain/rules/hours";
import type { StopTimes } from "@shelftrail/domain/rules/schedule";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  ActionMenu,
  AppText,
  IconButton,
  Pill,
  Row,
  Touchable,
  VisitPill,
  type Action,
  type IconName,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { useTemplates } from "../../hooks/useTemplates";
import type { FormStop } from "./planForm";
import { useIsRoomy } from "./useIsRoomy";

interface Props {
  stop: FormStop;
  times?: StopTimes;
  date: string;
  /** Its number, which is also the handle to drag it by. */
  leading: ReactNode;
  actions: (Action & { icon: IconName })[];
  onPress(): void;
}

function Marks({
  stop: { status = "pending", store },
  times,
  date,
}: Pick<Props, "stop" | "times" | "date">) {
  const t = useTexts("routes");
  const format = useFormat();
  if (status !== "pending") return <VisitPill status={status} />;
  const hours = windowsOn(store.hours ?? null, weekdayOf(date))
    ?.map(formatWindow)
    .join(", ");
  return (
    <Row wrap gap={spacing.xs}>
      {times?.closed && (
        <Pill
          soft
          tone="error"
          icon="store-off-outline"
          label={t(`closed.${times.closed}`, { hours })}
        />
      )}
      {times && times.waitMin > 0 && (
        <Pill
          soft
          tone="waiting"
          icon="timer-sand"
          label={t("stops.waits", { wait: format.duration(times.waitMin), time: times.startsAt })}
        />
      )}
      {times?.pastShift && (
        <Pill soft tone="warning" icon="clock-alert-outline" label={t("stops.pastShift")} />
      )}
      {!store.pinConfirmed && (
        <Pill
          soft
          icon="map-marker-question-outline"
          label={t("common:exceptionKind.pin_unconfirmed")}
        />
      )}
    </Row>
  );
}

export default function StopCard({ leading, actions, onPress, ...shown }: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  const roomy = useIsRoomy();
  const templates = useTemplates().data;
  const { stop, times } = shown;
  const { name, address } = stop.store;
  const tasks = stop.templateIds.flatMap(
    (id) => templates?.find((each) => each.id === id)?.name ?? [],
  );
  const work = [
    format.duration(stop.plannedMin),
    stop.templateIds.length ? tasks.join(", ") : t("tasks.none"),
  ];

  return (
    <View style={[sharedStyles.card, styles.card]}>
      {leading}
      <Touchable onPress={onPress} hoverColor={colors.hover} style={styles.words}>
        {times && (
          <AppText variant="small" muted>
            <AppText
              variant="small"
              bold
              tone="info"
            >{`${times.arrivesAt} – ${times.leavesAt}`}</AppText>
            {times.km > 0 && ` · ${format.metres(times.km * 1000)}`}
          </AppText>
        )}
        <AppText variant="title" numberOfLines={2}>
          {name}
        </AppText>
        {address ? (
          <AppText variant="caption" numberOfLines={1}>
            {address}
          </AppText>
        ) : null}
        <AppText variant="caption" muted numberOfLines={1}>
          {work.filter(Boolean).join(" · ")}
        </AppText>
        <Marks {...shown} />
      </Touchable>
      <Row gap={0}>
        {roomy ? (
          actions.map((action) => (
            <IconButton
              key={action.icon}
              {...action}
              danger={false}
              tone="neutral"
              label={`${action.label}: ${name}`}
            />
          ))
        ) : (
          <ActionMenu label={`${t("common:moreActions")}: ${name}`} actions={actions} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", overflow: "hidden" },
  words: { flex: 1, gap: 2, outlineOffset: -2, paddingHorizontal: spacing.xs, paddingVertical: 8 },
});
