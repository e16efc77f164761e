import type { Step } from "@shelftrail/domain/api/templates";
import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { AppText, Column, SectionTitle } from "../../components";
import StepCard from "../../components/StepCard";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { TemplateForm } from "./useTemplateForm";

function TrialStep({ step }: { step: Step }) {
  const [value, setValue] = useState<AnswerValue>(null);
  return <StepCard step={step} value={value} onAnswer={setValue} />;
}

/** The form's steps in the promoter's own controls. They can be tried, and nothing is kept. */
export default function TemplatePreview({ control }: Pick<TemplateForm, "control">) {
  const t = useTexts("templates");
  const [name, brand, steps] = useWatch({ control, name: ["name", "brand", "steps"] });
  return (
    <Column gap={spacing.sm} role="group" aria-label={t("preview")}>
      <SectionTitle title={name || t("newTitle")} hint={brand ?? undefined} />
      {steps.length === 0 && (
        <AppText variant="small" muted>
          {t("previewEmpty")}
        </AppText>
      )}
      {steps.map(({ label, type, required = false, options }, index) => {
        const id = `${index} ${type}`;
        return (
          <TrialStep
            key={id}
            step={{ id, label: label || t("untitled"), type, required, options: options ?? [] }}
          />
        );
      })}
    </Column>
  );
}
