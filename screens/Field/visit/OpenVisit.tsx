import { useNavigation } from "@react-navigation/native";
import { Problem } from "@shelftrail/domain/problem";
import type { StepRef } from "@shelftrail/domain/rules/steps";
import { useEffect, useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View, type ScrollView } from "react-native";
import {
  Button,
  Card,
  Column,
  errorMessage,
  Note,
  Screen,
  SectionTitle,
  toast,
} from "../../../components";
import { spacing } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { valueOf, type Stop } from "../../../services/outbox/stop";
import StepProgress from "./StepProgress";
import { useSkip } from "./useSkip";
import VisitStep from "./VisitStep";
import WorkFacts from "./WorkFacts";

const DOUBLE_TAP_MS = 600;

const keyOf = ({ templateId, stepId }: StepRef) => `${templateId} ${stepId}`;
const missingIn = (error: unknown) =>
  (error instanceof Problem && (error.details?.missing as StepRef[])) || [];

/** A visit between its check-in and its check-out. */
export default function OpenVisit({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const outbox = useOutbox();
  const skip = useSkip(stop);
  const { visit, held, store, templates } = stop;
  // The same from one answer to the next, so that only the answered step is drawn again.
  const basis = useMemo(() => ({ held, store, templates }), [held, store, templates]);

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const stepViews = useRef(new Map<string, View | null>());
  const [leaving, setLeaving] = useState(false);
  const [refusal, setRefusal] = useState<unknown>();
  // Open steps say so themselves: a pinned note would take the room in which to answer them.
  const blocking = missingIn(refusal).length > 0;

  // "Check out" appears where "Check in" was, and a second tap on that must not end the visit.
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  function scrollTo(step: StepRef | undefined) {
    if (!step || !content.current) return;
    stepViews.current
      .get(keyOf(step))
      ?.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }

  async function checkOut() {
    Keyboard.dismiss();
    setLeaving(true);
    try {
      await outbox.checkOut(stop);
      toast.success(t("visit.checkedOutOf", { store: store.name }));
      navigation.goBack();
    } catch (error) {
      setRefusal(error);
      setLeaving(false);
      scrollTo(missingIn(error)[0]);
    }
  }

  return (
    <Screen
      narrow
      title={store.name}
      subtitle={store.address}
      scrollRef={scroller}
      failure={refusal && !blocking ? errorMessage(refusal) : undefined}
      footer={templates.length > 0 && <StepProgress stop={stop} blocking={blocking} />}
      mainAction={{
        label: t("visit.checkOut"),
        icon: "logout",
        busy: leaving,
        disabled: justOpened,
        onPress: checkOut,
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <Card gap={3} style={styles.facts}>
          <WorkFacts stop={stop} />
        </Card>
        {visit.flags.includes("outside_radius") && (
          <Note tone="warning" message={t("visit.outsideRadius")} />
        )}
        {templates.length === 0 && <Note message={t("visit.noTasks")} />}
        {templates.map(({ id: templateId, name, brand, steps }) => (
          <Column key={templateId} gap={spacing.sm}>
            <SectionTitle title={name} hint={brand ?? undefined} />
            {steps.map((step) => {
              const at = { templateId, stepId: step.id };
              return (
                <View
                  key={step.id}
                  collapsable={false}
                  ref={(view) => void stepViews.current.set(keyOf(at), view)}
                >
                  <VisitStep
                    stop={basis}
                    templateId={templateId}
                    step={step}
                    value={valueOf(visit, at)}
                    blocking={blocking}
                  />
                </View>
              );
            })}
          </Column>
        ))}
        <Button {...skip.action} variant="text" tone="warning" />
      </View>
      {skip.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  facts: { paddingVertical: spacing.sm },
});
