import type { Exception } from "@shelftrail/domain/api/exceptions";
import { AppText, Column, ExceptionPill, type TableColumn } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import TwoLines from "../Reports/TwoLines";
import type { Ticks } from "../Reports/useTicks";
import { CloseControls } from "./ExceptionRow";
import { useExceptionWords } from "./useExceptionWords";

function Account({ exception }: { exception: Exception }) {
  const { what, closing } = useExceptionWords(exception);
  return (
    <Column gap={2}>
      <AppText variant="small" numberOfLines={2}>
        {what}
      </AppText>
      {closing && (
        <AppText variant="caption" tone="success" bold>
          {closing}
        </AppText>
      )}
      {exception.note && (
        <AppText variant="caption" muted numberOfLines={2}>
          {exception.note}
        </AppText>
      )}
    </Column>
  );
}

export function useExceptionColumns(
  closed: boolean,
  onClose: (exception: Exception) => void,
  ticks: Ticks,
) {
  const t = useTexts("reports");
  const format = useFormat();
  const columns: TableColumn<Exception>[] = [
    {
      title: t("exceptions.kind"),
      flex: 1.15,
      render: ({ kind }) => <ExceptionPill kind={kind} />,
    },
    { title: t("history.date"), width: 80, render: ({ date }) => format.nearDay(date) },
    {
      title: t("filter.store"),
      flex: 1.6,
      render: ({ storeName, storeAddress }) => (
        <TwoLines bold first={storeName ?? "–"} second={storeAddress} />
      ),
    },
    { title: t("filter.promoter"), flex: 1.1, render: ({ promoterName }) => promoterName },
    {
      title: t("exceptions.what"),
      flex: 1.6,
      render: (exception) => <Account exception={exception} />,
    },
  ];
  if (closed) return columns;
  return columns.concat({
    title: "",
    width: 140,
    controls: true,
    render: (exception) => <CloseControls exception={exception} onClose={onClose} ticks={ticks} />,
  });
}
