import type { VisitDetail } from "@shelftrail/domain/api/history";
import { useTexts } from "../../hooks";
import type { Deciding } from "./DecisionDialog";
import { storeLabel } from "./storeLabel";
import { usePhotoWords } from "./usePhotoWords";

/** A visit's photos for a grid and the viewer, each with its own time. */
export function useViewedPhotos(
  {
    photos,
    date,
    storeName,
    storeBranch,
  }: Pick<VisitDetail, "photos" | "date" | "storeName" | "storeBranch">,
  onDecide?: (deciding: Deciding) => void,
) {
  const t = useTexts("reports");
  const words = usePhotoWords();
  return photos.map((photo) => {
    const kind = photo.hidden ? "show_photo" : "hide_photo";
    return {
      ...photo,
      caption: photo.label,
      detail: `${storeLabel(storeName, storeBranch)}\n${words.inFull(photo)}`,
      status: photo.hidden ? t("photo.hidden") : words.when(photo, date),
      action: onDecide && {
        label: t(`decide.${kind}`),
        onPress: () => onDecide({ kind, mediaId: photo.id }),
      },
    };
  });
}
