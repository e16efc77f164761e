import type { Tally } from "@shelftrail/domain/api/coverage";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, Column, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import GapPills from "./GapPills";
import TallyBar from "./TallyBar";

export default function ChainTallies({ chains }: { chains: (Tally & { chain: string | null })[] }) {
  const t = useTexts("brands");
  const wide = useIsWide();
  const [all, setAll] = useState(false);
  const shown = all ? chains : chains.slice(0, wide ? 6 : 3);
  if (chains.length < 2) return null;

  return (
    <Card title={t("coverage.byChain")}>
      <Row wrap top gap={spacing.lg} lineGap={spacing.md}>
        {shown.map(({ chain, ...tally }) => (
          <Column key={chain} gap={spacing.xs} style={wide ? styles.third : styles.whole}>
            <AppText variant="small" bold>
              {chain ?? t("noChain")}
            </AppText>
            <TallyBar tally={tally} />
            <GapPills tally={tally} />
          </Column>
        ))}
      </Row>
      {shown.length < chains.length && (
        <Button compact variant="text" label={t("common:list.more")} onPress={() => setAll(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  third: { minWidth: 270, width: "31.5%" },
  whole: { width: "100%" },
});
