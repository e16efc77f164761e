import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, tones } from "../../constants/theme";
import { useIsOnline, useTexts } from "../../hooks";
import { useMediaSource } from "../../hooks/useMediaSource";
import Icon from "../basics/Icon";

interface Props {
  /** `/media/:id`, or the URI of a file on the device. */
  url: string;
  /** Empty for decoration. */
  label: string;
  thumb?: boolean;
  /** Shows the whole picture instead of filling the frame. */
  whole?: boolean;
  /** In place of the broken-picture mark. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function MediaImage({ url, label, thumb, whole, fallback, style }: Props) {
  const t = useTexts("common");
  const source = useMediaSource(url, thumb ? "thumb" : "full");
  // A new token or a regained connection is worth another try.
  const attempt = JSON.stringify([source, useIsOnline()]);
  const [failed, setFailed] = useState<string>();

  return (
    <View style={[sharedStyles.centred, styles.frame, !whole && styles.ground, style]}>
      {failed === attempt ? (
        (fallback ?? (
          <View accessible role="img" aria-label={t("media.unavailable")}>
            <Icon name="image-off-outline" size={28} color={colors.outline} />
          </View>
        ))
      ) : (
        <Image
          source={source}
          alt={label}
          accessibilityLabel={label}
          contentFit={whole ? "contain" : "cover"}
          recyclingKey={url}
          onError={() => setFailed(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  ground: { backgroundColor: tones.neutral.tint },
});
