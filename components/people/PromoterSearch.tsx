import { useState } from "react";
import { sharedStyles } from "../../constants/styles";
import { useIsWide, useSession, useTexts } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import Chip from "../fields/Chip";
import SearchBox from "../fields/SearchBox";
import { Row } from "../layout/Flow";

export function usePromoterSearch(withInactive = false) {
  const { user } = useSession();
  const [q, setQ] = useState("");
  const [mine, setMine] = useState(false);
  const query = {
    role: "promoter" as const,
    q: q.trim() || undefined,
    supervisorId: mine ? user.id : undefined,
    withInactive,
  };
  return { q, setQ, mine, setMine, query, filtered: mine || query.q !== undefined };
}

export default function PromoterSearch({
  q,
  setQ,
  mine,
  setMine,
}: ReturnType<typeof usePromoterSearch>) {
  const t = useTexts("team");
  const { hasTeam } = useTeamScope(undefined);
  return (
    <Row>
      <SearchBox
        label={t("common:search")}
        value={q}
        onChange={setQ}
        autoFocus={useIsWide()}
        style={sharedStyles.fill}
      />
      {hasTeam && <Chip label={t("myTeam")} selected={mine} onPress={() => setMine(!mine)} />}
    </Row>
  );
}
