import { getCoverageTotals } from "@shelftrail/domain/api/coverage";
import { addDays } from "@shelftrail/domain/rules/dates";
import { weekOf } from "@shelftrail/domain/rules/periods";
import { useState } from "react";
import { AppText, Card, Column, DataList, Screen, type Action } from "../../components";
import { spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useSession, useTexts, useToday } from "../../hooks";
import { useBrands } from "../../hooks/useBrands";
import type { ScreenProps } from "../../types/navigation";
import TwoLines from "../Reports/TwoLines";
import BrandDialog from "./BrandDialog";
import GapPills from "./GapPills";
import { OWN } from "./page";
import TallyBar from "./TallyBar";
import { useUnplanned } from "./useUnplanned";

export default function BrandsScreen({ navigation }: ScreenProps<"BrandsScreen">) {
  const t = useTexts("brands");
  const today = useToday();
  const format = useFormat();
  const week = weekOf(today);
  const { company } = useSession();
  const brands = useBrands();
  const thisWeek = useApiQuery(getCoverageTotals, { query: week });
  const ahead = weekOf(addDays(today, 7));
  const nextWeek = useApiQuery(getCoverageTotals, { query: ahead });
  const unplanned = useUnplanned(ahead).brands;
  const [adding, setAdding] = useState(false);
  const add: Action = { label: t("add"), icon: "plus", onPress: () => setAdding(true) };
  const open = ({ id }: { id: string }) => navigation.navigate("BrandScreen", { brandId: id });

  function rowOf(id: string, name: string, about: string) {
    const [tally, next] = [thisWeek, nextWeek].map(({ data }) =>
      data?.brands.find(({ brandId }) => (brandId ?? OWN) === id),
    );
    const lines = (tally ?? next)?.lines;
    const detail = [about, lines && t("lines.count", { count: lines })].filter(Boolean).join(" · ");
    const gap = unplanned.find(({ brandId }) => (brandId ?? OWN) === id);
    return { id, name, detail, tally, nextWeek: gap?.missing };
  }

  const rows = (brands.data ?? []).map(({ id, name, products: count }) =>
    rowOf(id, name, count > 0 ? t("products.count", { count }) : ""),
  );
  if (rows.length > 0) rows.push(rowOf(OWN, company.name, t("ownWork")));

  return (
    <Screen
      title={t("common:sections.brands")}
      subtitle={
        thisWeek.data?.lines
          ? `${t("common:fields.thisWeek")}: ${format.dayRange(week.from, week.to)}`
          : undefined
      }
      scroll={false}
      mainAction={rows.length > 0 && add}
    >
      <DataList
        query={{ ...brands, error: brands.error ?? thisWeek.error ?? nextWeek.error }}
        items={rows}
        keyOf={({ id }) => id}
        empty={{
          icon: "tag-outline",
          title: t("emptyTitle"),
          message: t("emptyMessage"),
          action: { ...add, label: t("addFirst") },
          secondAction: { label: t("openOwn"), onPress: () => open({ id: OWN }) },
        }}
        onPressItem={(row) => open(row)}
        columns={[
          {
            title: t("name"),
            flex: 3,
            render: ({ name, detail }) => <TwoLines bold first={name} second={detail} />,
          },
          {
            title: t("common:fields.thisWeek"),
            flex: 3,
            render: ({ tally }) => (tally ? <TallyBar tally={tally} /> : thisWeek.data && "–"),
          },
          { title: t("coverage.title"), flex: 3, render: (row) => <GapPills {...row} /> },
        ]}
        renderCard={(row) => (
          <Card gap={spacing.sm} onPress={() => open(row)}>
            <Column gap={2}>
              <AppText variant="title">{row.name}</AppText>
              {row.detail ? (
                <AppText variant="small" muted>
                  {row.detail}
                </AppText>
              ) : null}
            </Column>
            {row.tally && <TallyBar tally={row.tally} />}
            <GapPills {...row} />
          </Card>
        )}
      />
      {adding && (
        <BrandDialog
          onClose={() => setAdding(false)}
          onSaved={({ id }) => {
            setAdding(false);
            navigation.navigate("BrandScreen", { brandId: id, tab: "lines" });
          }}
        />
      )}
    </Screen>
  );
}
