import type { Step } from "@shelftrail/domain/api/templates";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, MediaImage, PhotoViewer, Row, Touchable } from "..";
import { sharedStyles } from "../../constants/styles";
import { radii, sizes } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useKeptPictures } from "../../hooks/useKeptFile";

/** The office's advice on a step, and its example picture. */
export default function StepHint({ hint, hintUrl }: Pick<Step, "hint" | "hintUrl">) {
  const t = useTexts("field");
  const [url] = useKeptPictures(hintUrl ? [hintUrl] : [], "full");
  const [viewing, setViewing] = useState(false);
  const caption = t("step.example");

  return (
    <Row>
      {url ? (
        <Touchable label={caption} onPress={() => setViewing(true)}>
          <MediaImage url={url} label="" thumb style={styles.picture} />
        </Touchable>
      ) : null}
      <AppText variant="small" muted style={sharedStyles.fill}>
        {hint || caption}
      </AppText>
      {viewing && url ? (
        <PhotoViewer photos={[{ url, caption, detail: hint }]} onClose={() => setViewing(false)} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.thumbnail, height: sizes.bar, width: sizes.bar },
});
