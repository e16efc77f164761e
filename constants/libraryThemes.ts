import { DefaultTheme, type Theme } from "@react-navigation/native";
// By its other name, or with a type beside it, this import would bring in all of Paper.
import { DefaultTheme as MD3LightTheme } from "react-native-paper";
import { colors, fontSizes, tones } from "./theme";

const SYSTEM = { fontFamily: "System", letterSpacing: 0 };

export const paperTheme: typeof MD3LightTheme = {
  ...MD3LightTheme,
  roundness: 1,
  fonts: {
    ...MD3LightTheme.fonts,
    // A dialog's title, and a menu's entries.
    headlineSmall: { ...SYSTEM, fontSize: fontSizes.heading, fontWeight: "600", lineHeight: 26 },
    bodyLarge: { ...SYSTEM, fontSize: fontSizes.small, fontWeight: "400", lineHeight: 20 },
  },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.actionText,
    primaryContainer: tones.info.tint,
    onPrimaryContainer: colors.heading,
    secondary: colors.heading,
    secondaryContainer: tones.info.tint,
    onSecondaryContainer: colors.heading,
    background: colors.screen,
    surface: colors.card,
    surfaceVariant: colors.faintLine,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: "transparent",
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.actionText,
    background: colors.screen,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.error,
  },
};
