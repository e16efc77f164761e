import { MOST_REASONS, REASON_LENGTH } from "@shelftrail/domain/api/company";
import { meansRefusedEntry, reasonsToOffer } from "@shelftrail/domain/api/companyReasons";
import { useController } from "react-hook-form";
import { Button, Column, FieldFrame, IconButton, SelectField, TextField } from "../../components";
import { spacing } from "../../constants/theme";
import { useLanguage, useTexts } from "../../hooks";
import type { CompanyControl } from "./companyForm";

export default function ReasonsField({ control }: { control: CompanyControl }) {
  const t = useTexts("team");
  const { field } = useController({ control, name: "notDoneReasons" });
  const { field: marked } = useController({ control, name: "refusedEntryReason" });
  const reasons = reasonsToOffer(field.value, useLanguage());
  const refusal =
    reasons.find((reason) => reason === marked.value) ??
    reasons.find((reason) => meansRefusedEntry(reason, null));

  /** A reason keeps its meaning when it is reworded. */
  function replace(index: number, ...texts: string[]) {
    field.onChange(reasons.flatMap((reason, place) => (place === index ? texts : reason)));
    if (refusal !== undefined && index === reasons.indexOf(refusal))
      marked.onChange(texts.at(0) ?? null);
  }

  return (
    <>
      <FieldFrame label={t("labels.notDoneReasons")} hint={t("company.reasonsHint")}>
        <Column gap={spacing.sm}>
          {reasons.map((reason, index) => {
            const label = t("company.reason", { number: index + 1 });
            return (
              <TextField
                key={index}
                hideLabel
                label={label}
                value={reason}
                maxLength={REASON_LENGTH}
                autoFocus={reason === ""}
                onChange={(text) => replace(index, text)}
                trailing={
                  reasons.length > 1 && (
                    <IconButton
                      icon="close"
                      tone="neutral"
                      label={t("common:removeItem", { label: reason || label })}
                      onPress={() => replace(index)}
                    />
                  )
                }
              />
            );
          })}
          {reasons.length < MOST_REASONS && (
            <Button
              variant="outlined"
              compact
              icon="plus"
              label={t("company.addReason")}
              onPress={() => field.onChange([...reasons, ""])}
            />
          )}
        </Column>
      </FieldFrame>
      {field.value.length > 0 && (
        <SelectField
          label={t("labels.refusedEntryReason")}
          hint={t("company.refusedEntryHint")}
          options={reasons.filter(Boolean).map((value) => ({ value, label: value }))}
          value={refusal}
          onChange={marked.onChange}
        />
      )}
    </>
  );
}
