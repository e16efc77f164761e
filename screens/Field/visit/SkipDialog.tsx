import { useNavigation } from "@react-navigation/native";
import { reasonsToOffer } from "@shelftrail/domain/api/companyReasons";
import { skipVisit } from "@shelftrail/domain/api/sync";
import { useWatch } from "react-hook-form";
import { Chip, Dialog, Row, TextField, toast } from "../../../components";
import { useApiForm, useLanguage, useSession, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { Stop } from "../../../services/outbox/stop";

const reasonOnly = skipVisit.body.pick({ reason: true });

interface Props {
  stop: Stop;
  visible: boolean;
  onClose(): void;
}

export default function SkipDialog({ stop, visible, onClose }: Props) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const outbox = useOutbox();
  const reasons = reasonsToOffer(useSession().company.notDoneReasons, useLanguage());
  const form = useApiForm(reasonOnly, {
    defaultValues: { reason: "" },
    guard: false,
    async onSubmit({ reason }) {
      await outbox.skip(stop, reason);
      toast.info(t("skip.done", { store: stop.store.name }));
      navigation.goBack();
    },
  });
  const typed = useWatch({ control: form.control, name: "reason" });

  return (
    <Dialog
      visible={visible}
      onClose={onClose}
      title={t("skip.title")}
      message={t(stop.visit.answers.length > 0 ? "skip.keepsAnswers" : "skip.message")}
      failure={form.refusal}
      action={{ label: t("skip.action"), danger: true, busy: form.saving, onPress: form.submit }}
    >
      <Row wrap gap={8} lineGap={0}>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === typed}
            onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <TextField control={form.control} name="reason" label={t("skip.reason")} multiline />
    </Dialog>
  );
}
