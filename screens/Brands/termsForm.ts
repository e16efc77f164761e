import { contractTerms, type ContractTerms } from "@shelftrail/domain/api/contracts";
import { day, id } from "@shelftrail/domain/api/fields";
import { termsProblem } from "@shelftrail/domain/rules/contractTerms";
import { explain } from "@shelftrail/domain/validation";
import type { Control } from "react-hook-form";
import { z } from "zod";

const HIGHEST_PRICE = 9_999_999;

/** A line's terms as they are typed, with whatever else a dialog asks about them. */
export const termsForm = contractTerms
  .omit({ priceCents: true })
  .extend({
    price: z.number().min(0).max(HIGHEST_PRICE).nullable(),
    from: day.nullish(),
    templateId: id.optional(),
    storeIds: z.array(z.string()).min(1).optional(),
  })
  .superRefine((terms, context) => {
    const wrong = termsProblem(terms);
    if (wrong)
      context.addIssue({ code: "custom", path: [wrong.field], ...explain(wrong.problem.text) });
  });

type Values = z.output<typeof termsForm>;
export type TermsControl = Control<z.input<typeof termsForm>, unknown, Values>;

export function typedTerms(terms: ContractTerms) {
  const { priceCents, weekdays, endsOn = null, ...rest } = contractTerms.parse(terms);
  const price = typeof priceCents === "number" ? priceCents / 100 : null;
  return { ...rest, endsOn, weekdays: weekdays ?? [], price };
}

export const termsOf = ({ price, ...values }: Values) =>
  contractTerms.parse({ ...values, priceCents: price === null ? null : Math.round(price * 100) });
