import { geocode, pinsTheDoor, type AddressHit } from "@shelftrail/domain/api/geocode";
import { formatPoint, parsePoint } from "@shelftrail/domain/rules/coordinates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { spacing } from "../constants/theme";
import { useApiQuery, useDebounced, useTexts } from "../hooks";
import {
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Note,
  Pill,
  Skeleton,
  SkeletonBlock,
  TextField,
} from ".";

const PAUSE_MS = 150;
const MOST_SUGGESTIONS = 5;

export interface Place extends Point {
  address: string;
  /** False when only the street or the town was found. */
  confirmed: boolean;
  /** It was found from the address, and not given as a point. */
  fromAddress: boolean;
}

interface Props {
  label: string;
  text: string;
  onText(text: string): void;
  onPick(place: Place): void;
  onFocus?(): void;
  error?: string;
}

/** An address field that suggests places as it is typed in. Its text is free to stay as typed. */
export default function AddressSearch({ label, text, onText, onPick, onFocus, error }: Props) {
  const t = useTexts("stores");
  const [searching, setSearching] = useState(false);
  /** Coordinates place the pin, but are no address: the one that they were typed over comes back. */
  const [lastAddress, setLastAddress] = useState("");
  const pasted = parsePoint(text);
  const q = useDebounced(text.trim(), PAUSE_MS);
  const open = searching && text.trim().length > 1;
  const search = useApiQuery(
    geocode,
    { query: { q } },
    { enabled: open && !pasted && q.length > 1 },
  );
  const isCurrent = q === text.trim() && !search.isPlaceholderData;
  const hits: AddressHit[] = pasted
    ? [
        {
          ...pasted,
          label: t("place.useCoordinates", { point: formatPoint(pasted) }),
          precision: "exact",
        },
      ]
    : (search.data?.items.slice(0, MOST_SUGGESTIONS) ?? []);

  function type(next: string) {
    if (Math.abs(next.length - text.length) > 1 && !pasted) setLastAddress(text);
    setSearching(true);
    onText(next);
  }

  function pick(hit: AddressHit) {
    const address = pasted ? lastAddress : hit.label;
    if (Platform.OS !== "web") Keyboard.dismiss();
    setSearching(false);
    onText(address);
    onPick({
      lat: hit.lat,
      lon: hit.lon,
      address,
      confirmed: pinsTheDoor(hit),
      fromAddress: !pasted,
    });
  }

  function outcome() {
    if (!pasted && (search.error || search.isPaused))
      return <Note tone="waiting" icon="cloud-off-outline" message={t("place.searchFailed")} />;
    if (hits.length === 0 && search.data && isCurrent)
      return <Note message={t("place.notFound")} />;
    if (hits.length === 0)
      return (
        <Skeleton>
          <SkeletonBlock height={48} />
        </Skeleton>
      );
    return (
      <ListGroup>
        {hits.map((hit, index) => (
          <ListRow
            key={index}
            icon={pinsTheDoor(hit) ? "map-marker" : "map-marker-question-outline"}
            title={hit.label}
            trailing={
              !pinsTheDoor(hit) && (
                <Pill
                  soft
                  tone="waiting"
                  label={t(hit.precision === "town" ? "place.town" : "place.street")}
                />
              )
            }
            onPress={() => pick(hit)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Column gap={spacing.xs}>
      <TextField
        label={label}
        icon="magnify"
        placeholder={t("place.placeholder")}
        autoComplete="off"
        autoCorrect={false}
        maxLength={300}
        value={text}
        onChange={type}
        onSubmitEditing={() => open && (pasted || isCurrent) && hits.length > 0 && pick(hits[0])}
        onFocus={onFocus}
        error={error}
        trailing={
          open && (
            <IconButton
              icon="chevron-up"
              tone="neutral"
              label={t("place.hideSuggestions")}
              onPress={() => setSearching(false)}
            />
          )
        }
      />
      {open && outcome()}
    </Column>
  );
}
