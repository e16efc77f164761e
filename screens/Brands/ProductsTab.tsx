import { useNavigation } from "@react-navigation/native";
import { listProducts, type Product } from "@shelftrail/domain/api/products";
import { Card, Column, Note, PagedList, Pill, Row, SearchBox } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { usePagedQuery, useTexts } from "../../hooks";
import TwoLines from "../Reports/TwoLines";
import { filterOf, useTemplatesOf, type TabProps } from "./page";
import type { BrandActions } from "./useBrandActions";

export default function ProductsTab({
  brand,
  params: { q },
  setParams,
  can,
}: TabProps & { can: BrandActions }) {
  const t = useTexts("brands");
  const navigation = useNavigation();
  const query = usePagedQuery(listProducts, { query: { ...filterOf(brand), q } });
  const unasked = useTemplatesOf(brand).data?.every(({ steps }) =>
    steps.every(({ type }) => type !== "products"),
  );
  const makeAudit = () =>
    navigation.navigate("TemplateEditorScreen", { example: "shelfAudit", brand: brand?.name });

  const named = ({ name, competitor }: Product, detail?: string) => (
    <Row wrap lineGap={4}>
      <Column style={sharedStyles.shrink}>
        <TwoLines bold first={name} second={detail} />
      </Column>
      {competitor && <Pill soft tone="waiting" label={t("products.competitor")} />}
    </Row>
  );

  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      header={
        Boolean(q || query.items.length) && (
          <>
            {unasked && (
              <Note
                message={t("products.unasked")}
                action={{ label: t("products.makeAudit"), onPress: makeAudit }}
              />
            )}
            <SearchBox
              label={t("products.search")}
              value={q}
              onChange={(text) => setParams({ q: text || undefined })}
            />
          </>
        )
      }
      filtered={Boolean(q)}
      empty={{
        icon: "barcode",
        title: t("products.emptyTitle"),
        message: t("products.emptyMessage"),
        action: can.pasteProducts,
        secondAction: can.importProducts,
      }}
      onPressItem={can.editProduct}
      columns={[
        { title: t("name"), flex: 4, render: (product) => named(product) },
        { title: t("products.category"), flex: 2, render: ({ category }) => category ?? "–" },
        { title: t("products.ean"), flex: 1.7, render: ({ ean }) => ean ?? "–" },
        { title: t("products.code"), flex: 1.2, render: ({ code }) => code ?? "–" },
        {
          title: t("products.chains"),
          flex: 2.5,
          render: ({ chains }) => chains.join(", ") || t("products.everyStore"),
        },
      ]}
      renderCard={(product) => (
        <Card onPress={() => can.editProduct(product)}>
          {named(
            product,
            [product.category, product.ean, ...product.chains].filter(Boolean).join(" · "),
          )}
        </Card>
      )}
    />
  );
}
