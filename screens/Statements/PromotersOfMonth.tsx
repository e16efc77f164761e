import { useNavigation } from "@react-navigation/native";
import type { listPromoterStatements, PromoterTotal } from "@shelftrail/domain/api/statements";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { AppText, PagedList, Row, StatTile, type TableColumn } from "../../components";
import { useFormat, useTexts, type usePagedQuery } from "../../hooks";
import AmountTile from "./AmountTile";
import FigureCard, { RowHeading } from "./FigureCard";
import { useEffortWords } from "./useEffortWords";
import { listed, useFigures } from "./useFigures";

interface Props {
  month: string;
  query: ReturnType<typeof usePagedQuery<typeof listPromoterStatements>>;
}

export default function PromotersOfMonth({ month, query }: Props) {
  const t = useTexts("statements");
  const navigation = useNavigation();
  const format = useFormat();
  const state = query.data?.pages[0];
  const { count, money, earned, bases } = useFigures(state);
  const words = useEffortWords(state);
  const open = ({ promoterId }: PromoterTotal) =>
    navigation.navigate("PromoterMonthScreen", { month, promoterId });
  const headingOf = (row: PromoterTotal) => ({
    name: row.promoterName,
    detail: words.caveats(row),
    adjusted: row.adjustments ? listed(t("adjustments"), words.change(row.adjustments)) : undefined,
  });

  const figure = (title: string, width: number, render: (row: PromoterTotal) => string) => ({
    title,
    width,
    render,
    end: true,
  });
  const columns: TableColumn<PromoterTotal>[] = [
    { title: t("common:role.promoter"), render: (row) => <RowHeading {...headingOf(row)} /> },
    figure(t("days"), 50, ({ days }) => count(days)),
    figure(t("absent"), 66, ({ absentDays }) => count(absentDays)),
    figure(t("visitsDone"), 80, ({ visitsDone }) => count(visitsDone)),
    figure(t("inStore"), 96, ({ minutesInStore }) => words.duration(minutesInStore)),
    figure("Km", 66, ({ km }) => format.amount(km)),
  ];
  const isPaid = query.items.some(earned);
  const total = (name: "visitsDone" | "km" | "amountCents") =>
    sumOf(query.items, (row) => row[name] ?? 0);
  if (isPaid) columns.push(figure(t("amount"), 104, (row) => earned(row) ?? "–"));
  const used = new Set(query.items.flatMap(({ km, distanceBasis }) => (km ? distanceBasis : [])));
  const basis = used.size > 1 ? "mixed" : [...used].at(0);

  return (
    <PagedList
      query={query}
      keyOf={({ promoterId }) => promoterId}
      empty={{
        icon: "account-group-outline",
        title: t("noPromoters"),
        message: t("noPromotersHint"),
      }}
      columns={columns}
      onPressItem={open}
      renderCard={(row) => (
        <FigureCard {...headingOf(row)} amount={earned(row)} onPress={() => open(row)}>
          {listed(t("dayCount", { count: row.days }), words.work(row))}
        </FigureCard>
      )}
      header={
        <>
          {query.items.length > 1 && !query.hasNextPage && (
            <Row wrap>
              <StatTile compact label={t("visitsDone")} value={count(total("visitsDone"))} />
              <StatTile compact label="Km" value={count(total("km"))} />
              {isPaid && <AmountTile value={money(total("amountCents"))} />}
            </Row>
          )}
          {basis && (
            <AppText variant="caption" muted>
              {t("kmNote", { basis: bases[basis].toLowerCase() })}
            </AppText>
          )}
        </>
      }
    />
  );
}
