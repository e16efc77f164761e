import { useNavigation } from "@react-navigation/native";
import {
  createTemplate,
  getTemplate,
  templateInput,
  updateTemplate,
  type Step,
  type Template,
} from "@shelftrail/domain/api/templates";
import { changedSteps, settleSteps, stepIdFrom } from "@shelftrail/domain/rules/templateEdits";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { z } from "zod";
import { toast } from "../../components";
import { useServices, useTexts } from "../../hooks";
import { useRecordForm } from "../../hooks/useRecordForm";

const fields = templateInput.extend({ rebrandPastWork: z.boolean() });

export type Draft = Pick<Template, "name" | "brand" | "steps">;

export const newStepId = () => stepIdFrom(uuid());

/** With every setting present, since the form fills a gap from whichever step stood there before. */
export const typedStep = (step: Step) => ({
  options: [],
  min: null,
  max: null,
  cameraOnly: false,
  fields: ["present" as const, "price" as const],
  hint: "",
  hintUrl: null,
  showIf: null,
  ...step,
});

/** Changes `saved`, or else adds a template that starts as `draft`. */
export function useTemplateForm(saved: Template | undefined, draft: Draft) {
  const t = useTexts("templates");
  const navigation = useNavigation();
  const { api } = useServices();
  const [opened] = useState(draft.steps);

  function stepsInWords({ steps }: Draft) {
    const changed = changedSteps(opened, steps).map(({ label }) => label);
    const count = t("steps", { count: steps.length });
    return `${count}, ${changed.length ? t("changedSteps", { labels: changed.join("; ") }) : t("reordered")}`;
  }

  return useRecordForm(fields, {
    record: saved,
    create: createTemplate,
    update: updateTemplate,
    read: (id) => api.call(getTemplate, { params: { id } }),
    formOf(record) {
      const { name, brand, steps } = record ?? draft;
      return { name, brand: brand ?? "", steps: steps.map(typedStep), rebrandPastWork: !brand };
    },
    bodyOf: ({ name, brand, steps }): Draft => ({
      name,
      brand: brand || null,
      steps: settleSteps(steps, [], newStepId),
    }),
    // For a first brand the server decides, since a colleague may have given it one meanwhile.
    alsoSend: ({ rebrandPastWork }) => (rebrandPastWork && !draft.brand ? {} : { rebrandPastWork }),
    labels: {
      name: t("name"),
      brand: t("brand"),
      steps: { label: t("stepsTitle"), show: stepsInWords },
    },
    onSaved() {
      toast.success(t("saved"));
      navigation.goBack();
    },
  });
}

export type TemplateForm = ReturnType<typeof useTemplateForm>;

/** What the fields of one step are given. */
export interface StepFieldProps extends Pick<TemplateForm, "control"> {
  index: number;
}
