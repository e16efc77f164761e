import { listBrands } from "@shelftrail/domain/api/brands";
import { useWholeList } from "./useApiQuery";

export const useBrands = () => useWholeList(listBrands);
