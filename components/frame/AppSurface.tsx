import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { Platform, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { LOCALE_TAGS } from "@shelftrail/domain/language";
import { sharedStyles } from "../../constants/styles";
import { colors } from "../../constants/theme";
import { useLanguage } from "../../hooks";
import ToastHost from "../overlays/ToastHost";
import { KeyboardAvoidingView } from "./keyboard";
import OfflineStrip from "./OfflineStrip";

/** Keeps the whole app clear of the status bar, the home bar and the keyboard. */
export default function AppSurface({ children }: PropsWithChildren) {
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = LOCALE_TAGS[language];
  }, [language]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.surface}>
      <StatusBar style="dark" />
      <SafeAreaView style={sharedStyles.fill}>
        <OfflineStrip />
        {children}
        <ToastHost />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ surface: { backgroundColor: colors.card, flex: 1 } });
