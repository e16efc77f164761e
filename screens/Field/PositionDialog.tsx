import { Dialog, IconDisc } from "../../components";
import { useServices, useTexts } from "../../hooks";
import { useOnForeground } from "../../hooks/useOnForeground";
import type { Fix, PositionResult } from "../../services/position";

interface Props {
  result: PositionResult;
  onRetry(): unknown;
  /** Checks in with what there is. */
  onAccept(fix: Fix | null): unknown;
  onClose(): void;
}

export default function PositionDialog({ result, onRetry, onAccept, onClose }: Props) {
  const t = useTexts("field");
  const { isAllowed, openSettings } = useServices().position;
  const cause = result.status === "found" ? "approximate" : result.status;
  const fix = result.status === "found" ? result.fix : null;
  const mendedInSettings = cause === "denied" || cause === "approximate";

  useOnForeground(async () => cause !== "no_fix" && (await isAllowed()) && onRetry());

  return (
    <Dialog
      onClose={onClose}
      leading={<IconDisc name="map-marker-off-outline" tone="warning" />}
      title={t(`checkIn.${cause}.title`)}
      message={t(
        cause === "denied" && !openSettings
          ? "checkIn.deniedInBrowser"
          : `checkIn.${cause}.message`,
      )}
      action={
        mendedInSettings && openSettings
          ? { label: t("checkIn.openSettings"), onPress: openSettings }
          : { label: t("common:retry"), onPress: onRetry }
      }
      secondAction={
        fix || cause === "no_fix"
          ? {
              label: t(fix ? "checkIn.anyway" : "checkIn.withoutPosition"),
              onPress: () => onAccept(fix),
            }
          : undefined
      }
    />
  );
}
