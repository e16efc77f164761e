import { listBrands } from "@shelftrail/domain/api/brands";
import { listProducts } from "@shelftrail/domain/api/products";
import { useApiQuery, useSession } from "../hooks";
import { accountSectionsFor, sectionsFor } from "./sections";

const ANY = { query: { limit: 1 } };

/** The rail and the account menu, for this user and for what their company has set up. */
export function useSections() {
  const { role } = useSession().user;
  const options = { enabled: role !== "promoter", persist: true };
  const inUse = {
    brands: Boolean(useApiQuery(listBrands, ANY, options).data?.items.length),
    products: Boolean(useApiQuery(listProducts, ANY, options).data?.items.length),
  };
  return { sections: sectionsFor(role, inUse), account: accountSectionsFor(role, inUse) };
}
