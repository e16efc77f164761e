import { getUser, type Member } from "@shelftrail/domain/api/users";
import { useRef } from "react";
import { useServices, useTexts } from "../../hooks";
import { queryKeyOf } from "../../services/queryService";

/** Names both sides of a clash over a promoter: mine was just picked, and theirs comes with the record. */
export function usePromoterNames() {
  const t = useTexts("week");
  const { queries } = useServices();
  const theirs = useRef<string | null>(null);
  return {
    remember: (name: string | null) => (theirs.current = name),
    nameOf: (id: string | null | undefined) =>
      (id &&
        (queries.client.getQueryData<Member>(queryKeyOf(getUser, { params: { id } }))?.name ??
          theirs.current)) ||
      t("absence.nobody"),
  };
}
