import { StackActions, useNavigation } from "@react-navigation/native";
import { taskOf } from "@shelftrail/domain/rules/tasks";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button, Card, errorMessage, Screen, toast } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { ShownTemplate } from "../../../services/outbox/format";
import type { Stop } from "../../../services/outbox/stop";
import { useJustShown } from "../doubleTap";
import ExcuseDialog, { type Excuse } from "./ExcuseDialog";
import ExcuseFacts from "./ExcuseFacts";
import StepProgress from "./StepProgress";
import TaskSteps from "./TaskSteps";
import { useStepScroll } from "./useStepScroll";

interface Props {
  stop: Stop;
  template: ShownTemplate;
  /** The step that has just stopped a check-out. */
  missing?: string;
}

/** One task of a visit that has several. */
export default function TaskPage({ stop, template, missing }: Props) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const outbox = useOutbox();
  const justShown = useJustShown();
  const { scroller, content, stepViews, scrollTo } = useStepScroll();
  const [excusing, setExcusing] = useState(false);
  const [laidOut, setLaidOut] = useState(false);
  const task = taskOf(stop.visit, template);
  const notDone = task.outcome === "not_done";
  const blocking = missing !== undefined;

  const showMissing = useEffectEvent(scrollTo);
  useEffect(() => {
    if (laidOut && missing) showMissing(missing);
  }, [laidOut, missing]);

  function backToTasks() {
    Keyboard.dismiss();
    navigation.dispatch(StackActions.popTo("VisitScreen", { visitId: stop.visit.id }));
  }

  async function giveUp(excuse: Excuse) {
    await outbox.notDone(stop, template.id, excuse);
    backToTasks();
  }

  const resume = () =>
    outbox.resumeTask(stop, template.id).catch((error) => toast.error(errorMessage(error)));

  return (
    <Screen
      narrow
      title={template.name}
      subtitle={[template.brand, stop.store.name].filter(Boolean).join(" · ")}
      scrollRef={scroller}
      footer={
        !notDone && <StepProgress stop={{ ...stop, templates: [template] }} blocking={blocking} />
      }
      mainAction={{
        label: t("task.back"),
        icon: "format-list-checks",
        disabled: justShown && blocking,
        onPress: backToTasks,
      }}
    >
      {notDone ? (
        <Card gap={spacing.sm}>
          <ExcuseFacts {...task} />
          <Button variant="outlined" icon="undo" label={t("task.resume")} onPress={resume} />
        </Card>
      ) : (
        <View
          ref={content}
          collapsable={false}
          onLayout={() => setLaidOut(true)}
          style={styles.content}
        >
          <TaskSteps {...{ stop, template, blocking, stepViews }} />
          <Button
            variant="text"
            tone="warning"
            icon="cancel"
            label={t("task.cannot")}
            onPress={() => setExcusing(true)}
          />
        </View>
      )}
      <ExcuseDialog
        visible={excusing}
        title={t("task.why")}
        message={t("task.whyHint")}
        confirmLabel={t("task.markNotDone")}
        onSubmit={giveUp}
        onClose={() => setExcusing(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
