import { useNavigation } from "@react-navigation/native";
import {
  createTemplate,
  templateChanged,
  templateInput,
  updateTemplate,
  type Template,
} from "@shelftrail/domain/api/templates";
import { useApiForm, useApiMutation, useConfirm, useTexts } from "../../hooks";
import { isRefusal } from "../../services/api/errors";

const fields = updateTemplate.body.extend(templateInput.shape);

export type Draft = Pick<Template, "name" | "brand" | "steps"> &
  Partial<Pick<Template, "id" | "version">>;

/** Saves over the draft's template when it has an id, and else adds one. */
export function useTemplateForm({ id, version, name, brand, steps }: Draft) {
  const t = useTexts("templates");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const create = useApiMutation(createTemplate, { success: t("saved") });
  const update = useApiMutation(updateTemplate, { success: t("saved") });

  const mayReplace = async (error: unknown) =>
    isRefusal(error, templateChanged) &&
    confirm({ title: t("conflictTitle"), message: error.message, confirmLabel: t("replace") });

  return useApiForm(fields, {
    defaultValues: {
      name,
      brand: brand ?? "",
      steps: steps.map((step) => ({ ...step, options: step.options ?? [] })),
      version,
      rebrandPastWork: false,
    },
    async onSubmit(body) {
      if (!id) await create.mutateAsync({ body });
      else {
        await update.mutateAsync({ params: { id }, body }).catch(async (error: unknown) => {
          if (!(await mayReplace(error))) throw error;
          await update.mutateAsync({ params: { id }, body: { ...body, version: undefined } });
        });
      }
      navigation.goBack();
    },
  });
}

export type TemplateForm = ReturnType<typeof useTemplateForm>;
