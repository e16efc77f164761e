import { shallowEqual } from "react-redux";
import { ThumbnailGrid } from "../../../components";
import { useAppSelector, useTexts } from "../../../hooks";
import { usePhotoUrls } from "../../../hooks/usePhotoUrls";
import { stateOf } from "../../../services/outbox/format";

const TILE_WIDTH = 95;

interface Props {
  ids: string[];
  caption: string;
  /** Those that the office has hidden from clients. */
  hiddenIds?: string[];
  onRemove?(id: string): unknown;
}

/** A step's photos, each marked until the server has it. */
export default function StepPhotos({ ids, caption, hiddenIds, onRemove }: Props) {
  const t = useTexts("field");
  const urls = usePhotoUrls(ids);
  const unsent = useAppSelector(
    ({ outbox }) => outbox.items.filter(({ kind, id }) => kind === "photo" && ids.includes(id)),
    shallowEqual,
  );
  const upload = useAppSelector(({ outbox }) =>
    ids.includes(outbox.upload?.id ?? "") ? outbox.upload : null,
  );

  const photos = ids.flatMap((id, index) => {
    const url = urls[index];
    const item = unsent.find((each) => each.id === id);
    const status = hiddenIds?.includes(id)
      ? t("step.photoHidden")
      : item && t(stateOf(item) === "waiting" ? "step.photoWaiting" : "step.photoFailed");
    return url
      ? { id, url, caption, status, progress: upload?.id === id ? upload.fraction : undefined }
      : [];
  });
  return (
    <ThumbnailGrid
      photos={photos}
      tileWidth={TILE_WIDTH}
      onRemove={onRemove && ((index) => onRemove(photos[index].id))}
    />
  );
}
