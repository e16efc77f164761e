import type { listStores, Store } from "@shelftrail/domain/api/stores";
import type { ReactNode } from "react";
import { AppText, Card, Column, PagedList, Pill, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTexts, type usePagedQuery } from "../../hooks";

interface Props {
  query: ReturnType<typeof usePagedQuery<typeof listStores>>;
  header?: ReactNode;
  onOpen(storeId: string): void;
}

export const referenceOf = ({ name, chain, code }: Store) =>
  [chain !== name && chain, code].filter(Boolean).join(" · ");

export default function StoreList({ query, header, onOpen }: Props) {
  const t = useTexts("stores");
  const reference = (store: Store) =>
    referenceOf(store) ? (
      <AppText variant="small" muted style={sharedStyles.shrink}>
        {referenceOf(store)}
      </AppText>
    ) : null;
  const address = (store: Store) => (
    <AppText variant="small" muted={!store.address} numberOfLines={2}>
      {store.address || t("noAddress")}
    </AppText>
  );
  const doubt = (store: Store) =>
    !store.pinConfirmed && (
      <Pill soft tone="waiting" icon="map-marker-question-outline" label={t("toConfirm")} />
    );

  return (
    <PagedList
      filtered
      query={query}
      header={header}
      keyOf={(store) => store.id}
      onPressItem={(store) => onOpen(store.id)}
      renderCard={(store) => (
        <Card gap={2} onPress={() => onOpen(store.id)}>
          <AppText variant="title">{store.name}</AppText>
          {address(store)}
          <Row spread>
            {reference(store)}
            {doubt(store)}
          </Row>
        </Card>
      )}
      columns={[
        {
          title: t("store"),
          flex: 1,
          render: (store) => (
            <Column gap={2} style={{ alignSelf: "stretch" }}>
              <AppText variant="small" bold>
                {store.name}
              </AppText>
              {reference(store)}
            </Column>
          ),
        },
        {
          title: t("address"),
          flex: 1,
          render: (store) => (
            <Column gap={spacing.xs} style={{ alignSelf: "stretch" }}>
              {address(store)}
              {!store.pinConfirmed && <Row>{doubt(store)}</Row>}
            </Column>
          ),
        },
      ]}
    />
  );
}
