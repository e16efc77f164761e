import { useNavigation } from "@react-navigation/native";
import type { BrandTotal, listBrandStatements } from "@shelftrail/domain/api/statements";
import { hasAmount } from "@shelftrail/domain/rules/billing";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { PagedList, Row, StatTile } from "../../components";
import { useSession, useTexts, type usePagedQuery } from "../../hooks";
import { OWN } from "../Brands/page";
import AmountTile from "./AmountTile";
import { useBillingList } from "./useBillingList";
import { useFigures } from "./useFigures";

interface Props {
  month: string;
  query: ReturnType<typeof usePagedQuery<typeof listBrandStatements>>;
}

export default function BrandsOfMonth({ month, query }: Props) {
  const t = useTexts("statements");
  const navigation = useNavigation();
  const { company } = useSession();
  const state = query.data?.pages[0];
  const { kinds, count, money } = useFigures(state);
  const { rows } = useBillingList<BrandTotal>({
    state,
    title: t("brand"),
    headingOf: ({ brand }) =>
      brand ? { name: brand } : { name: company.name, detail: t("ownWork") },
    onPress: ({ brandId }) =>
      navigation.navigate("BrandMonthScreen", { month, brandId: brandId ?? OWN }),
  });
  const { items, hasNextPage } = query;
  const total = (name: "billed" | "short" | "amountCents") => sumOf(items, (brand) => brand[name]);

  return (
    <PagedList
      {...rows}
      query={query}
      keyOf={({ brandId }) => brandId ?? OWN}
      header={
        items.length > 1 &&
        !hasNextPage && (
          <Row wrap>
            <StatTile compact label={kinds.billed} value={count(total("billed"))} />
            <StatTile compact label={kinds.short} value={count(total("short"))} />
            {items.some(hasAmount) && <AmountTile value={money(total("amountCents"))} />}
          </Row>
        )
      }
    />
  );
}
