import { fileEmpty, mediaType } from "@shelftrail/domain/api/media";
import { tooLarge } from "@shelftrail/domain/api/problems";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import {
  AppText,
  errorMessage,
  FieldFrame,
  IconButton,
  IconDisc,
  MediaImage,
  Row,
  SourceTiles,
  Words,
} from "../../components";
import { radii, spacing, tones } from "../../constants/theme";
import { useFormat, useIsWide, useServices, useTexts } from "../../hooks";
import type { LocalFile } from "../../services/api/client";

/** Its `uri` is on the device, or is the `/media/:id` of a file that the server has. */
export interface ChosenFile extends LocalFile {
  bytes?: number;
}

interface Props {
  value: ChosenFile | null;
  /** `title` is what the file's name suggests. */
  onChange(file: ChosenFile | null, title?: string): void;
  hint?: string;
  error?: string;
  disabled: boolean;
}

/** Refuses at once what the server would refuse only after the whole upload. */
async function pickFile(): Promise<ChosenFile | undefined> {
  const { assets } = await getDocumentAsync({ type: [...mediaType.options], base64: false });
  if (!assets) return undefined;
  const [{ uri, name, size, mimeType }] = assets;
  if (size === 0) throw fileEmpty();
  if (size && size > LIMITS.fileMb * MEGABYTE) throw tooLarge({ limitMb: LIMITS.fileMb });
  return { uri, name, bytes: size, mime: mimeType || "application/octet-stream" };
}

export default function FileChoice({ value, onChange, hint, error, disabled }: Props) {
  const t = useTexts("documents");
  const format = useFormat();
  const { photos } = useServices();
  const [refusal, setRefusal] = useState<string>();
  // There the camera and the gallery would open the same file chooser.
  const atDesk = useIsWide() && Platform.OS === "web";

  async function pick(source: "file" | "camera" | "library") {
    setRefusal(undefined);
    if (source === "file") {
      const file = await pickFile();
      return file && onChange(file, file.name.replace(/\.\w+$/, "").replace(/_+/g, " "));
    }
    const [photo] = await photos.pick(source, { limit: 1 });
    if (photo) onChange({ uri: photo.uri, name: t("common:media.picture"), mime: "image/jpeg" });
  }

  return (
    <FieldFrame
      label={t("common:media.file")}
      hint={hint ?? t("editor.fileHint", { limit: LIMITS.fileMb })}
      error={refusal ?? error}
    >
      {value ? (
        <Row gap={12} style={styles.chosen}>
          <Row fill wrap gap={12} lineGap={4}>
            {value.mime.startsWith("image/") ? (
              <MediaImage thumb url={value.uri} label="" style={styles.picture} />
            ) : (
              <IconDisc name="file-document-outline" size={PICTURE_PX} />
            )}
            <Words>
              <AppText variant="small" bold numberOfLines={3}>
                {value.name}
              </AppText>
              {value.bytes ? (
                <AppText variant="small" muted>
                  {format.bytes(value.bytes)}
                </AppText>
              ) : null}
            </Words>
          </Row>
          <IconButton
            icon="close"
            tone="neutral"
            label={t("editor.changeFile")}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <SourceTiles
          sources={atDesk ? ["file"] : ["file", "camera", "library"]}
          onPick={(source) => pick(source).catch((failure) => setRefusal(errorMessage(failure)))}
        />
      )}
    </FieldFrame>
  );
}

const PICTURE_PX = 60;

const styles = StyleSheet.create({
  chosen: { backgroundColor: tones.info.tint, borderRadius: radii.card, padding: spacing.sm },
  picture: { borderRadius: radii.thumbnail, height: PICTURE_PX, width: PICTURE_PX },
});
