import { folded } from "@shelftrail/domain/rules/folded";

/** Whether a text, already folded, holds every word of a search. */
export const hasWords = (text: string, search: string) =>
  folded(search)
    .split(/\s+/)
    .every((word) => text.includes(word));
