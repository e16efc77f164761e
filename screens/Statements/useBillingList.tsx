import type { MonthState } from "@shelftrail/domain/api/months";
import { entryKind, type AdjustedBilling } from "@shelftrail/domain/api/statements";
import { ownMissed } from "@shelftrail/domain/rules/billing";
import type { TableColumn } from "../../components";
import { useTexts } from "../../hooks";
import FigureCard, { RowHeading, type Heading } from "./FigureCard";
import { listed, useFigures } from "./useFigures";

const SHOWN = ["billed", "extra", "short", "notDone"] as const;

interface Options<Row> {
  state: MonthState | undefined;
  title: string;
  headingOf(row: Row): Heading;
  onPress(row: Row): void;
}

/** What a `DataList` needs to show brands, or a brand's stores. */
export function useBillingList<Row extends AdjustedBilling>(options: Options<Row>) {
  const { state, title, onPress } = options;
  const t = useTexts("statements");
  const { kinds, count, money, billed, signed } = useFigures(state);

  const adjusted = ({ adjustments }: AdjustedBilling) =>
    adjustments
      ? listed(
          t("adjustments"),
          ...[...SHOWN, "voided" as const].map((kind) =>
            signed(adjustments[kind], (size) => `${count(size)}\u00a0${kinds[kind].toLowerCase()}`),
          ),
          signed(adjustments.amountCents, money),
        )
      : undefined;
  const headingOf = (row: Row) => ({ ...options.headingOf(row), adjusted: adjusted(row) });

  const columns: TableColumn<Row>[] = [
    { title, render: (row) => <RowHeading {...headingOf(row)} /> },
    ...SHOWN.map((kind) => ({
      title: kinds[kind],
      width: 70,
      end: true,
      render: (row: Row) => count(row[kind]),
    })),
    { title: t("amount"), width: 120, end: true, render: (row) => billed(row) ?? "–" },
  ];
  const renderCard = (row: Row) => (
    <FigureCard {...headingOf(row)} amount={billed(row)} onPress={() => onPress(row)}>
      {listed(
        ...entryKind.options.map((kind) => {
          const tasks = kind === "missed" ? ownMissed(row) : row[kind];
          return tasks !== 0 && `${kinds[kind]}\u00a0${count(tasks)}`;
        }),
      )}
    </FigureCard>
  );
  return { adjusted, rows: { columns, renderCard, onPressItem: onPress } };
}
