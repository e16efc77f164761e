import { hasStarted, isOutOfTouch } from "@shelftrail/domain/rules/attention";
import { StyleSheet } from "react-native";
import { AppText, Avatar, Column, Icon, Meter, Row, Touchable } from "../../components";
import { VISIT_TONES } from "../../constants/statusTones";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useTexts, useToday } from "../../hooks";
import { storeLabel } from "../Reports/storeLabel";
import LastContact from "./LastContact";
import RouteStops, { type WatchedDay } from "./RouteStops";
import { tallyOf, WORKED_STATUSES } from "./tally";

interface Props extends WatchedDay {
  open: boolean;
  onToggle(): void;
}

/** One promoter's day. It opens to show the stops. */
export default function PromoterRow({ open, onToggle, ...watched }: Props) {
  const t = useTexts("reports");
  const today = useToday();
  const { day, moment } = watched;
  const tally = tallyOf([day]);
  const silent = isOutOfTouch(day, moment);
  const offPlan = day.offPlanDone + day.offPlanInProgress;
  const [first, ...more] = WORKED_STATUSES.map((status) => ({
    value: tally[status] / tally.planned,
    tone: VISIT_TONES[status],
  }));

  function whereabouts() {
    if (day.atStoreName)
      return t(silent ? "attention.lastAt" : "promoters.at", {
        store: storeLabel(day.atStoreName, day.atStoreBranch),
      });
    if (!day.routeId) return t("promoters.noRoute");
    if (day.status === "done") return t("promoters.finished");
    if (day.absent) return t("promoters.absent");
    if (!hasStarted(day)) return t(silent ? "promoters.nothingReceived" : "promoters.notStarted");
    if (moment.date < today) return t("promoters.ended");
    return silent ? t("attention.left", { count: day.pending }) : t("promoters.between");
  }
  const counts = (["checked_in", "skipped", "missed"] as const).map(
    (status) =>
      tally[status] > (status === "checked_in" && day.atStoreName ? 1 : 0) &&
      t(`promoters.${status}`, { count: tally[status] }),
  );
  const facts = [
    whereabouts(),
    ...counts,
    offPlan > 0 && t("promoters.offPlan", { count: offPlan }),
  ];

  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={onToggle}
        hoverColor={colors.hover}
        style={styles.row}
      >
        <Avatar name={day.promoterName} url={day.promoterPhotoUrl} />
        <Column fill gap={spacing.xs}>
          <Row>
            <AppText bold numberOfLines={2} style={sharedStyles.fill}>
              {day.promoterName}
            </AppText>
            {day.routeId && (
              <AppText variant="small" bold>
                {tally.done}/{tally.planned}
              </AppText>
            )}
            {day.offPlanDone > 0 && (
              <AppText variant="small" bold tone="waiting">
                +{day.offPlanDone}
              </AppText>
            )}
          </Row>
          {day.routeId && (
            <Meter
              thin
              label={t("day.done", { done: tally.done, count: tally.planned })}
              {...first}
              more={more}
            />
          )}
          <Row wrap spread lineGap={2}>
            <AppText
              variant="caption"
              tone={day.atStoreName ? "info" : undefined}
              style={sharedStyles.shrink}
            >
              {facts.filter(Boolean).join(" · ")}
            </AppText>
            <LastContact at={day.lastContactAt} silent={silent} />
          </Row>
        </Column>
        <Icon name={open ? "chevron-up" : "chevron-down"} tone="neutral" />
      </Touchable>
      {open && <RouteStops {...watched} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    outlineOffset: -2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
