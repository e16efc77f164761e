import { listProducts } from "@shelftrail/domain/api/products";
import { useWatch } from "react-hook-form";
import { Note } from "../../components";
import { useApiQuery, useDebounced, useTexts } from "../../hooks";
import type { TemplateForm } from "./useTemplateForm";

/** Says that a products step would list nothing. */
export default function NoProductsNote({ control }: Pick<TemplateForm, "control">) {
  const t = useTexts("templates");
  const [typed, steps] = useWatch({ control, name: ["brand", "steps"] });
  const brand = useDebounced(typed?.trim());
  const enabled = steps.some(({ type }) => type === "products");
  const query = { ...(brand ? { brand } : { own: true }), limit: 1 };
  const { data } = useApiQuery(listProducts, { query }, { enabled });
  if (!enabled || data?.items.length !== 0) return null;
  return <Note tone="warning" message={brand ? t("noProducts", { brand }) : t("noOwnProducts")} />;
}
