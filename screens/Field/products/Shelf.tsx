import type { LastSeen, ObservedValue } from "@shelftrail/domain/api/observations";
import type { ListedProduct } from "@shelftrail/domain/api/products";
import type { Step } from "@shelftrail/domain/api/steps";
import { barcodeKey } from "@shelftrail/domain/rules/barcodes";
import { folded } from "@shelftrail/domain/rules/folded";
import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, Chip, Column, errorMessage, Row, Screen } from "../../../components";
import { sharedStyles } from "../../../constants/styles";
import { spacing } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { observedAt, type Stop } from "../../../services/outbox/stop";
import { hasWords } from "../hasWords";
import { detailsOf } from "./entry";
import EntryDialog from "./EntryDialog";
import ProductFinder from "./ProductFinder";
import ProductList, { ObservedContext } from "./ProductList";
import type { Audit } from "./ProductRow";
import ShelfActions from "./ShelfActions";
import { useEntry } from "./useEntry";
import { useNotation } from "./useNotation";

const SteadyChip = memo(Chip);

const matching = (products: ListedProduct[], search: string) =>
  search === ""
    ? products
    : products.filter(({ name, category, ean, code }) =>
        hasWords(folded([name, category, ean, code].join(" ")), barcodeKey(search)),
      );

interface Props {
  stop: Stop;
  templateId: string;
  step: Step;
  products: ListedProduct[];
  lastSeen: ReadonlyMap<string, LastSeen> | undefined;
}

/** The list of a products step, one row a product. */
export default function Shelf({ stop, templateId, step, products, lastSeen }: Props) {
  const t = useTexts("field");
  const outbox = useOutbox();
  const { spell } = useNotation();
  const at = useMemo(() => ({ templateId, stepId: step.id }), [templateId, step.id]);
  const { edited, typed, setEntry, type, dropDraft } = useEntry(stop, at, products);
  const [search, setSearch] = useState("");
  const [onlyLeft, setOnlyLeft] = useState(false);
  const [failure, setFailure] = useState<string>();

  const observed = observedAt(stop.visit, at);
  const isLeft = ({ id }: ListedProduct) => !observed.has(id);
  const left = products.filter(isLeft);
  const found = useMemo(() => matching(products, search), [products, search]);
  const following =
    edited && found.slice(found.indexOf(edited) + 1).find((each) => !onlyLeft || isLeft(each));

  const latest = useRef(stop);
  useEffect(() => void (latest.current = stop));
  const see = useCallback(
    (ids: string[], value: ObservedValue) =>
      outbox.observe(
        latest.current,
        at,
        ids.map((productId) => ({ productId, value })),
      ),
    [outbox, at],
  );
  const report = async (saving: Promise<void>) =>
    setFailure(await saving.then(() => undefined, errorMessage));

  const today = stop.visit.date;
  const audit = useMemo(
    (): Audit => ({
      asksPresence: step.fields?.includes("present") ?? false,
      details: detailsOf(step),
      today,
      spell,
      onSee: (id, value) => report(see([id], value)),
      onEdit: (productId) => setEntry({ productId }),
    }),
    [step, today, spell, see, setEntry],
  );
  const toggleOnlyLeft = useCallback(() => setOnlyLeft((on) => !on), []);
  const showScanned = useCallback((code: string) => {
    setOnlyLeft(false);
    setSearch(code);
  }, []);

  async function leaveEntry(seen: ObservedValue | undefined, goOn: boolean) {
    if (edited && seen) await see([edited.id], seen);
    setEntry(goOn && following ? { productId: following.id } : undefined);
    await dropDraft();
  }

  const markTheRest = useCallback(() => {
    const seen = observedAt(latest.current.visit, at);
    const ids = products.map(({ id }) => id).filter((id) => !seen.has(id));
    return report(see(ids, { present: audit.asksPresence }));
  }, [products, at, see, audit]);

  return (
    <Screen
      narrow
      scroll={false}
      title={step.label}
      failure={failure}
      footer={
        <ShelfActions
          asksPresence={audit.asksPresence}
          offersTheRest={left.length > 0 && search === ""}
          onTheRest={markTheRest}
        />
      }
    >
      <Column fill gap={spacing.xs} style={styles.content}>
        <ProductFinder {...{ products, search }} onSearch={setSearch} onScan={showScanned} />
        <Row spread wrap lineGap={0}>
          <SteadyChip label={t("products.onlyLeft")} selected={onlyLeft} onPress={toggleOnlyLeft} />
          <AppText
            variant="small"
            bold
            tone={left.length === 0 ? "success" : undefined}
            style={sharedStyles.shrink}
          >
            {t("products.progress", {
              seen: products.length - left.length,
              total: products.length,
            })}
          </AppText>
        </Row>
        <ObservedContext value={observed}>
          <ProductList
            key={search}
            products={onlyLeft ? found.filter(isLeft) : found}
            searched={search !== ""}
            {...{ lastSeen, audit }}
          />
        </ObservedContext>
      </Column>
      {edited && (
        <EntryDialog
          product={edited}
          value={observed.get(edited.id)}
          last={lastSeen?.get(edited.id)}
          audit={audit}
          typed={typed}
          isLast={!following}
          onType={type}
          onLeave={leaveEntry}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { marginTop: -spacing.xs } });
