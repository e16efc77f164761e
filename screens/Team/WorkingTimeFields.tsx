import type { MealBreak, WorkingTime } from "@shelftrail/domain/api/workingTime";
import {
  useController,
  type Control,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { Column, NumberField, Row, SelectField, TimeField } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useFieldWords } from "./useFieldWords";

const USUAL_BREAK: MealBreak = { minutes: 60, from: "11:30", to: "14:30" };
const BREAKS = { unset: null, own: USUAL_BREAK, none: { ...USUAL_BREAK, minutes: 0 } };

interface Props<Form extends FieldValues, Sent> {
  control: Control<Form, unknown, Sent>;
  name: FieldPath<Form>;
  /** In a person's form: what holds for them while the field is unset. */
  company?: WorkingTime;
}

export function MealBreakField<Form extends FieldValues, Sent>({
  company,
  ...binding
}: Props<Form, Sent>) {
  const t = useTexts("team");
  const words = useFieldWords();
  const { field, fieldState } = useController(binding);
  const value: MealBreak | null = field.value;
  const errors = fieldState.error as FieldErrors<MealBreak> | undefined;
  const kind: keyof typeof BREAKS = !value
    ? "unset"
    : company && value.minutes === 0
      ? "none"
      : "own";
  const companyBreak = company && (words.say("mealBreak", company.mealBreak) || t("work.noBreak"));

  return (
    <Column gap={spacing.sm}>
      <SelectField
        label={words.label("mealBreak")}
        hint={
          kind === "unset" && company ? t("work.companyHas", { value: companyBreak }) : undefined
        }
        value={kind}
        onChange={(chosen: keyof typeof BREAKS) => field.onChange(BREAKS[chosen])}
        options={[
          { value: "unset", label: t(company ? "work.asCompany" : "work.noBreak") },
          { value: "own", label: t(company ? "work.ownBreak" : "work.oneBreak") },
          ...(company ? [{ value: "none" as const, label: t("work.noBreak") }] : []),
        ]}
      />
      {kind === "own" && value && (
        <Row top>
          <NumberField
            whole
            label={t("work.breakMinutes")}
            value={value.minutes}
            onChange={(minutes) =>
              field.onChange({ ...value, minutes: minutes === 0 ? null : minutes })
            }
            error={errors?.minutes?.message}
            style={sharedStyles.fill}
          />
          {(["from", "to"] as const).map((edge) => (
            <TimeField
              key={edge}
              label={t(`work.breakWindow.${edge}`)}
              value={value[edge]}
              onChange={(time) => field.onChange({ ...value, [edge]: time })}
              error={errors?.[edge]?.message}
              style={sharedStyles.fill}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** Typed in hours, kept in minutes. */
export function WeeklyLimitField<Form extends FieldValues, Sent>({
  company,
  ...binding
}: Props<Form, Sent>) {
  const t = useTexts("team");
  const words = useFieldWords();
  const { field, fieldState } = useController(binding);
  const minutes: number | null = field.value;
  const companyLimit = words.say("weeklyLimitMin", company?.weeklyLimitMin);
  return (
    <NumberField
      optional
      label={words.label("weeklyLimitMin")}
      unit="h"
      hint={companyLimit ? t("work.companyHas", { value: companyLimit }) : t("work.weeklyHint")}
      value={minutes && Math.round(minutes / 0.6) / 100}
      onChange={(hours) => field.onChange(hours && Math.round(hours * 60))}
      attach={field.ref}
      error={fieldState.error && t("work.weeklyRange")}
    />
  );
}
