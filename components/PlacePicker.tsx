import type { Point } from "@shelftrail/domain/rules/geo";
import { useState } from "react";
import { useTexts } from "../hooks";
import { Column } from ".";
import AddressSearch, { type Place } from "./AddressSearch";
import CoordinatesField from "./CoordinatesField";
import { TrailMap } from "./map";

interface Props {
  label: string;
  value: Point | null | undefined;
  onChange(place: Place): void;
  /** For a form that keeps the address as it is typed. */
  address?: { text: string; onText(text: string): void };
  /** The address field was entered, and its suggestions will need room below it. */
  onSearch?(): void;
  radiusM?: number;
  error?: string;
}

/** Chooses one point: by address, by coordinates, from the device, or on the map. */
export default function PlacePicker({
  label,
  value,
  onChange,
  address,
  onSearch,
  radiusM,
  error,
}: Props) {
  const t = useTexts("stores");
  const [text, onText] = useState("");
  const typed = address ?? { text, onText };
  const place = (point: Point, confirmed = true) =>
    onChange({ ...point, address: typed.text, confirmed, fromAddress: false });

  return (
    <Column>
      <AddressSearch label={label} {...typed} onPick={onChange} onFocus={onSearch} error={error} />
      <TrailMap
        label={t("place.map")}
        emptyMessage={t("place.noPin")}
        pin={value && { lat: value.lat, lon: value.lon, radiusM }}
        onPinMove={place}
      />
      <CoordinatesField
        value={value}
        onChange={place}
        hint={value ? t("place.dragHint") : undefined}
      />
    </Column>
  );
}
