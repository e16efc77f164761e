import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Dialog, Touchable } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";

/** The QR code. A tap enlarges it, for a scratched screen or a weak camera. */
export default function DoorCode({ link }: { link: string }) {
  const t = useTexts("badge");
  const { width } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable label={t("enlarge")} onPress={() => setEnlarged(true)} style={styles.quietZone}>
        <QRCode value={link} size={144} />
      </Touchable>
      <Dialog
        visible={enlarged}
        title={t("qr")}
        message={t("qrHint")}
        onClose={() => setEnlarged(false)}
      >
        <View role="img" aria-label={t("qr")} style={[sharedStyles.centred, styles.quietZone]}>
          <QRCode value={link} size={Math.min(width - 90, 380)} />
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ quietZone: { padding: spacing.md } });
