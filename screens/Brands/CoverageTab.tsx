import { listCoverage, type CoverageRow } from "@shelftrail/domain/api/coverage";
import { runsThroughout } from "@shelftrail/domain/rules/periods";
import {
  Card,
  Column,
  Note,
  PagedList,
  Pill,
  Row,
  SectionTitle,
  StatTile,
  type TableColumn,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useIsWide, usePagedQuery, useTexts } from "../../hooks";
import TwoLines from "../Reports/TwoLines";
import ChainTallies from "./ChainTallies";
import GapPills from "./GapPills";
import LineFilters from "./LineFilters";
import { filterOf, type TabProps } from "./page";
import RangePicker from "./RangePicker";
import SurplusNote from "./SurplusNote";
import TallyBar from "./TallyBar";
import UndraftedNote from "./UndraftedNote";
import type { BrandActions } from "./useBrandActions";
import type { Coverage } from "./useCoverage";
import { useLineWords } from "./useLineWords";

const COUNTS = ["due", "planned", "delivered"] as const;

interface Props extends TabProps {
  can: BrandActions;
  coverage: Coverage;
}

export default function CoverageTab({ can, coverage, ...page }: Props) {
  const t = useTexts("brands");
  const format = useFormat();
  const words = useLineWords();
  const wide = useIsWide();
  const { brand, params, setParams } = page;
  const { chain, q } = params;
  const totals = coverage.totals.data;
  const query = usePagedQuery(listCoverage, {
    query: { ...coverage.range, ...filterOf(brand), chain, q },
  });

  const store = (row: CoverageRow) => (
    <TwoLines bold first={row.storeName} second={words.place(row)} />
  );
  function task(row: CoverageRow) {
    const terms = [words.rhythm(row), !runsThroughout(row, coverage.range) && words.dates(row)];
    return <TwoLines first={row.templateName} second={terms.filter(Boolean).join("\n")} />;
  }
  const state = (row: CoverageRow) => (
    <Column gap={spacing.xs}>
      <GapPills tally={row} />
      {row.due === 0 && <Pill soft label={t("coverage.nothingDue")} />}
      {!row.storeActive && <Pill soft label={t("lines.storeInactive")} />}
    </Column>
  );
  const counts = COUNTS.map((name): TableColumn<CoverageRow> => ({
    title: t(`coverage.${name}`),
    width: 76,
    end: true,
    render: (tally) => format.number(tally[name]),
  }));

  return (
    <PagedList<CoverageRow>
      query={{ ...query, error: query.error ?? coverage.totals.error }}
      keyOf={({ id }) => id}
      header={
        <>
          <RangePicker {...coverage} setParams={setParams} />
          <SurplusNote brand={brand} />
          {Boolean(totals?.missing) && (
            <UndraftedNote key={coverage.range.to} {...coverage.range} />
          )}
          {coverage.missingNextWeek > 0 && (
            <Note
              tone="warning"
              message={t("coverage.nextWeek", { count: coverage.missingNextWeek })}
              action={coverage.planNextWeek}
            />
          )}
          {totals && totals.lines > 0 && (
            <>
              <Row wrap>
                {COUNTS.map((name) => (
                  <StatTile
                    key={name}
                    compact={!wide}
                    label={t(`coverage.${name}`)}
                    value={format.number(totals[name])}
                  />
                ))}
              </Row>
              <ChainTallies chains={totals.chains} />
              <SectionTitle title={t("coverage.byStore")} trailing={<GapPills tally={totals} />} />
              <LineFilters {...page} />
            </>
          )}
        </>
      }
      filtered={Boolean(totals?.lines)}
      empty={{
        icon: "file-sign",
        title: t("coverage.emptyTitle"),
        message: t("lines.emptyMessage"),
        action: can.addLines,
        secondAction: can.importLines,
      }}
      onPressItem={can.editLine}
      columns={[
        { title: t("lines.store"), flex: 3, render: store },
        { title: t("lines.template"), flex: 2, render: task },
        ...counts,
        { title: t("coverage.title"), width: 200, end: true, render: state },
      ]}
      renderCard={(row) => (
        <Card gap={spacing.sm} onPress={() => can.editLine(row)}>
          {store(row)}
          <Row top>
            <Column fill>{task(row)}</Column>
            {state(row)}
          </Row>
          <TallyBar tally={row} />
        </Card>
      )}
    />
  );
}
