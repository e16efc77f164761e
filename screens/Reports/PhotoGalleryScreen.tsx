import { exportPhotoBook } from "@shelftrail/domain/api/exports";
import { listPhotos, type VisitPhoto } from "@shelftrail/domain/api/history";
import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { PagedList, PhotoViewer, Screen } from "../../components";
import { sizes } from "../../constants/theme";
import { useHasLargeText, useIsWide, usePagedQuery, useTexts, useTextScale } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import FilterBar from "./FilterBar";
import GalleryRow, { rowsOf } from "./GalleryRow";
import { useExport } from "./useExport";
import { usePhotoWords } from "./usePhotoWords";
import { useVisitFilter } from "./useVisitFilter";

const TILE_WIDTH = 170;

export default function PhotoGalleryScreen({
  navigation,
  route,
}: ScreenProps<"PhotoGalleryScreen">) {
  const t = useTexts("reports");
  const words = usePhotoWords();
  const room = useWindowDimensions().width - (useIsWide() ? sizes.rail : 0);
  const columns = Math.max(
    useHasLargeText() ? 1 : 2,
    Math.floor(room / (TILE_WIDTH * useTextScale())),
  );
  const { filter, narrowedBy } = useVisitFilter(route.params);
  const query = usePagedQuery(listPhotos, { query: { ...filter, limit: 60 } });
  const { items, hasNextPage, isFetching, isError, fetchNextPage, data } = query;
  const rows = useMemo(() => rowsOf(items, columns), [items, columns]);
  const { start, busy } = useExport(filter);
  const [opened, setOpened] = useState<number>();

  // A page covers a limited number of visits, so the first photo may lie some pages on.
  const searching = items.length === 0 && hasNextPage;
  useEffect(() => {
    if (searching && !isFetching && !isError) void fetchNextPage();
  }, [searching, isFetching, isError, fetchNextPage, data]);

  const viewed = ({ url, storeName, storeBranch, visitId, ...photo }: VisitPhoto) => ({
    url,
    caption: `${storeName}\n${storeBranch ?? ""}`.trim(),
    detail: [photo.brand, photo.label, words.inFull(photo), photo.promoterName]
      .filter(Boolean)
      .join(" · "),
    action: {
      label: t("visit.open"),
      onPress: () => navigation.navigate("VisitDetailScreen", { visitId }),
    },
  });

  return (
    <Screen
      title={t("common:sections.photos")}
      scroll={false}
      mainAction={
        items.length > 0 && {
          label: t("export.makeBook"),
          icon: "book-open-page-variant-outline",
          busy,
          onPress: () => start(exportPhotoBook),
        }
      }
      menu={[
        {
          label: t("gallery.asVisits"),
          icon: "history",
          onPress: () => navigation.navigate("VisitHistoryScreen", { ...route.params }),
        },
      ]}
    >
      <PagedList
        query={{ ...query, items: rows, data: searching ? undefined : data }}
        keyOf={(row) => String(row.start)}
        header={
          <FilterBar filter={filter} narrowedBy={narrowedBy} onChange={navigation.setParams} />
        }
        filtered={narrowedBy > 0}
        empty={{
          icon: "image-multiple-outline",
          title: t("gallery.emptyTitle"),
          message: t("gallery.emptyMessage"),
          action: {
            label: t("common:sections.templates"),
            onPress: () => navigation.navigate("TemplatesScreen"),
          },
        }}
        renderCard={(row) => <GalleryRow {...row} columns={columns} onOpen={setOpened} />}
      />
      {opened !== undefined && (
        <PhotoViewer
          photos={items.map(viewed)}
          startAt={opened}
          onClose={() => setOpened(undefined)}
          onEndReached={hasNextPage ? () => !isFetching && void fetchNextPage() : undefined}
        />
      )}
    </Screen>
  );
}
