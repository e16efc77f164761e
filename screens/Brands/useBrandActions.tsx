import { useNavigation } from "@react-navigation/native";
import { deleteBrand, type Brand } from "@shelftrail/domain/api/brands";
import type { Contract } from "@shelftrail/domain/api/contracts";
import { exportProducts } from "@shelftrail/domain/api/imports";
import type { Product } from "@shelftrail/domain/api/products";
import { useState, type ReactElement } from "react";
import type { Action, IconName } from "../../components";
import { useApiMutation, useConfirm, useDownload, useTexts } from "../../hooks";
import ClientLinkDialog from "../Clients/ClientLinkDialog";
import AddLinesDialog from "./AddLinesDialog";
import BrandDialog from "./BrandDialog";
import EndLinesDialog from "./EndLinesDialog";
import LineDialog from "./LineDialog";
import { filterOf, type TabProps } from "./page";
import ProductDialog from "./ProductDialog";

const action = (label: string, icon: IconName, onPress: Action["onPress"]): Action => ({
  label,
  icon,
  onPress,
});

/** What can be done from a brand's page, and the dialog that one of those things has opened. */
export function useBrandActions({ brand, params }: TabProps) {
  const t = useTexts("brands");
  const linkLabel = useTexts("statements")("link.action");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { download } = useDownload();
  const remove = useApiMutation(deleteBrand, { success: t("deleted") });
  const [dialog, open] = useState<ReactElement>();
  const onClose = () => open(undefined);
  const shared = { brand, onClose };
  const brandId = brand?.id;

  async function askToDelete({ id, name, version }: Brand) {
    const question = { title: t("deleteTitle", { name }), message: t("deleteMessage") };
    if (await confirm({ ...question, confirmLabel: t("common:delete"), danger: true }))
      remove.mutate({ params: { id }, query: { version } }, { onSuccess: navigation.goBack });
  }

  return {
    dialog,
    editLine: (line: Contract) => open(<LineDialog line={line} onClose={onClose} />),
    editProduct: (product: Product) => open(<ProductDialog {...shared} product={product} />),
    addLines: action(t("lines.add"), "plus", () => open(<AddLinesDialog {...shared} />)),
    importLines: action(t("lines.import"), "file-upload-outline", () =>
      navigation.navigate("SheetImportScreen", { kind: "contracts", brandId }),
    ),
    endLines: action(t("end.title"), "calendar-remove-outline", () =>
      open(<EndLinesDialog {...shared} chain={params.chain} />),
    ),
    addProduct: action(t("products.add"), "plus", () => open(<ProductDialog {...shared} />)),
    pasteProducts: action(t("products.paste"), "content-paste", () =>
      navigation.navigate("SheetImportScreen", { kind: "products", brandId, paste: true }),
    ),
    importProducts: action(t("products.import"), "file-upload-outline", () =>
      navigation.navigate("SheetImportScreen", { kind: "products", brandId }),
    ),
    exportProducts: (["xlsx", "csv"] as const).map((format) =>
      action(t(`products.export.${format}`), "download", () =>
        download(exportProducts[format], { query: filterOf(brand) }),
      ),
    ),
    ofBrand: brand
      ? [
          action(linkLabel, "link-variant", () =>
            open(<ClientLinkDialog brand={brand} onClose={onClose} />),
          ),
          action(t("edit"), "pencil-outline", () =>
            open(<BrandDialog brand={brand} onClose={onClose} onSaved={onClose} />),
          ),
          { ...action(t("delete"), "trash-can-outline", () => askToDelete(brand)), danger: true },
        ]
      : [],
  };
}

export type BrandActions = Omit<ReturnType<typeof useBrandActions>, "dialog">;
