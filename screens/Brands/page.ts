import type { Brand } from "@shelftrail/domain/api/brands";
import { useTemplates } from "../../hooks/useTemplates";
import type { BrandPageParams } from "../../types/navigation/brands";

/** In an address, in place of a brand's id. */
export const OWN = "own";

/** What each tab of a brand's page is given. With no brand, the page is the company's own. */
export interface TabProps {
  brand: Brand | null;
  params: BrandPageParams;
  setParams(params: Partial<BrandPageParams>): void;
}

export const filterOf = (brand: Brand | null) => (brand ? { brand: brand.name } : { own: true });

export function useTemplatesOf(brand: Brand | null) {
  const query = useTemplates();
  return { ...query, data: query.data?.filter(({ brandId }) => brandId === (brand?.id ?? null)) };
}
