import {
  absence as absenceSchema,
  createAbsence,
  getAbsence,
  updateAbsence,
  type Absence,
  type SavedAbsence,
} from "@shelftrail/domain/api/absences";
import { useFormat, useServices, useTexts } from "../../hooks";
import { useRecordForm } from "../../hooks/useRecordForm";
import { usePromoterNames } from "./usePromoterNames";

const typed = absenceSchema.pick({ promoterId: true, from: true, to: true, coverId: true });
type Values = Pick<Absence, keyof typeof typed.shape>;

interface Options {
  record?: Absence;
  blank: Partial<Values>;
  /** Whether the screen says that these days replace an absence. One that it has not shown is never replaced. */
  replaces(values: Values): boolean;
  onSaved(saved: Absence | SavedAbsence): void;
}

export function useAbsenceForm({ record, blank, replaces, onSaved }: Options) {
  const t = useTexts("week");
  const format = useFormat();
  const { api } = useServices();
  const { remember, nameOf } = usePromoterNames();
  const bodyOf = (values: Values) => ({
    ...typed.parse(values),
    onlyNew: !record && !replaces(values),
  });

  return useRecordForm(typed, {
    record,
    create: createAbsence,
    update: updateAbsence,
    async read(id) {
      const absence = await api.call(getAbsence, { params: { id } });
      remember(absence.coverName);
      return absence;
    },
    formOf: (saved) => (saved ? typed.parse(saved) : blank),
    bodyOf,
    fieldsOf: (saved: Absence) => bodyOf(saved),
    labels: {
      promoterId: t("absence.who"),
      onlyNew: t("absence.record"),
      from: { label: t("absence.from"), show: ({ from }) => format.day(from) },
      to: { label: t("absence.to"), show: ({ to }) => format.day(to) },
      coverId: { label: t("absence.cover"), show: ({ coverId }) => nameOf(coverId) },
    },
    onSaved,
  });
}
