import { StyleSheet } from "react-native";
import { Row, SearchBox } from "../../components";
import ChainSelect from "../../components/ChainSelect";
import { useTexts } from "../../hooks";
import type { TabProps } from "./page";

export default function LineFilters({ params, setParams }: TabProps) {
  const t = useTexts("brands");
  return (
    <Row wrap>
      <SearchBox
        label={t("lines.search")}
        value={params.q}
        onChange={(q) => setParams({ q: q || undefined })}
        style={styles.search}
      />
      <ChainSelect
        value={params.chain}
        onChange={(chain) => setParams({ chain })}
        style={styles.chain}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexBasis: 240, flexGrow: 3 },
  chain: { flexBasis: 160, flexGrow: 1 },
});
