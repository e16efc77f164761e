import { useEffect, useEffectEvent, type PropsWithChildren } from "react";
import { AppState, BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { Button, Logo, ScrollArea } from "../../../components";
import { useHasLayers } from "../../../components/overlays/layers";
import { APP_NAME } from "../../../constants/env";
import { sharedStyles } from "../../../constants/styles";
import { colors, spacing } from "../../../constants/theme";
import { useServices, useSignOut, useTexts } from "../../../hooks";
import { useLock } from "../../../hooks/useLock";
import { PinPad } from "./PinPad";
import { usePinCheck } from "./usePinCheck";

function Unlock() {
  const t = useTexts("account");
  const { lock, biometrics } = useServices();
  const offered = useLock().biometrics;
  const signOut = useSignOut({ title: t("lock.forgotTitle"), message: t("lock.forgotMessage") });
  const checkPin = usePinCheck(lock.unlock);

  async function scan() {
    if (await biometrics.check(APP_NAME, t("common:cancel")).catch(() => false)) lock.unlock();
  }
  const greet = useEffectEvent(() => offered && scan());

  useEffect(() => {
    Keyboard.dismiss();
    void greet();
    const back = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => back.remove();
  }, []);

  return (
    <ScrollArea
      style={[StyleSheet.absoluteFill, styles.cover]}
      contentContainerStyle={[sharedStyles.centred, styles.content]}
    >
      <Logo size={56} />
      <PinPad
        prompt={t("lock.enter")}
        onEnter={checkPin}
        extraKey={
          offered ? { icon: "fingerprint", label: t("lock.biometrics"), onPress: scan } : undefined
        }
      />
      <Button variant="text" label={t("lock.forgot")} onPress={signOut} />
    </ScrollArea>
  );
}

/** Covers the app while it is locked. The screens stay mounted beneath, with all that was typed. */
export default function LockCover({ children }: PropsWithChildren) {
  const { lock } = useServices();
  const { locked } = useLock();
  // A browser keeps its screen reader within a dialog by itself.
  const underLayer = useHasLayers() && Platform.OS !== "web";

  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => {
      if (state === "background") lock.leave();
      if (state === "active") lock.resume();
    });
    return () => watch.remove();
  }, [lock]);

  return (
    <View style={sharedStyles.fill}>
      <View aria-hidden={locked || underLayer} collapsable={false} style={sharedStyles.fill}>
        {children}
      </View>
      {locked && <Unlock />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.card },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
