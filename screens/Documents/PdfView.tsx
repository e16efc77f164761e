import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { EmptyState } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useSession, useTexts } from "../../hooks";
import PdfReader from "./pdf/PdfReader";
import type { PdfFailure } from "./pdf/types";
import ViewerBar from "./ViewerBar";

const ZOOM = { least: 0.4, most: 4 };

export default function PdfView({ uri, onShown }: { uri: string; onShown(): void }) {
  const t = useTexts("documents");
  const { role } = useSession().user;
  const [zoom, setZoom] = useState(1);
  const [page, setPage] = useState<{ number: number; total: number }>();
  const [failure, setFailure] = useState<PdfFailure>();

  if (failure) {
    const message =
      failure === "noReader"
        ? t(Platform.OS === "android" ? "viewer.oldWebView" : "viewer.noReader")
        : t(`viewer.${failure}.${role === "promoter" ? "promoter" : "office"}`);
    const locked = failure === "locked";
    return (
      <View style={styles.failure}>
        <EmptyState
          icon={locked ? "file-lock-outline" : "file-alert-outline"}
          tone="error"
          title={t("viewer.failedTitle")}
          message={message}
          action={
            !locked && {
              label: t("common:retry"),
              icon: "refresh",
              onPress: () => setFailure(undefined),
            }
          }
        />
      </View>
    );
  }

  function zoomBy(factor: number) {
    if (zoom * factor >= ZOOM.least && zoom * factor <= ZOOM.most) setZoom(zoom * factor);
  }
  return (
    <>
      <View style={sharedStyles.fill}>
        <PdfReader
          uri={uri}
          zoom={zoom}
          onShown={onShown}
          onPage={(number, total) => setPage({ number, total })}
          onFailure={setFailure}
        />
      </View>
      {Platform.OS !== "ios" && (
        <ViewerBar caption={page ? t("viewer.page", page) : t("common:loading")} onZoom={zoomBy} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { backgroundColor: colors.screen, flex: 1, paddingHorizontal: spacing.lg },
});
