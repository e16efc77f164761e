import { listContracts, type Contract } from "@shelftrail/domain/api/contracts";
import { AppText, Card, Column, PagedList, Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, usePagedQuery, useTexts, useToday } from "../../hooks";
import TwoLines from "../Reports/TwoLines";
import LineFilters from "./LineFilters";
import { filterOf, type TabProps } from "./page";
import SurplusNote from "./SurplusNote";
import type { BrandActions } from "./useBrandActions";
import { useLineWords } from "./useLineWords";

export default function LinesTab({ can, ...page }: TabProps & { can: BrandActions }) {
  const t = useTexts("brands");
  const format = useFormat();
  const words = useLineWords();
  const today = useToday();
  const { chain, q } = page.params;
  const query = usePagedQuery(listContracts, { query: { ...filterOf(page.brand), chain, q } });
  const filtered = Boolean(chain || q);

  const store = (line: Contract) => (
    <TwoLines bold first={line.storeName} second={words.place(line)} />
  );
  const dates = (line: Contract) => (
    <Row wrap gap={spacing.xs}>
      <AppText variant="small">{words.dates(line)}</AppText>
      {line.endsOn && line.endsOn < today ? (
        <Pill soft label={t("lines.ended")} />
      ) : (
        !line.storeActive && <Pill soft tone="warning" label={t("lines.storeInactive")} />
      )}
    </Row>
  );
  const visit = (line: Contract) =>
    [format.duration(line.plannedMin), words.price(line)].filter(Boolean).join(" · ");

  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      header={
        (filtered || query.items.length > 0) && (
          <>
            <SurplusNote brand={page.brand} />
            <LineFilters {...page} />
          </>
        )
      }
      filtered={filtered}
      empty={{
        icon: "file-sign",
        title: t("lines.emptyTitle"),
        message: t("lines.emptyMessage"),
        secondAction: can.importLines,
      }}
      onPressItem={can.editLine}
      columns={[
        { title: t("lines.store"), flex: 4, render: store },
        { title: t("lines.template"), flex: 2, render: (line) => line.templateName },
        {
          title: t("terms.frequency"),
          flex: 2,
          render: (line) => <TwoLines first={words.rhythm(line)} second={words.weekdays(line)} />,
        },
        { title: t("terms.eachVisit"), flex: 2, render: visit },
        { title: t("terms.dates"), flex: 2.6, render: dates },
      ]}
      renderCard={(line) => (
        <Card gap={spacing.sm} onPress={() => can.editLine(line)}>
          {store(line)}
          <Column gap={2}>
            <AppText variant="small">
              {[line.templateName, words.rhythm(line), words.weekdays(line), visit(line)]
                .filter(Boolean)
                .join(" · ")}
            </AppText>
            {dates(line)}
          </Column>
        </Card>
      )}
    />
  );
}
