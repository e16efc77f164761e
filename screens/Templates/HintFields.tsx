import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, errorMessage, FieldFrame, MediaImage, Row, TextField } from "../../components";
import { radii } from "../../constants/theme";
import { useServices, useTexts } from "../../hooks";
import { useUpload } from "../Documents/useUpload";
import type { StepFieldProps } from "./useTemplateForm";

export default function HintFields({ control, index }: StepFieldProps) {
  const t = useTexts("templates");
  const { photos } = useServices();
  const { urlOf, progress } = useUpload();
  const { field } = useController({ control, name: `steps.${index}.hintUrl` });
  const [failure, setFailure] = useState<string>();

  async function pick() {
    setFailure(undefined);
    const [photo] = await photos.pick("library", { limit: 1 });
    if (photo)
      field.onChange(await urlOf({ uri: photo.uri, name: "example.jpg", mime: "image/jpeg" }));
  }

  return (
    <>
      <TextField control={control} name={`steps.${index}.hint`} label={t("hint")} optional />
      <FieldFrame label={t("picture")} optional error={failure}>
        <Row>
          {field.value ? (
            <>
              <MediaImage thumb url={field.value} label={t("picture")} style={styles.picture} />
              <Button
                compact
                variant="text"
                label={t("removePicture")}
                onPress={() => field.onChange(null)}
              />
            </>
          ) : (
            <Button
              compact
              variant="outlined"
              icon="image-plus"
              label={t("choosePicture")}
              busy={progress !== undefined}
              onPress={() => pick().catch((error) => setFailure(errorMessage(error)))}
            />
          )}
        </Row>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.thumbnail, height: 72, width: 96 },
});
