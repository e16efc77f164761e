import {
  findStoresByCodes,
  MOST_PASTED_CODES,
  type FoundByCodes,
} from "@shelftrail/domain/api/stores";
import { useEffect, useEffectEvent, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { IconButton, TextField } from "..";
import { useApiMutation, useDebounced, useTexts } from "../../hooks";

const PAUSE_MS = 300;
const LONGEST_SEARCH = 200;

interface Props {
  chain?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  onSearch(q: string): void;
  onCodes(found: FoundByCodes): void;
  onError(error: Error): void;
}

/** A search box that also takes a pasted column of codes. */
export default function StoreSearch({ chain, onSearch, onCodes, onError, ...look }: Props) {
  const t = useTexts("stores");
  const [text, setText] = useState("");
  const lookUp = useApiMutation(findStoresByCodes, { invalidates: [] });
  const q = useDebounced(lookUp.isPending ? "" : text.slice(0, LONGEST_SEARCH), PAUSE_MS);
  const search = useEffectEvent(onSearch);
  useEffect(() => search(q), [q]);

  function type(next: string) {
    setText(next);
    // A box of one line turns the column's line breaks into spaces.
    const codes = [...new Set(next.match(/[^\s,;]{1,60}/g))].slice(0, MOST_PASTED_CODES + 1);
    const wasPasted = Math.abs(next.length - text.length) > 1 && !text.startsWith(next);
    if (!wasPasted || codes.length < 2) return;
    lookUp.mutate(
      { body: { codes, chain } },
      {
        onError,
        onSuccess(found) {
          const words = found.unknown.filter((code) => !/\d/.test(code));
          if (words.length * 2 >= codes.length) return;
          setText("");
          onCodes(found);
        },
      },
    );
  }

  return (
    <TextField
      hideLabel
      icon="magnify"
      label={t("search")}
      placeholder={t("picker.searchOrPaste")}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...look}
      value={text}
      onChange={type}
      trailing={
        text !== "" && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t("common:clear")}
            onPress={() => type("")}
          />
        )
      }
    />
  );
}
