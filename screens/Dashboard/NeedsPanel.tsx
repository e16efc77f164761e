import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Chip, Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import NeedRow from "./NeedRow";
import { NEED_KINDS, type Need } from "./needs";
import Panel from "./Panel";
import type { Watching } from "./Remedies";

const SHOWN_AT_FIRST = 5;
const SHOWN_MORE = 25;

export default function NeedsPanel({ needs, ...watching }: Watching & { needs: Need[] }) {
  const t = useTexts("reports");
  const format = useFormat();
  const [chosen, setChosen] = useState<Need["kind"]>();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const groups = NEED_KINDS.map((kind) => ({
    kind,
    members: needs.filter((need) => need.kind === kind),
  })).filter(({ members }) => members.length > 0);
  const found = groups.find(({ kind }) => kind === chosen)?.members ?? needs;

  return (
    <Panel
      title={t("attention.title")}
      trailing={<Pill tone="warning" label={format.number(needs.length)} />}
    >
      {groups.length > 1 && (
        <Row wrap gap={6} lineGap={0} style={styles.kinds}>
          {groups.map(({ kind, members }) => (
            <Chip
              key={kind}
              label={`${t(`attention.${kind}`)} (${format.number(members.length)})`}
              selected={kind === chosen}
              onPress={() => setChosen(kind === chosen ? undefined : kind)}
            />
          ))}
        </Row>
      )}
      {found.slice(0, shown).map((need) => (
        <NeedRow key={need.stop?.visitId ?? need.day.promoterId} need={need} {...watching} />
      ))}
      {found.length > shown && (
        <Button
          variant="text"
          compact
          label={t("common:list.more")}
          onPress={() => setShown(shown + SHOWN_MORE)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ kinds: { paddingHorizontal: spacing.md, paddingVertical: 2 } });
