import type { Template } from "@shelftrail/domain/api/templates";
import { folded } from "@shelftrail/domain/rules/folded";
import { useWatch } from "react-hook-form";
import { Chip, Column, Row, SwitchField, TextField } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useBrands } from "../../hooks/useBrands";
import type { TemplateForm } from "./useTemplateForm";

const SUGGESTED = 4;

/** Suggests the brands in use, so that one brand keeps one spelling. */
export default function BrandField({ form, saved }: { form: TemplateForm; saved?: Template }) {
  const t = useTexts("templates");
  const { control } = form;
  const typed = useWatch({ control, name: "brand" }) ?? "";
  const known = useBrands().data?.map(({ name }) => name) ?? [];
  const alike = known.includes(typed)
    ? []
    : known.filter((brand) => folded(brand).includes(folded(typed)));

  return (
    <Column gap={spacing.xs}>
      <TextField control={control} name="brand" label={t("brand")} optional hint={t("brandHint")} />
      {alike.length > 0 && (
        <Row wrap gap={spacing.xs} lineGap={0}>
          {alike.slice(0, SUGGESTED).map((brand) => (
            <Chip
              key={brand}
              icon="tag-outline"
              label={brand}
              onPress={() => form.setValue("brand", brand, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
      {saved && folded(saved.brand ?? "") !== folded(typed) && (
        <SwitchField
          control={control}
          name="rebrandPastWork"
          label={t("rebrand")}
          hint={saved.brand ? t("rebrandHint", { brand: saved.brand }) : undefined}
        />
      )}
    </Column>
  );
}
