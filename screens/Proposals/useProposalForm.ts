import { createProposal, type ProposalRequest } from "@shelftrail/domain/api/proposals";
import { addDays, daysBetween, mondayOf } from "@shelftrail/domain/rules/dates";
import type { DayRange } from "@shelftrail/domain/rules/periods";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useApiForm, useApiMutation, useLeaveGuard, useToday } from "../../hooks";

export interface FormProps {
  /** Choices to start from. */
  earlier?: Partial<ProposalRequest>;
  /** Those choices are kept nowhere else, so leaving asks first even before an edit. */
  unsaved: boolean;
  onOpen(proposalId: string): void;
}

/** Nobody chosen stands for everyone. */
const choices = createProposal.body.safeExtend({
  promoterIds: z.array(z.string()).optional(),
});

function firstRange(today: string, { from, to }: Partial<DayRange>) {
  if (from && to && to >= today) return { from, to };
  const monday = addDays(mondayOf(today), 7);
  return { from: monday, to: addDays(monday, from && to ? daysBetween(from, to) : 6) };
}

export type ProposalEditor = ReturnType<typeof useProposalForm>;

export function useProposalForm({ earlier = {}, unsaved, onOpen }: FormProps) {
  const today = useToday();
  const create = useApiMutation(createProposal, { invalidates: ["/proposals"] });
  const { promoters = [], ...terms } = earlier;
  const form = useApiForm(choices, {
    defaultValues: {
      ...terms,
      ...firstRange(today, earlier),
      promoterIds: promoters.map(({ id }) => id),
    },
    guard: false,
    async onSubmit({ promoterIds, ...rest }) {
      const body = promoterIds?.length ? { ...rest, promoterIds } : rest;
      onOpen((await create.mutateAsync({ body })).id);
    },
  });
  const edited = form.formState.isDirty || unsaved;
  useLeaveGuard(edited);
  const [from, to] = useWatch({ control: form.control, name: ["from", "to"] });

  function moveRange(start: string, daysAfter = daysBetween(from, to)) {
    form.setValue("from", start, { shouldDirty: true });
    form.setValue("to", addDays(start, daysAfter), { shouldDirty: true });
  }

  return { ...form, edited, from, moveRange };
}
