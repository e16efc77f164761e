import type { ListedProduct } from "@shelftrail/domain/api/products";
import { barcodeKey } from "@shelftrail/domain/rules/barcodes";
import type { BarcodeType } from "expo-camera";
import { memo, useState } from "react";
import { IconButton, Row, SearchBox } from "../../../components";
import CodeScanner from "../../../components/camera/CodeScanner";
import { sharedStyles } from "../../../constants/styles";
import { spacing } from "../../../constants/theme";
import { useTexts } from "../../../hooks";

const RETAIL_CODES: BarcodeType[] = ["ean13", "ean8", "upc_a", "upc_e", "itf14", "code128"];

interface Props {
  products: readonly ListedProduct[];
  search: string;
  onSearch(text: string): void;
  /** Is given the code by which the scanned product is listed. */
  onScan(code: string): void;
}

/** Finds a product by its words, or by its barcode. */
function ProductFinder({ products, search, onSearch, onScan }: Props) {
  const t = useTexts("field");
  const [scanning, setScanning] = useState(false);

  function read(scanned: string) {
    const listed = products
      .flatMap(({ ean, code }) => [ean, code])
      .find((code) => code && barcodeKey(code) === barcodeKey(scanned));
    if (!listed) return false;
    setScanning(false);
    onScan(listed);
    return true;
  }

  const words = {
    title: t("products.scan.title"),
    aim: t("products.scan.aim"),
    foreign: t("products.scan.foreign"),
    denied: t("products.scan.denied"),
    broken: t("products.scan.broken"),
  };
  return (
    <Row gap={spacing.xs}>
      <SearchBox
        label={t("products.search")}
        value={search}
        onChange={onSearch}
        style={sharedStyles.fill}
      />
      <IconButton
        icon="barcode-scan"
        tone="info"
        label={words.title}
        onPress={() => setScanning(true)}
      />
      {scanning && (
        <CodeScanner
          types={RETAIL_CODES}
          words={words}
          onScan={read}
          onClose={() => setScanning(false)}
        />
      )}
    </Row>
  );
}

export default memo(ProductFinder);
