import type { Brand } from "@shelftrail/domain/api/brands";
import {
  createProduct,
  deleteProduct,
  getProduct,
  productBody,
  updateProduct,
  type Product,
} from "@shelftrail/domain/api/products";
import { chainKey } from "@shelftrail/domain/rules/storeKeys";
import { useController } from "react-hook-form";
import { Button, Dialog, SwitchField, TextField, toast } from "../../components";
import ToggleChips from "../../components/brands/ToggleChips";
import { useApiMutation, useConfirm, useServices, useTexts } from "../../hooks";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useChains } from "../../hooks/useStores";

function ChainsField({ value, onChange }: { value: string[]; onChange(chains: string[]): void }) {
  const t = useTexts("brands");
  const known = useChains().data?.items.map(({ name }) => name) ?? [];
  // The product's own spelling of a chain stands for it.
  const chains = [...new Map([...known, ...value].map((name) => [chainKey(name), name])).values()];
  if (chains.length === 0) return null;
  return (
    <ToggleChips
      label={t("products.chains")}
      optional
      hint={t("products.chainsHint")}
      options={chains.map((chain) => ({ value: chain, label: chain }))}
      value={value}
      onChange={onChange}
    />
  );
}

interface Props {
  brand: Brand | null;
  product?: Product;
  onClose(): void;
}

export default function ProductDialog({ brand, product, onClose }: Props) {
  const t = useTexts("brands");
  const { api } = useServices();
  const confirm = useConfirm();
  const remove = useApiMutation(deleteProduct, {
    success: t("products.deleted"),
    onSuccess: onClose,
  });
  const labels = {
    name: t("name"),
    brand: t("brand"),
    ean: t("products.ean"),
    code: t("products.code"),
    category: t("products.category"),
    chains: t("products.chains"),
    competitor: t("products.isCompetitor"),
  };
  const form = useRecordForm(productBody, {
    guard: false,
    record: product,
    create: createProduct,
    update: updateProduct,
    read: (id) => api.call(getProduct, { params: { id } }),
    formOf: (saved) => ({
      name: saved?.name ?? "",
      brand: saved ? saved.brand : (brand?.name ?? null),
      ean: saved?.ean ?? "",
      code: saved?.code ?? "",
      category: saved?.category ?? "",
      chains: saved?.chains ?? [],
      competitor: saved?.competitor ?? false,
    }),
    bodyOf: (values) => values,
    sets: ["chains"],
    labels,
    onSaved() {
      toast.success(t("products.saved"));
      onClose();
    },
  });
  const { control } = form;
  const chains = useController({ control, name: "chains" }).field;

  async function askToDelete({ id, name, version }: Product) {
    const question = { title: t("deleteTitle", { name }), message: t("products.deleteMessage") };
    if (await confirm({ ...question, confirmLabel: t("common:delete"), danger: true }))
      remove.mutate({ params: { id }, query: { version } });
  }

  return (
    <Dialog
      title={t(product ? "products.edit" : "products.add")}
      onClose={onClose}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
    >
      <TextField control={control} name="name" label={labels.name} autoFocus={!product} />
      <TextField control={control} name="ean" label={labels.ean} optional inputMode="numeric" />
      <TextField control={control} name="code" label={labels.code} optional />
      <TextField
        control={control}
        name="category"
        label={labels.category}
        optional
        hint={t("products.categoryHint")}
      />
      <ChainsField value={chains.value ?? []} onChange={chains.onChange} />
      <SwitchField
        control={control}
        name="competitor"
        label={labels.competitor}
        hint={t("products.competitorHint")}
      />
      {product && (
        <Button
          compact
          danger
          variant="text"
          icon="trash-can-outline"
          label={t("products.delete")}
          busy={remove.isPending}
          onPress={() => askToDelete(product)}
        />
      )}
    </Dialog>
  );
}
