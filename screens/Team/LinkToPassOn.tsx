import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { Platform, Share } from "react-native";
import { AppText, Button, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useTexts } from "../../hooks";

const canShare = () => Platform.OS !== "web" || "share" in navigator;

/** A link, with buttons to share and to copy it. `message` goes before it in the share sheet. */
export default function LinkToPassOn({ url, message }: { url: string; message?: string }) {
  const t = useTexts("team");
  const [copied, setCopied] = useState(false);
  const look = { variant: "outlined", compact: true, style: sharedStyles.fill } as const;
  return (
    <>
      <AppText variant="caption" selectable centred>
        {url}
      </AppText>
      <Row>
        {canShare() && (
          <Button
            {...look}
            icon="share-variant-outline"
            label={t("link.share")}
            // A browser rejects when its share sheet is dismissed.
            onPress={() =>
              Share.share({ message: message ? `${message}\n${url}` : url }).catch(() => {})
            }
          />
        )}
        <Button
          {...look}
          icon={copied ? "check" : "content-copy"}
          label={t(copied ? "link.copied" : "link.copy")}
          onPress={async () => setCopied(await setStringAsync(url))}
        />
      </Row>
    </>
  );
}
