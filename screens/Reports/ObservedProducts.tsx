import type { ObservedProduct } from "@shelftrail/domain/api/history";
import { useState } from "react";
import { AppText, Button, Pill, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useFormat, useTexts } from "../../hooks";
import { useMoney } from "../../hooks/useMoney";
import { Ruled } from "./AnswerLine";

const SHOWN_AT_FIRST = 10;

/** What was seen in a products step, with what was missing first. */
export default function ObservedProducts({
  label,
  products,
}: {
  label: string;
  products: ObservedProduct[];
}) {
  const t = useTexts("reports");
  const format = useFormat();
  const money = useMoney();
  const [showAll, setShowAll] = useState(false);
  const missing = products.filter(({ present }) => present === false);
  const sorted = [...missing, ...products.filter(({ present }) => present !== false)];
  const shown = showAll ? sorted : sorted.slice(0, SHOWN_AT_FIRST);

  const factsOf = ({ present, priceCents, expiresOn, facings, stock }: ObservedProduct) =>
    [
      priceCents !== null && money.format(priceCents),
      expiresOn && t("products.expires", { day: format.day(expiresOn, "dated") }),
      facings !== null && t("products.facings", { count: facings }),
      stock !== null && t("products.stock", { count: stock }),
    ]
      .filter(Boolean)
      .join(" · ") || (present ? t("products.present") : "");

  return (
    <Ruled>
      <Row wrap spread lineGap={2}>
        <AppText variant="small" muted style={sharedStyles.shrink}>
          {label}
        </AppText>
        <AppText variant="small" bold>
          {t("products.lookedAt", { count: products.length })}
        </AppText>
      </Row>
      {shown.map((product) => (
        <Row key={product.productId} wrap spread lineGap={2}>
          <AppText variant="small" style={sharedStyles.shrink}>
            {product.name}
            {product.competitor && ` (${t("products.competitor")})`}
          </AppText>
          <Row style={sharedStyles.shrink}>
            {product.present === false && <Pill soft tone="error" label={t("products.missing")} />}
            {factsOf(product) !== "" && (
              <AppText variant="caption" muted style={sharedStyles.shrink}>
                {factsOf(product)}
              </AppText>
            )}
          </Row>
        </Row>
      ))}
      {shown.length < sorted.length && (
        <Button
          compact
          variant="text"
          label={t("common:list.more")}
          onPress={() => setShowAll(true)}
        />
      )}
    </Ruled>
  );
}
