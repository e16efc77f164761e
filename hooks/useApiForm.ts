import { zodResolver } from "@hookform/resolvers/zod";
import { describeIssue } from "@shelftrail/domain/validation";
import { useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { currentLanguage, i18n } from "../locales";
import { errorMessage } from "../services/api/errorMessage";
import { useLeaveGuard } from "./useLeaveGuard";

interface Options<Typed, Sent> {
  defaultValues: NoInfer<DefaultValues<Typed>>;
  /** What it throws becomes the form's `failure`. It may leave the screen without a question. */
  onSubmit(values: Sent): unknown;
  /** Whether leaving with unsaved edits asks first. */
  guard?: boolean;
  /** `onSubmit` puts what was saved into the form. Otherwise the form keeps what was typed. */
  resetsItself?: boolean;
}

/** A react-hook-form that is checked by the same schema as the server's, in the user's language. */
export function useApiForm<Typed extends FieldValues, Sent extends FieldValues>(
  schema: z.ZodType<Sent, Typed>,
  { defaultValues, onSubmit, guard = true, resetsItself }: Options<Typed, Sent>,
) {
  const form = useForm<Typed, unknown, Sent>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue)[currentLanguage()] }),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const [thrown, setThrown] = useState<unknown>();
  const sending = useRef(false);
  const refusal = thrown ? errorMessage(thrown) : undefined;
  const allowLeaving = useLeaveGuard(guard && isDirty && !isSubmitting);

  const send = form.handleSubmit(async (values) => {
    try {
      const typed = form.getValues();
      allowLeaving();
      await onSubmit(values);
      if (!resetsItself) form.reset(typed, { keepValues: true });
    } catch (error) {
      setThrown(error);
    }
  });

  async function submit() {
    // Both clicks of a double click can come before the next render.
    if (sending.current) return;
    sending.current = true;
    setThrown(undefined);
    await send().finally(() => (sending.current = false));
  }

  const invalid = Object.keys(errors).length > 0;
  return {
    ...form,
    submit,
    saving: isSubmitting,
    /** Why the last `submit` saved nothing, as a sentence. */
    failure: invalid ? i18n.t("failure.checkFields") : refusal,
    /** As `failure`, for a form so short that its wrong fields are all in view. */
    refusal,
    /** The error behind `refusal`. */
    thrown,
    allowLeaving,
  };
}
