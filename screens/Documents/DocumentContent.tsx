import type { CompanyDocument } from "@shelftrail/domain/api/documents";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Awaited, Card, EmptyState, Meter } from "../../components";
import { spacing, tones } from "../../constants/theme";
import { useFormat, useIsOnline, useServices, useTexts } from "../../hooks";
import { keepDocument } from "../../services/documents";
import PdfView from "./PdfView";
import PictureView from "./PictureView";

/** A document's file: from the device if it is there, and else downloaded and kept. */
export default function DocumentContent({
  document,
  onShown,
}: {
  document: CompanyDocument;
  onShown(): void;
}) {
  const t = useTexts("documents");
  const format = useFormat();
  const services = useServices();
  const online = useIsOnline();
  const [progress, setProgress] = useState<number>();
  const file = useQuery({
    queryKey: ["kept document", document.fileUrl],
    queryFn: () => keepDocument(services, document, setProgress),
    gcTime: 0,
  });

  if (file.data) {
    const Viewer = document.mime === "application/pdf" ? PdfView : PictureView;
    return (
      <View style={styles.stage}>
        <Viewer key={file.data} uri={file.data} title={document.title} onShown={onShown} />
      </View>
    );
  }
  if (!online) {
    return (
      file.failureCount > 0 && (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t("common:failure.offlineTitle")}
          message={t("viewer.notKept")}
        />
      )
    );
  }
  if (progress === undefined || !file.isFetching) return <Awaited query={file} />;
  return (
    <Card>
      <Meter
        label={`${t("viewer.downloading")} · ${format.bytes(document.bytes)}`}
        value={progress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: tones.neutral.tint, flex: 1, marginHorizontal: -spacing.lg },
});
