import { useNavigation } from "@react-navigation/native";
import type { Brand } from "@shelftrail/domain/api/brands";
import { createContracts, LINES_AT_ONCE } from "@shelftrail/domain/api/contracts";
import { DEFAULT_VISIT_MIN } from "@shelftrail/domain/api/routes";
import type { Template } from "@shelftrail/domain/api/templates";
import { addDays, mondayOf } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Awaited, Dialog, PickerField, SelectField, toast } from "../../components";
import StorePicker from "../../components/StorePicker";
import { useApiForm, useApiMutation, useTexts, useToday } from "../../hooks";
import { useTemplatesOf } from "./page";
import TermsFields from "./TermsFields";
import { termsForm, termsOf, typedTerms } from "./termsForm";

interface Props {
  brand: Brand | null;
  onClose(): void;
}

function LinesForm({ templates, onClose }: { templates: Template[]; onClose(): void }) {
  const t = useTexts("brands");
  const startsOn = mondayOf(addDays(useToday(), 6));
  const create = useApiMutation(createContracts);
  const [picking, setPicking] = useState(false);
  const form = useApiForm(termsForm, {
    guard: false,
    defaultValues: {
      ...typedTerms({ times: 1, per: "week", plannedMin: DEFAULT_VISIT_MIN, startsOn }),
      templateId: templates[0].id,
      storeIds: [],
    },
    async onSubmit({ templateId = templates[0].id, storeIds = [], ...values }) {
      const body = { ...termsOf(values), templateId, storeIds };
      const { overlapping } = await create.mutateAsync({ body });
      if (overlapping > 0) return;
      toast.success(t("lines.added", { count: storeIds.length }));
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "storeIds" });
  const chosen = field.value ?? [];

  if (create.data?.overlapping) {
    const { created, unchanged, overlapping } = create.data;
    return (
      <Dialog
        title={t("lines.added", { count: created + unchanged })}
        message={t("lines.overlapping", { count: overlapping })}
        onClose={onClose}
        action={{ label: t("common:done"), onPress: onClose }}
        secondAction={false}
      />
    );
  }
  return (
    <Dialog
      title={t("lines.add")}
      onClose={onClose}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
    >
      <SelectField
        control={form.control}
        name="templateId"
        label={t("lines.template")}
        options={templates.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <PickerField
        label={t("common:sections.stores")}
        icon="storefront-outline"
        text={chosen.length > 0 ? t("common:stores", { count: chosen.length }) : null}
        hint={t("lines.storesHint")}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
        onClear={() => field.onChange([])}
      >
        <StorePicker
          visible={picking}
          takenIds={chosen}
          most={LINES_AT_ONCE - chosen.length}
          onPick={(stores) => field.onChange([...chosen, ...stores.map(({ id }) => id)])}
          onClose={() => setPicking(false)}
        />
      </PickerField>
      <TermsFields control={form.control} />
    </Dialog>
  );
}

export default function AddLinesDialog({ brand, onClose }: Props) {
  const t = useTexts("brands");
  const navigation = useNavigation();
  const templates = useTemplatesOf(brand);
  if (templates.data?.length) return <LinesForm templates={templates.data} onClose={onClose} />;

  function addTemplate() {
    onClose();
    navigation.navigate("TemplateEditorScreen", { brand: brand?.name });
  }

  return templates.data ? (
    <Dialog
      title={t("lines.templateFirst")}
      message={t("lines.templateFirstMessage")}
      onClose={onClose}
      action={{ label: t("lines.addTemplate"), onPress: addTemplate }}
    />
  ) : (
    <Dialog title={t("lines.add")} onClose={onClose}>
      <Awaited query={templates} />
    </Dialog>
  );
}
