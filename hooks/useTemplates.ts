import { listTemplates } from "@shelftrail/domain/api/templates";
import { useWholeList } from "./useApiQuery";

export const useTemplates = () => useWholeList(listTemplates);
