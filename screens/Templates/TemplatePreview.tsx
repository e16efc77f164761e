import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { shownSteps } from "@shelftrail/domain/rules/steps";
import { settleSteps } from "@shelftrail/domain/rules/templateEdits";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { AppText, Column, SectionTitle } from "../../components";
import StepCard from "../../components/StepCard";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { newStepId, type TemplateForm } from "./useTemplateForm";

/** The form's steps in the promoter's own controls. They can be tried, and nothing is kept. */
export default function TemplatePreview({ control }: Pick<TemplateForm, "control">) {
  const t = useTexts("templates");
  const [name, brand, typed] = useWatch({ control, name: ["name", "brand", "steps"] });
  const [tried, setTried] = useState(new Map<string, AnswerValue>());
  const steps = settleSteps(
    typed.map((step) => ({ required: false, ...step, label: step.label || t("untitled") })),
    [],
    newStepId,
  );
  return (
    <Column gap={spacing.sm} role="group" aria-label={t("preview")}>
      <SectionTitle title={name || t("newTitle")} hint={brand ?? undefined} />
      {steps.length === 0 && (
        <AppText variant="small" muted>
          {t("previewEmpty")}
        </AppText>
      )}
      {shownSteps(steps, (id) => tried.get(id)).map((step) => (
        <StepCard
          key={step.id}
          step={step}
          value={tried.get(step.id) ?? null}
          onAnswer={(value) => setTried((earlier) => new Map(earlier).set(step.id, value))}
        />
      ))}
    </Column>
  );
}
