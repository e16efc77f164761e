import type { Brand } from "@shelftrail/domain/api/brands";
import { endContracts } from "@shelftrail/domain/api/contracts";
import { weekOf } from "@shelftrail/domain/rules/periods";
import { useState } from "react";
import { DateField, Dialog, errorMessage, SelectField, toast } from "../../components";
import ChainSelect from "../../components/ChainSelect";
import { useApiMutation, useTexts, useToday } from "../../hooks";
import { filterOf, useTemplatesOf } from "./page";

interface Props {
  brand: Brand | null;
  chain?: string;
  onClose(): void;
}

export default function EndLinesDialog({ brand, chain: inView, onClose }: Props) {
  const t = useTexts("brands");
  const templates = useTemplatesOf(brand).data ?? [];
  const [endsOn, setEndsOn] = useState(weekOf(useToday()).to);
  const [chain, setChain] = useState(inView);
  const [templateId, setTemplateId] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const end = useApiMutation(endContracts, {
    onSuccess({ ended, deleted }) {
      toast.success(t("end.done", { count: ended + deleted }));
      onClose();
    },
  });
  const send = () =>
    end.mutate(
      { body: { ...filterOf(brand), chain, templateId, endsOn } },
      { onError: (error) => setFailure(errorMessage(error)) },
    );

  return (
    <Dialog
      title={t("end.title")}
      message={t("end.message")}
      onClose={onClose}
      failure={failure}
      action={{ label: t("end.action"), danger: true, busy: end.isPending, onPress: send }}
    >
      {templates.length > 1 && (
        <SelectField
          hideLabel
          label={t("lines.template")}
          options={[{ id: undefined, name: t("end.allTemplates") }, ...templates].map(
            ({ id, name }) => ({ value: id, label: name }),
          )}
          value={templateId}
          onChange={setTemplateId}
        />
      )}
      <ChainSelect value={chain} onChange={setChain} />
      <DateField label={t("terms.endsOn")} value={endsOn} onChange={setEndsOn} />
    </Dialog>
  );
}
