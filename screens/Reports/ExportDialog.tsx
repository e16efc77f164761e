import {
  exportAnswers,
  exportObservations,
  exportPhotoBook,
  exportTasks,
  exportVisits,
} from "@shelftrail/domain/api/exports";
import { listProducts } from "@shelftrail/domain/api/products";
import { Button, Column, Dialog, Note, Row, SectionTitle } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts } from "../../hooks";
import { useBrands } from "../../hooks/useBrands";
import { useStore } from "../../hooks/useStores";
import { useMember } from "../../hooks/useTeam";
import type { Filtering } from "./useVisitFilter";

const sheets = ({ xlsx, csv }: typeof exportVisits) =>
  [
    { label: "Excel", icon: "file-excel-outline", report: xlsx },
    { label: "CSV", icon: "file-delimited-outline", report: csv },
  ] as const;

const REPORTS = [
  { key: "visits", files: sheets(exportVisits) },
  { key: "tasks", files: sheets(exportTasks) },
  { key: "answers", files: sheets(exportAnswers) },
  { key: "products", files: sheets(exportObservations) },
  {
    key: "book",
    files: [{ label: "PDF", icon: "book-open-page-variant-outline", report: exportPhotoBook }],
  },
] as const;

interface Props extends Pick<Filtering, "filter"> {
  onPick(report: typeof exportPhotoBook): void;
  onClose(): void;
}

export default function ExportDialog({ filter, onPick, onClose }: Props) {
  const t = useTexts("reports");
  const period = useFormat().dayRange(filter.from, filter.to);
  const hasBrands = useBrands().data?.length !== 0;
  const hasProducts = useApiQuery(listProducts, { query: { limit: 1 } }).data?.items.length !== 0;
  const about = [
    period,
    filter.brand ?? (hasBrands && t("filter.allBrands")),
    filter.chain,
    useStore(filter.storeId).data?.name,
    useMember(filter.promoterId).data?.name,
    filter.status && t(`common:visitStatus.${filter.status}`),
  ].filter(Boolean);

  return (
    <Dialog title={t("export.title")} message={about.join(" · ")} onClose={onClose}>
      {filter.brand && <Note tone="info" message={t("export.forBrand")} />}
      {REPORTS.filter(({ key }) => hasProducts || key !== "products").map(({ key, files }) => (
        <Column key={key} gap={spacing.sm}>
          <SectionTitle title={t(`export.${key}`)} hint={t(`export.${key}Hint`)} />
          <Row>
            {files.map(({ report, ...look }) => (
              <Button
                key={look.label}
                {...look}
                compact
                variant="outlined"
                spokenLabel={`${t(`export.${key}`)}: ${look.label}`}
                onPress={() => {
                  onClose();
                  onPick(report);
                }}
                style={sharedStyles.fill}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Dialog>
  );
}
