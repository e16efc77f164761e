import { getBrand } from "@shelftrail/domain/api/brands";
import { StyleSheet } from "react-native";
import { Awaited, Screen, SegmentedField } from "../../components";
import { useApiQuery, useSession, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import CoverageTab from "./CoverageTab";
import LinesTab from "./LinesTab";
import { OWN, type TabProps } from "./page";
import ProductsTab from "./ProductsTab";
import { useBrandActions } from "./useBrandActions";
import { useCoverage } from "./useCoverage";

const TABS = ["coverage", "lines", "products"] as const;

function BrandPage(page: TabProps) {
  const t = useTexts("brands");
  const { company } = useSession();
  const { brand, params, setParams } = page;
  const tab = TABS.find((name) => name === params.tab) ?? "coverage";
  const coverage = useCoverage(page);
  const { dialog, ...can } = useBrandActions(page);

  const { menu, ...buttons } = {
    coverage: { mainAction: coverage.plan, menu: [can.addLines, can.importLines] },
    lines: { mainAction: can.addLines, menu: [can.importLines, can.endLines] },
    products: {
      mainAction: can.addProduct,
      menu: [can.pasteProducts, can.importProducts, ...can.exportProducts],
    },
  }[tab];

  return (
    <Screen
      title={(brand ?? company).name}
      subtitle={brand ? undefined : t("ownWork")}
      scroll={false}
      {...buttons}
      menu={[...menu, ...can.ofBrand]}
    >
      <SegmentedField
        hideLabel
        label={t("show")}
        options={TABS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={tab}
        onChange={(chosen) => setParams({ tab: chosen, q: undefined })}
        style={styles.tabs}
      />
      {tab === "coverage" && <CoverageTab {...page} can={can} coverage={coverage} />}
      {tab === "lines" && <LinesTab {...page} can={can} />}
      {tab === "products" && <ProductsTab {...page} can={can} />}
      {dialog}
    </Screen>
  );
}

export default function BrandScreen({ navigation, route: { params } }: ScreenProps<"BrandScreen">) {
  const t = useTexts("brands");
  const own = params.brandId === OWN;
  const query = useApiQuery(getBrand, { params: { id: params.brandId } }, { enabled: !own });
  const brand = own ? null : query.data;
  if (brand !== undefined)
    return <BrandPage brand={brand} params={params} setParams={navigation.setParams} />;
  return (
    <Screen title={t("brand")}>
      <Awaited query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { maxWidth: 480 },
});
