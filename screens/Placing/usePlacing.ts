import { suggestPlacements, type SuggestionBody } from "@shelftrail/domain/api/suggestions";
import { useState } from "react";
import { useApiQuery } from "../../hooks";

/** Who is to make a visit, where the supervisor has said: a promoter's id, or null for nobody yet. */
type Choices = Record<string, string | null | undefined>;

/** The suggestion for some visits, which follows each choice that the supervisor makes. */
export function usePlacing(
  { visitIds = [], stops = [] }: Partial<SuggestionBody>,
  firstDate?: string,
) {
  const [date, setDate] = useState(firstDate);
  const [choices, setChoices] = useState<Choices>({});
  const wanted = visitIds.filter((id) => choices[id] !== null);
  const ids = [...wanted, ...stops.map(({ id }) => id)];
  const chosen = ids.flatMap((visitId) => {
    const promoterId = choices[visitId];
    return promoterId ? { visitId, promoterId } : [];
  });
  const query = useApiQuery(
    suggestPlacements,
    { body: { date, visitIds: wanted, stops, chosen } },
    { enabled: ids.length > 0, staleTime: 0 },
  );
  const { placed = [], unplaced = [], days = [] } = query.data ?? {};

  return {
    /** Undefined while there is nothing to ask about. */
    query: ids.length > 0 ? query : undefined,
    days,
    /** Undefined leaves each visit on its own day. */
    date,
    setDate,
    edited: Object.keys(choices).length > 0,
    choose: (visitId: string, choice: Choices[string]) =>
      setChoices({ ...choices, [visitId]: choice }),
    outcomeOf: (id: string) => ({
      heldBack: choices[id] === null,
      place: placed.find(({ visitId }) => visitId === id),
      ...unplaced.find(({ visitId }) => visitId === id),
    }),
    /** What accepting sends. */
    placements: placed.map(({ visitId, promoterId, date: day, position }) => ({
      visitId,
      promoterId,
      date: day,
      position,
      startTime: days.find((changed) => changed.promoterId === promoterId && changed.date === day)
        ?.startTime,
    })),
  };
}

export type Placing = ReturnType<typeof usePlacing>;
