import { StyleSheet } from "react-native";
import { colors, fontSizes, radii, sizes, spacing } from "./theme";

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  input: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
    minHeight: sizes.control,
    paddingHorizontal: 12,
  },
  inputText: { color: colors.text, fontSize: fontSizes.body },
  inputInvalid: { borderColor: colors.error, outlineColor: colors.error },
  inputDisabled: { backgroundColor: colors.screen, borderColor: colors.line },
});
