import type { Subject } from "../subject";
import { pinSuggestionHandlers } from "./pinSuggestions";
import { recordHandlers } from "./records";
import { searchHandlers } from "./search";

export const stores: Subject = {
  handlers: [...searchHandlers, ...recordHandlers, ...pinSuggestionHandlers],
};
