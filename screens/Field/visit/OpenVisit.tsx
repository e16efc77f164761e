import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Card,
  Column,
  errorMessage,
  Note,
  Row,
  Screen,
  SectionTitle,
  toast,
  type Action,
} from "../../../components";
import { spacing } from "../../../constants/theme";
import { useConfirm, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { canUndoCheckIn, type Stop } from "../../../services/outbox/stop";
import OfficeNote from "../OfficeNote";
import { useProductCounts } from "../products/kept";
import StepProgress from "./StepProgress";
import TaskList from "./TaskList";
import TaskSteps from "./TaskSteps";
import { useCheckOut } from "./useCheckOut";
import { useSkip } from "./useSkip";
import { useStepScroll } from "./useStepScroll";
import WorkFacts from "./WorkFacts";

/** A visit between its check-in and its check-out. A single task's steps are right here. */
export default function OpenVisit({ stop, briefing }: { stop: Stop; briefing: ReactNode }) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const { visit, store, templates } = stop;
  const only = templates.length === 1 ? templates[0] : undefined;
  const counts = useProductCounts(stop);
  const { scroller, content, stepViews, scrollTo } = useStepScroll();
  const skip = useSkip(stop);
  const { blocking, ...checkOut } = useCheckOut(stop, ({ templateId, stepId }) =>
    only
      ? scrollTo(stepId)
      : navigation.navigate("TaskScreen", { visitId: visit.id, templateId, missing: stepId }),
  );

  async function undoCheckIn() {
    const message = t(visit.routeId ? "undo.message" : "undo.unplanned");
    if (await confirm({ title: t("undo.title"), message, confirmLabel: t("undo.action") }))
      await outbox
        .undoCheckIn(stop)
        .then(navigation.goBack, (error) => toast.error(errorMessage(error)));
  }
  const undo: Action | false = canUndoCheckIn(stop) && {
    label: t("undo.action"),
    icon: "undo",
    onPress: undoCheckIn,
  };

  return (
    <Screen
      narrow
      title={store.name}
      subtitle={store.address}
      menu={[undo, skip.action]}
      scrollRef={scroller}
      failure={checkOut.failure}
      footer={templates.length > 0 && <StepProgress stop={stop} blocking={blocking} />}
      mainAction={checkOut.action}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <Card gap={3} style={styles.facts}>
          <WorkFacts stop={stop} />
        </Card>
        {visit.flags.includes("outside_radius") && (
          <Note tone="warning" message={t("visit.outsideRadius")} />
        )}
        <OfficeNote visit={visit} />
        {templates.length === 0 && <Note message={t("visit.noTasks")} />}
        {templates.length > 1 && <TaskList stop={stop} counts={counts} />}
        {only && (
          <Column gap={spacing.sm}>
            <SectionTitle title={only.name} hint={only.brand ?? undefined} />
            <TaskSteps template={only} {...{ stop, blocking, stepViews }} />
          </Column>
        )}
        {briefing}
        <Row wrap gap={0} style={styles.ways}>
          {undo && <Button {...undo} variant="text" />}
          <Button {...skip.action} variant="text" tone="warning" />
        </Row>
      </View>
      {skip.dialog}
      {checkOut.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  facts: { paddingVertical: spacing.sm },
  ways: { justifyContent: "space-evenly" },
});
