import {
  deleteContract,
  getContract,
  updateContract,
  type Contract,
} from "@shelftrail/domain/api/contracts";
import { addDays } from "@shelftrail/domain/rules/dates";
import { nextPeriodStart } from "@shelftrail/domain/rules/periods";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { Button, CheckboxField, DateField, Dialog, toast } from "../../components";
import { useApiMutation, useServices, useTexts, useToday } from "../../hooks";
import { useRecordForm } from "../../hooks/useRecordForm";
import TwoLines from "../Reports/TwoLines";
import TermsFields from "./TermsFields";
import { termsForm, termsOf, typedTerms } from "./termsForm";
import { useLineWords } from "./useLineWords";

interface Props {
  line: Contract;
  onClose(): void;
}

function DeleteDialog({ line, onClose, onDeleted }: Props & { onDeleted(): void }) {
  const t = useTexts("brands");
  const [takeOff, setTakeOff] = useState(false);
  const remove = useApiMutation(deleteContract, {
    success: t("lines.deleted"),
    onSuccess: onDeleted,
  });
  return (
    <Dialog
      title={t("lines.deleteTitle")}
      message={t("lines.deleteMessage")}
      onClose={onClose}
      action={{
        label: t("common:delete"),
        danger: true,
        busy: remove.isPending,
        onPress: () => remove.mutate({ params: line, query: { version: line.version, takeOff } }),
      }}
    >
      <CheckboxField label={t("lines.takeOffToo")} value={takeOff} onChange={setTakeOff} />
    </Dialog>
  );
}

export default function LineDialog({ line, onClose }: Props) {
  const t = useTexts("brands");
  const words = useLineWords();
  const today = useToday();
  const { api } = useServices();
  const [deleting, setDeleting] = useState(false);
  const rhythm = { label: t("terms.frequency"), show: words.rhythm };
  const form = useRecordForm(termsForm, {
    guard: false,
    record: line,
    update: updateContract,
    read: (id) => api.call(getContract, { params: { id } }),
    formOf: (saved = line) => ({ ...typedTerms(saved), from: null }),
    bodyOf: termsOf,
    alsoSend: ({ from }) => (from ? { from } : {}),
    together: [["times", "per"]],
    labels: {
      times: rhythm,
      per: rhythm,
      plannedMin: t("terms.minutes"),
      startsOn: { label: t("terms.startsOn"), show: ({ startsOn }) => words.dated(startsOn) },
      endsOn: {
        label: t("terms.endsOn"),
        show: ({ endsOn }) => (endsOn ? words.dated(endsOn) : t("terms.noEnd")),
      },
      weekdays: {
        label: t("terms.weekdays"),
        show: (terms) => words.weekdays(terms) ?? t("terms.anyDay"),
      },
      priceCents: {
        label: t("terms.price"),
        show: (terms) => words.price(terms) ?? t("common:none"),
      },
    },
    onSaved() {
      toast.success(t("lines.saved"));
      onClose();
    },
  });
  const { control, setValue } = form;

  // What is owed or billed changes from the next period, unless the user says otherwise.
  const [times, per, price] = useWatch({ control, name: ["times", "per", "price"] });
  const changed = times !== line.times || per !== line.per || price !== typedTerms(line).price;
  const nextPeriod = nextPeriodStart(line, today);
  const changesPast = changed && line.startsOn < today;
  const suggested = changesPast && nextPeriod <= (line.endsOn ?? nextPeriod) ? nextPeriod : null;
  useEffect(() => setValue("from", suggested), [setValue, suggested]);

  return (
    <Dialog
      title={line.storeName}
      onClose={onClose}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
    >
      <TwoLines first={line.templateName} second={words.place(line)} />
      <TermsFields control={control}>
        {changesPast && (
          <DateField
            control={control}
            name="from"
            label={t("terms.changeFrom")}
            placeholder={t("terms.fromStart")}
            hint={t("terms.changeFromHint")}
            min={addDays(line.startsOn, 1)}
            max={line.endsOn ?? undefined}
            onClear={() => setValue("from", null)}
          />
        )}
      </TermsFields>
      <Button
        compact
        danger
        variant="text"
        icon="trash-can-outline"
        label={t("lines.delete")}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <DeleteDialog line={line} onClose={() => setDeleting(false)} onDeleted={onClose} />
      )}
    </Dialog>
  );
}
