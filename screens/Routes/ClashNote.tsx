import type { RouteDetail } from "@shelftrail/domain/api/routes";
import { StyleSheet } from "react-native";
import { Button, Note, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import type { Actions } from "../../types/ui";
import { offered } from "../../utils/actions";
import { orderDiffers } from "./mergePlans";
import { dayEdits, formOf, stopEdits, stopIn, type FormStop } from "./planForm";
import { storesInWords } from "./storeNames";
import type { PlanActions } from "./usePlanActions";
import type { PlanEditor } from "./usePlanForm";

interface Props {
  editor: PlanEditor;
  actions: PlanActions;
  onOpen(routeId: string): void;
}

/** Below the words, which buttons beside them would squeeze. */
const Choices = ({ actions }: { actions: Actions }) => (
  <Row wrap gap={0} style={styles.below}>
    {offered(actions).map((action) => (
      <Button key={action.label} {...action} compact variant="text" />
    ))}
  </Row>
);

function useChangesInWords(before: RouteDetail | undefined, after: RouteDetail | undefined) {
  const t = useTexts("routes");
  if (!before || !after) return [];
  const [was, now] = [before, after].map(formOf);
  const naming = (kind: "added" | "removed" | "edited", stops: FormStop[]) =>
    stops.length > 0 &&
    t(`clash.${kind}`, { names: storesInWords(stops.map(({ store }) => store)) });
  const isEdited = (stop: FormStop) =>
    Object.keys(stopEdits(stopIn(was, stop) ?? stop, stop)).length > 0;
  const [wasDraft, isDraft] = [before, after].map(({ status }) => status === "draft");
  return [
    wasDraft !== isDraft && t(isDraft ? "clash.unpublished" : "clash.published"),
    naming(
      "added",
      now.stops.filter((stop) => !stopIn(was, stop)),
    ),
    naming(
      "removed",
      was.stops.filter((stop) => !stopIn(now, stop)),
    ),
    naming("edited", now.stops.filter(isEdited)),
    orderDiffers(was, now) && t("clash.reordered"),
    Object.keys(dayEdits(was, now)).length > 0 && t("clash.day"),
  ];
}

export default function ClashNote({
  editor: { clash, route, edited, discard },
  actions,
  onOpen,
}: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  const changes = useChangesInWords(clash && "was" in clash ? clash.was : undefined, route);
  if (!clash) return null;
  if (clash.kind === "deleted")
    return <Note tone="error" title={t("clash.deleted")} message={t("clash.saveAnew")} />;

  if (clash.kind === "merged") {
    const { routeId, promoterName: name, date } = clash.heir;
    const carry = { label: t("clash.carry"), onPress: () => actions.carryTo(routeId) };
    const open = { label: t("notes.openOther"), onPress: () => onOpen(routeId) };
    return (
      <Note
        tone="error"
        title={t("clash.merged")}
        message={t("clash.mergedInto", { name, day: format.day(date) })}
      >
        <Choices actions={[edited ? carry : open]} />
      </Note>
    );
  }

  const { kind, refusedOrder } = clash;
  const partly = kind === "worked" || refusedOrder;
  const sentences = [
    kind === "worked" && t("clash.stays"),
    ...changes,
    refusedOrder && t("clash.orderRefused"),
    edited ? t(partly ? "clash.othersKept" : "clash.kept") : !refusedOrder && t("clash.latest"),
  ];
  const unstarted = route?.visits.every(({ checkInAt }) => !checkInAt);
  return (
    <Note
      tone={kind === "carried" ? "info" : "error"}
      title={t(`clash.${kind}`)}
      message={sentences.filter(Boolean).join("\n")}
    >
      <Choices
        actions={[
          (edited || refusedOrder !== undefined) && {
            label: t("clash.discard"),
            danger: true,
            onPress: discard,
          },
          refusedOrder !== undefined &&
            unstarted && {
              label: t("clash.useMyOrder"),
              onPress: () => actions.unpublish(refusedOrder),
            },
        ]}
      />
    </Note>
  );
}

const styles = StyleSheet.create({ below: { justifyContent: "flex-end", margin: -spacing.xs } });
