import { useNavigation } from "@react-navigation/native";
import { listFindings, type Finding, type FindingKind } from "@shelftrail/domain/api/findings";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MediaImage, PagedList, PhotoViewer, Row, Touchable } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import { useFormat, usePagedQuery, useTexts } from "../../hooks";
import TwoLines from "../Reports/TwoLines";
import FindingFacts from "./FindingFacts";
import type { Focus } from "./useFindingFilter";

interface Props extends Omit<Focus, "onProduct"> {
  kind: FindingKind;
  header: ReactNode;
}

export default function FindingList({ kind, header, filter, productId }: Props) {
  const t = useTexts("brands");
  const format = useFormat();
  const navigation = useNavigation();
  const latest = kind !== "price_jump";
  const query = usePagedQuery(listFindings, { query: { ...filter, productId, kind, latest } });
  const [viewed, setViewed] = useState<Finding>();
  const open = ({ visitId }: Finding) => navigation.navigate("VisitDetailScreen", { visitId });

  const product = ({ productName, competitor, brand }: Finding) => (
    <TwoLines bold first={productName} second={competitor ? t("products.competitor") : brand} />
  );
  const photo = (finding: Finding) =>
    finding.photoUrl && (
      <Touchable
        label={t("findings.photoAt", { store: finding.storeName })}
        onPress={() => setViewed(finding)}
      >
        <MediaImage thumb url={finding.photoUrl} label="" style={styles.thumb} />
      </Touchable>
    );

  return (
    <>
      <PagedList
        query={query}
        keyOf={(finding) => finding.visitId + finding.productId}
        header={header}
        empty={{
          icon: "barcode-scan",
          title: t(`findings.none.${kind}`),
          message: t("findings.emptyMessage"),
        }}
        onPressItem={open}
        columns={[
          { title: t("findings.product"), flex: 3, render: product },
          {
            title: t("lines.store"),
            flex: 3,
            render: (finding) => (
              <TwoLines first={finding.storeName} second={finding.storeAddress} />
            ),
          },
          { title: t("findings.seenOn"), width: 96, render: ({ date }) => format.day(date) },
          {
            title: t("findings.found"),
            flex: 3,
            render: (finding) => <FindingFacts {...finding} />,
          },
          { title: t("findings.photo"), width: 64, controls: true, render: photo },
        ]}
        renderCard={(finding) => (
          <Row style={[sharedStyles.card, styles.card]}>
            <Touchable hoverColor={colors.hover} onPress={() => open(finding)} style={styles.words}>
              {product(finding)}
              <TwoLines
                first={finding.storeName}
                second={[format.day(finding.date), finding.storeAddress]
                  .filter(Boolean)
                  .join(" · ")}
              />
              <FindingFacts {...finding} />
            </Touchable>
            {photo(finding)}
          </Row>
        )}
      />
      {viewed?.photoUrl && (
        <PhotoViewer
          photos={[
            {
              url: viewed.photoUrl,
              caption: viewed.storeName,
              detail: format.day(viewed.date),
              action: { label: t("findings.openVisit"), onPress: () => open(viewed) },
            },
          ]}
          startAt={0}
          onClose={() => setViewed(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { columnGap: 0, overflow: "hidden", paddingRight: spacing.sm },
  words: { flex: 1, gap: spacing.xs, padding: spacing.md },
  thumb: { borderRadius: radii.control, height: sizes.control, width: sizes.control },
});
