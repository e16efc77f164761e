import { nativeApplicationVersion } from "expo-application";
import Constants from "expo-constants";
import { AppText } from "../../components";
import { useTexts } from "../../hooks";

export default function VersionLine() {
  const t = useTexts("account");
  return (
    <AppText variant="caption" muted centred>
      {t("version", { version: Constants.expoConfig?.version ?? nativeApplicationVersion })}
    </AppText>
  );
}
