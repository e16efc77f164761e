import { useState } from "react";
import { Button } from "../../components";
import { useIsWide, useTexts } from "../../hooks";

/** On a phone, the filters that are not in use stay behind a button. */
export function useFoldedFilters() {
  const t = useTexts("reports");
  const [unfolded, setUnfolded] = useState(false);
  const showAll = useIsWide() || unfolded;
  const unfoldButton = !showAll && (
    <Button
      compact
      variant="outlined"
      icon="filter-variant"
      label={t("filter.more")}
      onPress={() => setUnfolded(true)}
    />
  );
  return { showAll, unfoldButton };
}
