import { openSettings } from "expo-linking";
import { useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText, Button, IconButton, MediaImage, Note, Row, Spinner, Touchable } from "..";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import Viewer from "../overlays/Viewer";
import TorchButton from "./TorchButton";
import type { CameraTrouble, Shutter } from "./types";
import Viewfinder from "./Viewfinder";

interface Props {
  title: string;
  /** Such as "2 of 5 photos". */
  tally: string;
  lastUrl?: string | null;
  /** Why the last picture was not saved. */
  failure?: string;
  /** Resolves once the picture is stored, or could not be. */
  onShot(uri: string, takenAt: string): Promise<unknown>;
  /** The way out when this camera does not start. */
  onSystemCamera(): unknown;
  onClose(): void;
}

/** Takes photos one after another without leaving the app, which Android might then kill. */
export default function PhotoCamera(props: Props) {
  const { title, tally, lastUrl, failure, onShot, onSystemCamera, onClose } = props;
  const t = useTexts("field");
  const shutter = useRef<Shutter>(null);
  const shooting = useRef<Promise<void>>(null);
  const [camera, setCamera] = useState<{ hasTorch: boolean }>();
  const [trouble, setTrouble] = useState<CameraTrouble>();
  const [torch, setTorch] = useState(false);
  const [shot, setShot] = useState<"busy" | "failed">();

  async function shoot() {
    setShot("busy");
    const takenAt = new Date().toISOString();
    const uri = await shutter.current?.take().catch(() => undefined);
    if (uri) await onShot(uri, takenAt);
    setShot(uri ? undefined : "failed");
    shooting.current = null;
  }

  /** Stopping the camera would drop a picture that it is still taking. */
  async function close() {
    await shooting.current;
    onClose();
  }

  const inBrowser = Platform.OS === "web";
  const settings = { label: t("checkIn.openSettings"), onPress: () => close().then(openSettings) };
  const troubleNotes = {
    denied: {
      message: t(inBrowser ? "camera.deniedInBrowser" : "camera.denied"),
      action: !inBrowser && settings,
    },
    broken: {
      message: t("camera.broken"),
      action: { label: t("camera.useSystem"), onPress: onSystemCamera },
    },
  } as const;
  const complaint = shot === "failed" ? t("camera.shotFailed") : failure;
  const isLive = camera !== undefined && !trouble;

  return (
    <Viewer label={t("common:media.camera")} onClose={close}>
      <Row gap={0} style={styles.top}>
        <AppText bold onFill numberOfLines={2} style={sharedStyles.fill}>
          {title}
        </AppText>
        {isLive && camera.hasTorch && <TorchButton on={torch} onChange={setTorch} />}
        <IconButton onFill icon="close" label={t("common:close")} onPress={close} />
      </Row>
      <View style={[sharedStyles.fill, sharedStyles.centred]}>
        {!trouble && (
          <View style={[sharedStyles.centred, inBrowser ? StyleSheet.absoluteFill : styles.frame]}>
            {!camera && <Spinner color={colors.onFill} />}
            <Viewfinder ref={shutter} torch={torch} onReady={setCamera} onTrouble={setTrouble} />
          </View>
        )}
        <View style={[styles.notes, !trouble && styles.overPicture]}>
          {trouble && <Note tone="warning" title={t("camera.off")} {...troubleNotes[trouble]} />}
          {complaint ? <Note tone="error" message={complaint} /> : null}
        </View>
      </View>
      <AppText variant="small" centred onFill aria-live="polite" style={styles.tally}>
        {tally}
      </AppText>
      <Row style={styles.bottom}>
        <View style={sharedStyles.fill}>
          {lastUrl ? <MediaImage url={lastUrl} label="" thumb style={styles.last} /> : null}
        </View>
        <Touchable
          label={t("camera.shoot")}
          disabled={!isLive}
          aria-busy={shot === "busy"}
          onPress={() => (shooting.current ??= shoot())}
          style={[styles.ring, !isLive && styles.idle]}
        >
          <View style={[sharedStyles.centred, styles.shutter]}>
            {shot === "busy" && <Spinner />}
          </View>
        </Touchable>
        <View style={styles.end}>
          <Button compact label={t("common:done")} onPress={close} />
        </View>
      </Row>
    </Viewer>
  );
}

const styles = StyleSheet.create({
  top: { padding: spacing.xs, paddingLeft: spacing.lg },
  // The shape of a phone's picture, so that all of it is seen.
  frame: { aspectRatio: 3 / 4, maxHeight: "100%", width: "100%" },
  notes: { gap: spacing.sm, maxWidth: 480, paddingHorizontal: spacing.md, width: "100%" },
  overPicture: { bottom: spacing.md, position: "absolute" },
  tally: { paddingTop: spacing.sm },
  bottom: {
    alignSelf: "center",
    maxWidth: 480,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    width: "100%",
  },
  last: { borderRadius: radii.thumbnail, height: sizes.bar, width: sizes.bar },
  ring: { borderColor: colors.onFill, borderRadius: radii.round, borderWidth: 4, padding: 4 },
  shutter: { backgroundColor: colors.onFill, borderRadius: radii.round, height: 58, width: 58 },
  idle: { opacity: 0.45 },
  end: { alignItems: "flex-end", flex: 1 },
});
