import { BADGE_ID_LENGTH, plainBadgeId } from "@shelftrail/domain/rules/badge";
import { useState } from "react";
import { Keyboard } from "react-native";
import { Button, EmptyState, Screen, TextField } from "../../components";
import { useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import Scanner from "./Scanner";
import Verdict from "./Verdict";

export default function BadgeCheckScreen({ navigation, route }: ScreenProps<"BadgeCheckScreen">) {
  const t = useTexts("badge");
  const { id, token } = route.params ?? {};
  const [typed, setTyped] = useState(id ?? "");
  const [error, setError] = useState<string>();
  const [scanning, setScanning] = useState(false);
  const [checks, setChecks] = useState(0);

  function check(badge: { id: string; token: string | undefined }) {
    Keyboard.dismiss();
    setScanning(false);
    setError(undefined);
    setTyped(badge.id);
    setChecks(checks + 1);
    navigation.setParams(badge);
  }

  function checkTyped() {
    const plain = plainBadgeId(typed);
    if (plain.length === BADGE_ID_LENGTH) check({ id: plain, token: undefined });
    else setError(t("check.length", { length: BADGE_ID_LENGTH }));
  }

  function type(text: string) {
    setTyped(text);
    setError(undefined);
    if (id) navigation.setParams({ id: undefined, token: undefined });
  }

  return (
    <Screen
      narrow
      title={t("common:sections.badgeCheck")}
      mainAction={{
        label: t("scan.action"),
        icon: "qrcode-scan",
        onPress: () => setScanning(true),
      }}
    >
      <TextField
        label={t("id")}
        value={typed}
        onChange={type}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={20}
        onSubmitEditing={checkTyped}
        trailing={<Button variant="text" label={t("check.action")} onPress={checkTyped} />}
      />
      {id ? (
        <Verdict key={checks} id={id} token={token} />
      ) : (
        <EmptyState
          icon="badge-account-outline"
          title={t("check.title")}
          message={t("check.hint")}
        />
      )}
      {scanning && <Scanner onScan={check} onClose={() => setScanning(false)} />}
    </Screen>
  );
}
