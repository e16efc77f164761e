import { formatPoint, parsePoint } from "@shelftrail/domain/rules/coordinates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { SAME_SPOT_M } from "@shelftrail/domain/rules/pins";
import { useState } from "react";
import { useServices, useTexts } from "../hooks";
import { IconButton, TextField } from ".";

interface Props {
  value: Point | null | undefined;
  /** `confirmed` is false for a position that the device only knows roughly. */
  onChange(point: Point, confirmed: boolean): void;
  hint?: string;
}

/** A point as text that can be pasted over, with a button for the device's own position. */
export default function CoordinatesField({ value, onChange, hint }: Props) {
  const t = useTexts("stores");
  const { position } = useServices();
  const written = value ? formatPoint(value) : "";
  /** What was typed and what went wrong, for as long as the point is the one in `at`. */
  const [draft, setDraft] = useState<{ at: string; text: string; error?: string }>();
  const [locating, setLocating] = useState(false);
  const current = draft?.at === written ? draft : undefined;

  function type(text: string) {
    const point = parsePoint(text);
    const error = point || !text ? undefined : t("place.unreadable");
    setDraft({ at: point ? formatPoint(point) : written, text, error });
    if (point) onChange(point, true);
  }

  async function locate() {
    setLocating(true);
    const found = await position.locate(value ?? undefined);
    setLocating(false);
    if (found.status !== "found")
      return setDraft({ at: written, text: written, error: t(`place.${found.status}`) });
    const { lat, lon, accuracyM } = found.fix;
    setDraft(undefined);
    onChange({ lat, lon }, !found.approximate && (accuracyM ?? 0) <= SAME_SPOT_M);
  }

  return (
    <TextField
      label={t("place.coordinates")}
      placeholder={t("place.coordinatesPlaceholder")}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      value={current?.text ?? written}
      onChange={type}
      hint={hint}
      error={current?.error}
      trailing={
        <IconButton
          icon="crosshairs-gps"
          tone="info"
          label={t("place.myPosition")}
          busy={locating}
          onPress={locate}
        />
      }
    />
  );
}
