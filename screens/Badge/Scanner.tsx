import { readDoorLink } from "@shelftrail/domain/rules/badge";
import { useMutation } from "@tanstack/react-query";
import { Camera, CameraView } from "expo-camera";
import { openSettings } from "expo-linking";
import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Dialog, Note, Spinner } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, radii } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { prepareQrDecoder } from "./qrDecoder";

async function mayUseCamera() {
  const [{ granted }] = await Promise.all([
    Camera.requestCameraPermissionsAsync(),
    prepareQrDecoder(),
  ]);
  return granted;
}

interface Props {
  onScan(badge: { id: string; token: string }): void;
  onClose(): void;
}

export default function Scanner({ onScan, onClose }: Props) {
  const t = useTexts("badge");
  const { mutate: start, data: allowed, isError } = useMutation({ mutationFn: mayUseCamera });
  const [trouble, setTrouble] = useState<"noCamera" | "notABadge">();
  useEffect(() => start(), [start]);

  function read({ data }: { data: string }) {
    const badge = readDoorLink(data);
    if (badge) onScan(badge);
    else setTrouble("notABadge");
  }

  function goToSettings() {
    onClose();
    return openSettings();
  }

  function view() {
    if (isError || trouble === "noCamera")
      return <Note tone="warning" message={t("scan.noCamera")} />;
    if (allowed === false) {
      const settings = Platform.OS !== "web" && {
        label: t("scan.settings"),
        onPress: goToSettings,
      };
      return <Note tone="warning" message={t("scan.denied")} action={settings} />;
    }
    return (
      <>
        <View style={[sharedStyles.centred, styles.finder]}>
          {allowed && (
            <CameraView
              facing="back"
              barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
              onBarcodeScanned={read}
              onMountError={() => setTrouble("noCamera")}
              style={StyleSheet.absoluteFill}
            />
          )}
          {allowed ? <View style={styles.sight} /> : <Spinner color={colors.onFill} />}
        </View>
        <Note tone={trouble && "warning"} message={t(trouble ? "scan.notABadge" : "scan.aim")} />
      </>
    );
  }

  return (
    <Dialog title={t("scan.action")} onClose={onClose}>
      {view()}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  finder: {
    aspectRatio: 1,
    backgroundColor: colors.viewer,
    borderRadius: radii.thumbnail,
    overflow: "hidden",
  },
  sight: {
    aspectRatio: 1,
    borderColor: colors.onFill,
    borderRadius: radii.dialog,
    borderWidth: 3,
    width: "70%",
  },
});
