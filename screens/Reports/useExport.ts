import type { exportPhotoBook } from "@shelftrail/domain/api/exports";
import type { VisitFilter } from "@shelftrail/domain/api/history";
import { toast } from "../../components";
import { useDownload, useTexts } from "../../hooks";

export function useExport(query: VisitFilter) {
  const t = useTexts("reports");
  const { download, downloading } = useDownload();
  return {
    busy: downloading !== undefined,
    start: (report: typeof exportPhotoBook) =>
      download(report, { query }, () => toast.success(t("export.ready"))),
  };
}
