import { comparisonsFor, type Comparison, type Condition } from "@shelftrail/domain/api/templates";
import { useController, useWatch } from "react-hook-form";
import { Column, FieldFrame, NumberField, Row, SelectField } from "../../components";
import ToggleChips from "../../components/brands/ToggleChips";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { StepFieldProps } from "./useTemplateForm";

/** Shows a step only after a certain answer to an earlier one. */
export default function ConditionField({ control, index }: StepFieldProps) {
  const t = useTexts("templates");
  const { field, fieldState } = useController({ control, name: `steps.${index}.showIf` });
  const earlier = useWatch({ control, name: "steps" })
    .slice(0, index)
    .map((step, place) => ({ ...step, label: `${place + 1}. ${step.label || t("untitled")}` }))
    .filter(({ type }) => comparisonsFor(type).length > 0);
  const condition = field.value;
  const asked = earlier.find(({ id }) => id === condition?.stepId);
  if (earlier.length === 0 && !condition) return null;

  const change = (part: Partial<Condition>) => field.onChange({ ...condition, ...part });

  function dependOn(stepId: string | null | undefined) {
    const step = earlier.find(({ id }) => id === stepId);
    field.onChange(step ? { stepId, when: comparisonsFor(step.type)[0] } : null);
  }

  const wordsFor = (when: Comparison) =>
    asked?.type === "checkbox"
      ? t(when === "empty" ? "when.unticked" : "when.ticked")
      : t(`when.${when}`);

  return (
    <FieldFrame
      label={t("showIf")}
      error={fieldState.error && (fieldState.error.message ?? t("typeHint.number"))}
    >
      <Column gap={spacing.sm}>
        <SelectField
          hideLabel
          label={t("showIf")}
          options={[{ id: null, label: t("always") }, ...earlier].map(({ id, label }) => ({
            value: id,
            label,
          }))}
          value={condition?.stepId}
          onChange={dependOn}
        />
        {condition && asked && (
          <>
            <Row top>
              <SelectField
                hideLabel
                label={t("comparison")}
                options={comparisonsFor(asked.type).map((value) => ({
                  value,
                  label: wordsFor(value),
                }))}
                value={condition.when}
                onChange={(when) => field.onChange({ stepId: condition.stepId, when })}
                style={sharedStyles.fill}
              />
              {(condition.when === "below" || condition.when === "above") && (
                <NumberField
                  hideLabel
                  label={t("kind.number")}
                  value={condition.value}
                  onChange={(value) => change({ value })}
                  style={sharedStyles.fill}
                />
              )}
            </Row>
            {condition.when === "anyOf" && (
              <ToggleChips
                hideLabel
                label={t("answers")}
                // One that the earlier step has lost stays, to be taken off.
                options={[...new Set([...(asked.options ?? []), ...(condition.options ?? [])])].map(
                  (value) => ({ value, label: value }),
                )}
                value={condition.options ?? []}
                onChange={(options) => change({ options })}
              />
            )}
          </>
        )}
      </Column>
    </FieldFrame>
  );
}
