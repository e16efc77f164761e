import type { BarcodeType } from "expo-camera";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Dialog, Note } from "..";
import { sharedStyles } from "../../constants/styles";
import { colors, radii } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { prepareDecoder } from "./decoder";
import LiveCamera from "./LiveCamera";
import TorchButton from "./TorchButton";
import type { CameraTrouble } from "./types";

interface Props {
  types: BarcodeType[];
  words: Record<"title" | "aim" | "foreign" | CameraTrouble, string>;
  /** Gives false for a code that means nothing here, and the scanner goes on. */
  onScan(code: string): boolean;
  onClose(): void;
}

export default function CodeScanner({ types, words, onScan, onClose }: Props) {
  const t = useTexts("field");
  const [trouble, setTrouble] = useState<CameraTrouble>();
  const [foreign, setForeign] = useState(false);
  const [torch, setTorch] = useState(false);
  const onPhone = Platform.OS !== "web";
  const settings = {
    label: t("checkIn.openSettings"),
    onPress() {
      onClose();
      return openSettings();
    },
  };

  return (
    <Dialog title={words.title} onClose={onClose}>
      {trouble ? (
        <Note
          tone="warning"
          message={words[trouble]}
          action={trouble === "denied" && onPhone && settings}
        />
      ) : (
        <>
          <View style={[sharedStyles.centred, styles.finder]}>
            <LiveCamera
              prepare={prepareDecoder}
              enableTorch={torch}
              barcodeScannerSettings={{ barcodeTypes: types }}
              onBarcodeScanned={({ data }) => setForeign(!onScan(data))}
              onTrouble={setTrouble}
            />
            <View style={[styles.sight, { aspectRatio: types.includes("qr") ? 1 : 2 }]} />
            {onPhone && (
              <View style={styles.torch}>
                <TorchButton on={torch} onChange={setTorch} />
              </View>
            )}
          </View>
          <Note tone={foreign ? "warning" : "info"} message={words[foreign ? "foreign" : "aim"]} />
        </>
      )}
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
  sight: { borderColor: colors.onFill, borderRadius: radii.dialog, borderWidth: 3, width: "70%" },
  torch: { bottom: 0, position: "absolute", right: 0 },
});
