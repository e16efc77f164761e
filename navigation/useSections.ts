import { listBrands } from "@shelftrail/domain/api/brands";
import { listProducts } from "@shelftrail/domain/api/products";
import { useQueries } from "@tanstack/react-query";
import { useServices, useSession } from "../hooks";
import { apiQueryOptions } from "../hooks/useApiQuery";
import { accountSectionsFor, sectionsFor } from "./sections";

const ANY = { query: { limit: 1 } };

/** The rail and the account menu, for this user and for what their company has set up. */
export function useSections() {
  const { api } = useServices();
  const { role } = useSession().user;
  const lists = role === "promoter" ? [] : [listBrands, listProducts];
  const [brands, products] = useQueries({
    queries: lists.map((list) => apiQueryOptions(api, list, ANY, { persist: true })),
  }).map(({ data }) => Boolean(data?.items.length));
  const inUse = { brands, products };
  return { sections: sectionsFor(role, inUse), account: accountSectionsFor(role, inUse) };
}
