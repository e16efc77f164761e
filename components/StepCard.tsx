import type { Step } from "@shelftrail/domain/api/templates";
import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { isAnswered } from "@shelftrail/domain/rules/steps";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing, tones } from "../constants/theme";
import { useTexts, useTextScale } from "../hooks";
import { useTypedAnswer, type Typing } from "../hooks/useTypedAnswer";
import { AppText, Card, CheckboxField, Icon, Row, Words } from ".";
import StepControl from "./steps/StepControl";
import StepHint from "./steps/StepHint";

interface Props {
  step: Step;
  value: AnswerValue;
  onAnswer(value: AnswerValue): unknown;
  /** Takes over from `onAnswer` for what is typed. */
  typing?: Typing;
  /** Highlights the step until it has an answer that fits. */
  blocking?: boolean;
  /** Why the last answer was not saved. */
  failure?: string;
  /** In place of the step's own control: a visit's photos or products. */
  control?: ReactNode;
  /** For a step whose work is not one value. */
  done?: boolean;
}

/** One step of a task template, as the promoter fills it in. */
export default function StepCard({
  step,
  value,
  onAnswer,
  typing,
  blocking,
  failure,
  control,
  done,
}: Props) {
  const t = useTexts("field");
  const { label, type } = step;
  const typed = useTypedAnswer(step, value, typing ?? { onLeave: onAnswer });
  const missing = blocking && step.required && !(done ?? isAnswered(typed.value));
  const error =
    failure ??
    (blocking || !typed.editing ? typed.error : undefined) ??
    (missing ? t(`step.missing.${type}`) : undefined);

  const isSaved = (done ?? isAnswered(value)) && !typed.unsaved;
  const isTick = type === "checkbox";
  // As wide as its longest word, so that saving moves nothing under the thumb.
  const markWidth = 70 * useTextScale();

  return (
    <Card
      tone={error ? "error" : undefined}
      gap={isTick ? 0 : spacing.sm}
      style={[isTick && !step.hintUrl && styles.slim, error !== undefined && styles.wrong]}
    >
      <Row wrap lineGap={0} top={!isTick}>
        <Words least={150}>
          {isTick ? (
            <CheckboxField label={label} value={value === true} onChange={onAnswer} />
          ) : (
            <AppText>{label}</AppText>
          )}
        </Words>
        <Row gap={3} style={[styles.mark, { minWidth: markWidth }]}>
          {isSaved && <Icon name="check-circle" size={16} tone="success" />}
          {isSaved ? (
            <AppText variant="caption" tone="success" bold>
              {t("common:saved")}
            </AppText>
          ) : (
            <AppText
              variant="caption"
              bold={step.required}
              tone={step.required ? "waiting" : "neutral"}
            >
              {t(step.required ? "step.required" : "step.optional")}
            </AppText>
          )}
        </Row>
      </Row>
      {step.hint || step.hintUrl ? <StepHint hint={step.hint} hintUrl={step.hintUrl} /> : null}
      {control || <StepControl step={step} value={value} field={typed.field} onAnswer={onAnswer} />}
      {error ? (
        <AppText variant="small" tone="error" bold role="alert">
          {error}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  slim: { paddingVertical: 8 },
  wrong: { backgroundColor: tones.error.tint },
  mark: { justifyContent: "flex-end", marginLeft: "auto", minHeight: 22 },
});
