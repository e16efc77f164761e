import type { WeekSummary } from "@shelftrail/domain/api/week";
import { Note, Row, StatTile, type Action } from "../../components";
import { useFormat, useIsWide, useTexts } from "../../hooks";

interface Props {
  summary: WeekSummary;
  /** Offered in place of the totals while the week is empty. */
  copy: Action;
  onListUnvisited(): void;
}

export default function WeekTotals({ summary, copy, onListUnvisited }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const wide = useIsWide();
  const { routes, drafts, km, min, overloaded, unvisitedStores } = summary;
  if (routes === 0 && !copy.disabled) return <Note message={t("emptyWeek")} action={copy} />;

  const tile = (kind: "routes" | "drafts" | "overloaded" | "unvisited", count: number) => ({
    compact: true,
    label: t(`totals.${kind}`),
    value: format.number(count),
  });
  return (
    <Row wrap>
      {wide && (
        <StatTile
          {...tile("routes", routes)}
          label={`${t("totals.routes")} · ${format.number(min / 60, 0)} h · ${format.km(km)}`}
        />
      )}
      <StatTile {...tile("drafts", drafts)} />
      <StatTile {...tile("overloaded", overloaded)} tone={overloaded > 0 ? "warning" : undefined} />
      <StatTile
        {...tile("unvisited", unvisitedStores)}
        {...(unvisitedStores > 0 && {
          tone: "warning",
          value: `${format.number(unvisitedStores)} ›`,
          onPress: onListUnvisited,
        })}
      />
    </Row>
  );
}
