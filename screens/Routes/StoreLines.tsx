import { AppText, Card } from "../../components";
import { spacing } from "../../constants/theme";
import { useStoresByIds } from "../../hooks/useStores";
import StoreWords from "./StoreWords";

interface Props {
  title: string;
  stops: readonly { storeId: string; storeName: string }[];
}

/** Stops that are known by name. Their addresses follow once they are fetched. */
export default function StoreLines({ title, stops }: Props) {
  const stores = useStoresByIds(stops.map(({ storeId }) => storeId)).data;
  return (
    <Card gap={spacing.sm}>
      <AppText variant="small" bold muted role="heading" aria-level={3}>
        {title}
      </AppText>
      {stops.map(({ storeId, storeName }, index) => (
        <StoreWords
          key={index}
          name={storeName}
          address={stores?.find(({ id }) => id === storeId)?.address}
        />
      ))}
    </Card>
  );
}
