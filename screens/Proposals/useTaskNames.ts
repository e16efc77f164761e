import { useTemplates } from "../../hooks/useTemplates";

/** Names some templates, each with its brand. Deleted ones are left out. */
export function useTaskNames() {
  const templates = useTemplates().data ?? [];
  return (ids: readonly string[]) =>
    templates
      .filter(({ id }) => ids.includes(id))
      .map(({ name, brand }) => (brand ? `${name} (${brand})` : name))
      .join(", ");
}
