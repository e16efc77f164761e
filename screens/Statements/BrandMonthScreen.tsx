import {
  exportBrandStatement,
  getBrandStatement,
  type BrandStatement,
  type StoreTotal,
} from "@shelftrail/domain/api/statements";
import { ownMissed } from "@shelftrail/domain/rules/billing";
import { folded } from "@shelftrail/domain/rules/folded";
import { useState } from "react";
import {
  AppText,
  DataList,
  Note,
  Row,
  Screen,
  SearchBox,
  StatTile,
  type Action,
} from "../../components";
import { useApiQuery, useDownload, useSession, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import { OWN } from "../Brands/page";
import ClientLinkDialog from "../Clients/ClientLinkDialog";
import AmountTile from "./AmountTile";
import MonthPill from "./MonthPill";
import StoreLinesDialog from "./StoreLinesDialog";
import { useBillingList } from "./useBillingList";
import { listed, useFigures } from "./useFigures";

/** With fewer, a store is found by eye. */
const STORES_TO_SEARCH = 10;

const branchOf = (store: StoreTotal) => listed(store.storeCode, store.storeAddress);

function Summary({ statement, adjusted }: { statement: BrandStatement; adjusted?: string }) {
  const t = useTexts("statements");
  const { kinds, count, billed, legend } = useFigures(statement);
  const amount = billed(statement);
  const { unpriced, reasons, voided } = statement;
  const missed = ownMissed(statement);
  const byReason = reasons.map(
    (own) => `${own.reason ?? t("otherReason")}\u00a0${count(own.count)}`,
  );
  const unbilled = [
    reasons.length > 0 && `${kinds.notDone}: ${listed(...byReason)}`,
    listed(
      missed !== 0 && `${kinds.missed}: ${count(missed)}`,
      voided !== 0 && `${kinds.voided}: ${count(voided)}`,
    ),
  ].filter(Boolean);

  return (
    <>
      <Row wrap>
        {(["billed", "extra", "short"] as const).map((kind) => (
          <StatTile
            key={kind}
            compact
            label={kinds[kind]}
            value={count(statement[kind])}
            tone={kind === "short" && statement.short > 0 ? "warning" : undefined}
          />
        ))}
        {amount && (
          <AmountTile
            value={amount}
            hint={unpriced > 0 ? t("unpriced", { count: unpriced }) : undefined}
          />
        )}
      </Row>
      {unbilled.length > 0 && <AppText variant="small">{unbilled.join("\n")}</AppText>}
      <AppText variant="caption" muted>
        {legend}
      </AppText>
      {adjusted && <Note tone="waiting" title={adjusted} message={t("adjustmentsHint")} />}
    </>
  );
}

export default function BrandMonthScreen({ route: { params } }: ScreenProps<"BrandMonthScreen">) {
  const t = useTexts("statements");
  const { company } = useSession();
  const { download, downloading } = useDownload();
  const asked = {
    month: params.month,
    brandId: params.brandId === OWN ? undefined : params.brandId,
  };
  const query = useApiQuery(getBrandStatement, { query: asked });
  const statement = query.data;
  const figures = useFigures(statement);
  const [search, setSearch] = useState("");
  const [opened, setOpened] = useState<StoreTotal>();
  const [linking, setLinking] = useState(false);
  const { rows, adjusted } = useBillingList<StoreTotal>({
    state: statement,
    title: t("store"),
    headingOf: (store) => ({ name: store.storeName, detail: branchOf(store) }),
    onPress: setOpened,
  });

  const all = statement?.stores ?? [];
  const words = folded(search).match(/\S+/g) ?? [];
  const stores = all.filter((store) =>
    words.every((word) =>
      folded(listed(store.storeName, store.chain, branchOf(store))).includes(word),
    ),
  );
  const save = (format: keyof typeof exportBrandStatement): Action => ({
    label: t(`brandFile.${format}`),
    icon: "download",
    busy: downloading === exportBrandStatement[format],
    onPress: () => download(exportBrandStatement[format], { query: asked }),
  });
  const brand =
    statement?.brandId && statement.brand
      ? { id: statement.brandId, name: statement.brand }
      : undefined;

  return (
    <Screen
      title={statement ? (statement.brand ?? company.name) : t("statement")}
      subtitle={statement && figures.month(statement.month)}
      badge={statement && <MonthPill state={statement} />}
      scroll={false}
      mainAction={statement && save("pdf")}
      menu={
        statement && [
          save("xlsx"),
          save("csv"),
          brand !== undefined && {
            label: t("link.action"),
            icon: "link-variant",
            onPress: () => setLinking(true),
          },
        ]
      }
    >
      <DataList
        {...rows}
        query={query}
        items={stores}
        keyOf={({ storeId }) => storeId}
        filtered={words.length > 0}
        empty={{ icon: "receipt-text-outline", title: t("nothing"), message: t("nothingHint") }}
        header={
          statement &&
          all.length > 0 && (
            <>
              <Summary statement={statement} adjusted={adjusted(statement)} />
              {all.length >= STORES_TO_SEARCH && (
                <SearchBox label={t("searchStores")} value={search} onChange={setSearch} />
              )}
            </>
          )
        }
      />
      {opened && statement && (
        <StoreLinesDialog
          statement={statement}
          store={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
      {linking && brand && <ClientLinkDialog brand={brand} onClose={() => setLinking(false)} />}
    </Screen>
  );
}
