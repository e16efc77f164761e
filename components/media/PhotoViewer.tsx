import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { Action } from "../../types/ui";
import AppText from "../basics/AppText";
import Button from "../basics/Button";
import IconButton from "../basics/IconButton";
import { Column, Row } from "../layout/Flow";
import Viewer from "../overlays/Viewer";
import MediaImage from "./MediaImage";
import Zoomable, { type Zoom } from "./Zoomable";

export interface ViewedPhoto {
  url: string;
  /** A small copy on the device, for its tile and for when the picture itself cannot be had. */
  thumbUrl?: string;
  caption?: string;
  detail?: string;
  /** Such as "Open the visit". The viewer closes first. */
  action?: Action;
}

interface Props {
  photos: readonly ViewedPhoto[];
  startAt?: number;
  onClose(): void;
  /** Given while there are more to load, and called on reaching the last photo. */
  onEndReached?(): void;
}

const ARROW_KEYS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export default function PhotoViewer({ photos, startAt = 0, onClose, onEndReached }: Props) {
  const t = useTexts("common");
  const zoom = useRef<Zoom>(null);
  const [wanted, setWanted] = useState(startAt);
  const last = photos.length - 1;
  const index = Math.min(wanted, last);

  function step(by: number) {
    setWanted(Math.max(0, Math.min(last, index + by)));
    if (index + by >= last) onEndReached?.();
  }

  const onKey = useEffectEvent(
    ({ key }: KeyboardEvent) => key in ARROW_KEYS && step(ARROW_KEYS[key]),
  );
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener("keydown", listener);
    return () => window.removeEventListener("keydown", listener);
  }, []);

  if (index < 0) return null;
  const { url, thumbUrl, caption, detail, action } = photos[index];
  const label = t("media.photo", { number: index + 1 });
  const picture = { label: caption ?? label, whole: true, style: StyleSheet.absoluteFill };

  return (
    <Viewer label={label} onClose={onClose}>
      <Row gap={0} style={styles.top}>
        <AppText variant="small" onFill style={sharedStyles.fill}>
          {t("media.position", {
            number: index + 1,
            total: `${photos.length}${onEndReached ? "+" : ""}`,
          })}
        </AppText>
        <IconButton
          onFill
          icon="magnify-minus-outline"
          label={t("media.zoomOut")}
          onPress={() => zoom.current?.by(0.5)}
        />
        <IconButton
          onFill
          icon="magnify-plus-outline"
          label={t("media.zoomIn")}
          onPress={() => zoom.current?.by(2)}
        />
        <IconButton onFill icon="close" label={t("close")} onPress={onClose} />
      </Row>
      <Zoomable key={url} ref={zoom} onSwipe={step}>
        <MediaImage
          {...picture}
          url={url}
          fallback={thumbUrl && <MediaImage {...picture} url={thumbUrl} />}
        />
      </Zoomable>
      <Row style={styles.bottom}>
        <IconButton
          onFill
          icon="chevron-left"
          label={t("previous")}
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <Column fill gap={spacing.xs} style={sharedStyles.centred}>
          {caption ? (
            <AppText bold centred onFill numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
          {detail ? (
            <AppText variant="small" centred onFill numberOfLines={3}>
              {detail}
            </AppText>
          ) : null}
          {action && (
            <Button
              {...action}
              compact
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          )}
        </Column>
        <IconButton
          onFill
          icon="chevron-right"
          label={t("next")}
          disabled={index === last}
          onPress={() => step(1)}
        />
      </Row>
    </Viewer>
  );
}

const styles = StyleSheet.create({
  top: { padding: spacing.xs, paddingLeft: spacing.lg },
  bottom: { padding: spacing.sm },
});
