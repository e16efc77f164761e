import { MOST_REASONS, REASON_LENGTH } from "@shelftrail/domain/api/company";
import { reasonsToOffer } from "@shelftrail/domain/api/companyReasons";
import { useController } from "react-hook-form";
import { Button, Column, FieldFrame, IconButton, TextField } from "../../components";
import { spacing } from "../../constants/theme";
import { useLanguage, useTexts } from "../../hooks";
import type { CompanyControl } from "./companyForm";

export default function ReasonsField({ control }: { control: CompanyControl }) {
  const t = useTexts("team");
  const { field } = useController({ control, name: "notDoneReasons" });
  const reasons = reasonsToOffer(field.value, useLanguage());
  const replace = (index: number, ...texts: string[]) =>
    field.onChange(reasons.flatMap((reason, place) => (place === index ? texts : reason)));

  return (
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
  );
}
