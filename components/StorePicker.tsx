import {
  listStorePoints,
  listStores,
  MOST_STORE_POINTS,
  type FoundByCodes,
  type Store,
  type StoreFilter,
  type StorePoint,
} from "@shelftrail/domain/api/stores";
import type { Point } from "@shelftrail/domain/rules/geo";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../constants/styles";
import { spacing } from "../constants/theme";
import { useApiMutation, useIsWide, usePagedQuery, useTexts } from "../hooks";
import { useStorePoints } from "../hooks/useStores";
import {
  Awaited,
  Button,
  CheckboxField,
  Column,
  Dialog,
  errorMessage,
  IconButton,
  Note,
  PagedList,
  Row,
} from ".";
import ChainSelect from "./ChainSelect";
import { TrailMap } from "./map";
import StoreSearch from "./stores/StoreSearch";

const CODES_NAMED = 12;

interface Props {
  visible?: boolean;
  onClose(): void;
  /** The stores in the order in which they were chosen. `onClose` follows. */
  onPick(stores: StorePoint[]): void;
  /** Already added: shown as such, and not offered again. */
  takenIds?: Iterable<string>;
  /** How many more may be chosen. */
  most?: number;
  /** The route so far, drawn to help choose stores along it. */
  near?: readonly Point[];
}

function OpenPicker({ onClose, onPick, takenIds = [], most = MOST_STORE_POINTS, near }: Props) {
  const t = useTexts("stores");
  const wide = useIsWide();
  const [filter, setFilter] = useState<StoreFilter>({});
  const [onMap, setOnMap] = useState(false);
  const [chosen, setChosen] = useState<StorePoint[]>([]);
  const [failure, setFailure] = useState<string>();
  const [unmatched, setUnmatched] = useState("");
  const list = usePagedQuery(listStores, { query: filter });
  const points = useStorePoints(filter);
  const fetchAll = useApiMutation(listStorePoints, { invalidates: [] });
  const [taken] = useState(() => new Set(takenIds));
  const ticked = useMemo(() => new Set([...taken, ...chosen.map(({ id }) => id)]), [taken, chosen]);
  const total = points.query.data?.total ?? 0;

  function choose(stores: StorePoint[]) {
    setFailure(stores.length > most ? t("picker.tooMany", { count: most }) : undefined);
    if (stores.length <= most) setChosen(stores);
  }
  function toggle(store: StorePoint | undefined) {
    if (!store) return;
    if (ticked.has(store.id)) choose(chosen.filter(({ id }) => id !== store.id));
    else choose([...chosen, store]);
  }
  function choosePasted({ items, ...others }: FoundByCodes) {
    choose([...chosen, ...items.filter(({ id }) => !ticked.has(id))]);
    const remarks = (["unknown", "ambiguous"] as const).flatMap((why) => {
      const count = others[why].length;
      const codes =
        others[why].slice(0, CODES_NAMED).join(", ") + (count > CODES_NAMED ? "…" : ".");
      return count > 0 ? t(`picker.${why}`, { count, codes }) : [];
    });
    setUnmatched(remarks.join(" "));
  }
  const chooseAll = (within?: StoreFilter) =>
    fetchAll.mutate(
      {
        query: { ...filter, ...within, limit: Math.min(MOST_STORE_POINTS, most + taken.size + 1) },
      },
      {
        onSuccess: ({ items }) => choose([...chosen, ...items.filter(({ id }) => !ticked.has(id))]),
        onError: (error) => setFailure(errorMessage(error)),
      },
    );
  function finish() {
    onPick(chosen);
    onClose();
  }

  const row = (store: Store) => (
    <CheckboxField
      label={store.name}
      hint={
        taken.has(store.id)
          ? t("picker.taken")
          : [store.code, !store.name.includes(store.chain ?? "") && store.chain, store.address]
              .filter(Boolean)
              .join(" · ")
      }
      disabled={taken.has(store.id)}
      value={ticked.has(store.id)}
      onChange={() => toggle(store)}
    />
  );
  const bulk = { variant: "text", compact: true, disabled: fetchAll.isPending } as const;

  return (
    <Dialog
      large
      title={t("picker.title")}
      onClose={onClose}
      edited={chosen.length > 0}
      failure={failure}
      action={{
        label: chosen.length ? t("picker.add", { count: chosen.length }) : t("common:add"),
        disabled: chosen.length === 0,
        onPress: finish,
      }}
    >
      <Column fill gap={spacing.xs}>
        <Row wrap>
          <StoreSearch
            autoFocus={wide}
            chain={filter.chain}
            onSearch={(q) => setFilter({ ...filter, q: q || undefined })}
            onCodes={choosePasted}
            onError={(error) => setFailure(errorMessage(error))}
            style={styles.search}
          />
          <ChainSelect
            value={filter.chain}
            onChange={(chain) => setFilter({ ...filter, chain })}
            style={styles.chain}
          />
          {!wide && (
            <IconButton
              tone="info"
              icon={onMap ? "format-list-bulleted" : "map-outline"}
              label={t(onMap ? "showList" : "showMap")}
              onPress={() => setOnMap(!onMap)}
            />
          )}
        </Row>
        {unmatched ? <Note tone="warning" message={unmatched} /> : null}
        <Row spread gap={0}>
          <Row gap={0}>
            {total > 1 && (wide || !onMap) && (
              <Button
                {...bulk}
                label={t("picker.allMatching", { count: total })}
                onPress={() => chooseAll()}
              />
            )}
            {total > 1 && (wide || onMap) && (
              <Button
                {...bulk}
                label={t("picker.allInView")}
                onPress={() => chooseAll(points.area)}
              />
            )}
          </Row>
          {chosen.length > 0 && (
            <Button {...bulk} label={t("picker.none")} onPress={() => choose([])} />
          )}
        </Row>
        <View style={styles.panes}>
          {(wide || !onMap) && (
            <View style={sharedStyles.fill}>
              <PagedList
                query={list}
                keyOf={(store) => store.id}
                renderCard={row}
                filtered={Boolean(filter.q || filter.chain)}
                empty={{
                  icon: "storefront-outline",
                  title: t("empty.title"),
                  message: t("picker.empty"),
                }}
              />
            </View>
          )}
          {!wide && onMap && !points.query.data && (
            <View style={sharedStyles.fill}>
              <Awaited query={points.query} />
            </View>
          )}
          {(wide || (onMap && points.query.data)) && (
            <TrailMap
              {...points.map}
              fills
              label={t("mapOfStores")}
              routes={near && [{ id: "near", points: near }]}
              selectedIds={ticked}
              onPress={(id) => toggle(points.map.stores.find((store) => store.id === id))}
              style={styles.map}
            />
          )}
        </View>
      </Column>
    </Dialog>
  );
}

/** A dialog for choosing many stores by search, chain or map. It opens empty each time. */
export default function StorePicker({ visible = true, ...props }: Props) {
  return visible ? <OpenPicker {...props} /> : null;
}

const styles = StyleSheet.create({
  search: { flexBasis: 240, flexGrow: 3 },
  chain: { flexBasis: 180, flexGrow: 1 },
  panes: { flex: 1, flexDirection: "row", gap: spacing.lg },
  map: { flex: 1.3 },
});
