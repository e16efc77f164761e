import { listContracts } from "@shelftrail/domain/api/contracts";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  Column,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollArea,
  SwitchField,
  type Action,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useApiQuery, useAskToDiscard, useIsWide, useTexts } from "../../hooks";
import LatestProposals from "./LatestProposals";
import { needAt } from "./needAt";
import NeedList from "./NeedList";
import type { NamedNeed } from "./types";
import { useProposalForm, type FormProps } from "./useProposalForm";
import { useUnvisitedStores } from "./useUnvisitedStores";
import WhoAndWhen from "./WhoAndWhen";

export interface ProposalFormProps extends FormProps {
  /** The week whose stores with no visit are to be added. */
  unvisited?: string;
  onUnvisitedAdded(): void;
  onPlanContracts(): void;
}

/** Plans a list of stores. */
export default function ProposalForm({
  earlier,
  unvisited,
  onUnvisitedAdded,
  onPlanContracts,
  ...props
}: ProposalFormProps) {
  const t = useTexts("proposals");
  const wide = useIsWide();
  const askToDiscard = useAskToDiscard();
  const [needs, setNeeds] = useState(earlier?.needs ?? []);
  const [picking, setPicking] = useState(false);
  const form = useProposalForm({
    ...props,
    earlier: { balance: true, fill: false, needs: [], ...earlier },
  });
  const { control, edited, moveRange } = form;
  const needsField = useController({ control, name: "needs" });
  const contracts = useApiQuery(listContracts, { query: { limit: 1 } }).data?.items ?? [];

  async function planContracts() {
    if (!edited || (await askToDiscard())) onPlanContracts();
  }

  function changeNeeds(next: NamedNeed[]) {
    setNeeds(next);
    needsField.field.onChange(next);
  }

  const coming = useUnvisitedStores(unvisited, (stores, monday) => {
    const taken = new Set(needs.map(({ storeId }) => storeId));
    const added = stores.filter(({ id }) => !taken.has(id));
    changeNeeds([...added.map((store) => needAt(store, needs.at(0))), ...needs]);
    moveRange(monday, 6);
    onUnvisitedAdded();
  });

  const choices = (
    <Column gap={spacing.md}>
      {contracts.length > 0 && (
        <ListGroup>
          <ListRow
            title={t("contracts.title")}
            detail={t("contracts.instead")}
            onPress={planContracts}
          />
        </ListGroup>
      )}
      <WhoAndWhen form={form}>
        <SwitchField
          control={control}
          name="fill"
          label={t("form.fill")}
          hint={t("form.fillHint")}
        />
        <SwitchField
          control={control}
          name="balance"
          label={t("form.balance")}
          hint={t("form.balanceHint")}
        />
      </WhoAndWhen>
    </Column>
  );
  const latest = <LatestProposals edited={edited} onOpen={props.onOpen} />;
  const plan: Action = {
    label: t("form.submit"),
    icon: "auto-fix",
    onPress: form.submit,
    busy: form.saving,
  };
  const addStores: Action = {
    label: t("needs.add"),
    icon: "plus",
    onPress: () => setPicking(true),
  };

  return (
    <Screen
      title={t("common:sections.teamPlanner")}
      subtitle={wide ? t("intro") : undefined}
      scroll={false}
      failure={needsField.fieldState.error?.message ?? form.failure}
      // On a phone the stores lie below the first screenful.
      mainAction={wide || needs.length > 0 ? plan : addStores}
    >
      <Row fill gap={spacing.lg} style={styles.panes}>
        {wide && (
          <ScrollArea style={styles.side} contentContainerStyle={styles.sideContent}>
            {choices}
            {latest}
          </ScrollArea>
        )}
        <Column fill>
          <NeedList
            needs={needs}
            query={coming}
            onChange={changeNeeds}
            add={addStores}
            picking={picking}
            onPicked={() => setPicking(false)}
            header={!wide && choices}
            footer={!wide && latest}
          />
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: "stretch" },
  side: { flexBasis: "42%", flexGrow: 0, maxWidth: 440 },
  sideContent: { gap: spacing.md, paddingBottom: spacing.lg },
});
