import type { Step } from "@shelftrail/domain/api/steps";
import { EmptyState, Screen, Skeleton } from "../../../components";
import { useTexts } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import { useLastSeen, useProductLists } from "./kept";
import Shelf from "./Shelf";

interface Props {
  stop: Stop;
  templateId: string;
  step: Step;
}

/** A products step's own page, once the phone has read what it keeps for it. */
export default function ShelfPage(props: Props) {
  const t = useTexts("field");
  const products = useProductLists(props.stop).get(props.templateId);
  const lastSeen = useLastSeen(props.stop.store.id);
  if (products && !lastSeen.isPending)
    return <Shelf {...props} products={products} lastSeen={lastSeen.data} />;

  return (
    <Screen narrow title={props.step.label}>
      {products === null ? (
        <EmptyState
          icon="cloud-download-outline"
          tone="waiting"
          title={t("products.notHere")}
          message={t("products.notHereHint")}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
