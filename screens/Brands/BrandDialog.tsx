import {
  brandBody,
  createBrand,
  DEFAULT_NEAR_EXPIRY_DAYS,
  getBrand,
  updateBrand,
  type Brand,
} from "@shelftrail/domain/api/brands";
import { Dialog, NumberField, TextField } from "../../components";
import { useServices, useTexts } from "../../hooks";
import { useRecordForm } from "../../hooks/useRecordForm";

const fields = brandBody.required();

interface Props {
  brand?: Brand;
  onClose(): void;
  onSaved(brand: Brand): void;
}

export default function BrandDialog({ brand, onClose, onSaved }: Props) {
  const t = useTexts("brands");
  const { api } = useServices();
  const labels = { name: t("name"), nearExpiryDays: t("nearExpiry") };
  const form = useRecordForm(fields, {
    guard: false,
    record: brand,
    create: createBrand,
    update: updateBrand,
    read: (id) => api.call(getBrand, { params: { id } }),
    formOf: (saved) => ({
      name: saved?.name ?? "",
      nearExpiryDays: saved?.nearExpiryDays ?? DEFAULT_NEAR_EXPIRY_DAYS,
    }),
    bodyOf: (values) => values,
    labels,
    onSaved,
  });

  return (
    <Dialog
      title={t(brand ? "edit" : "add")}
      onClose={onClose}
      edited={form.formState.isDirty}
      failure={form.refusal}
      action={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
    >
      <TextField
        control={form.control}
        name="name"
        label={labels.name}
        hint={brand && t("renameHint")}
        autoFocus={!brand}
        onSubmitEditing={form.submit}
      />
      {brand && (
        <NumberField
          whole
          control={form.control}
          name="nearExpiryDays"
          label={labels.nearExpiryDays}
          hint={t("nearExpiryHint")}
        />
      )}
    </Dialog>
  );
}
