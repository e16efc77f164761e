import {
  createProposal,
  PROPOSAL_LIMITS,
  type ProposalRequest,
} from "@shelftrail/domain/api/proposals";
import { addDays, daysBetween, mondayOf } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  Card,
  Column,
  DateField,
  Row,
  Screen,
  ScrollArea,
  SwitchField,
  type Action,
} from "../../components";
import PromotersField from "../../components/people/PromotersField";
import { spacing } from "../../constants/theme";
import {
  useApiForm,
  useApiMutation,
  useIsWide,
  useLeaveGuard,
  useTexts,
  useToday,
} from "../../hooks";
import LatestProposals from "./LatestProposals";
import { needAt } from "./needAt";
import NeedList from "./NeedList";
import type { NamedNeed } from "./types";
import { useUnvisitedStores } from "./useUnvisitedStores";

export interface ProposalFormProps {
  /** Choices to start from. */
  earlier?: ProposalRequest;
  /** Those choices are kept nowhere else, so leaving asks first even before an edit. */
  unsaved: boolean;
  /** The week whose stores with no visit are to be added. */
  unvisited?: string;
  onUnvisitedAdded(): void;
  onOpen(proposalId: string): void;
}

function firstRange(today: string, earlier?: ProposalRequest) {
  if (earlier && earlier.to >= today) return { from: earlier.from, to: earlier.to };
  const from = addDays(mondayOf(today), 7);
  return { from, to: addDays(from, earlier ? daysBetween(earlier.from, earlier.to) : 6) };
}

export default function ProposalForm({
  earlier,
  unsaved,
  unvisited,
  onUnvisitedAdded,
  onOpen,
}: ProposalFormProps) {
  const t = useTexts("proposals");
  const today = useToday();
  const wide = useIsWide();
  const [needs, setNeeds] = useState(earlier?.needs ?? []);
  const [picking, setPicking] = useState(false);
  const create = useApiMutation(createProposal, { invalidates: ["/proposals"] });
  const { control, ...form } = useApiForm(createProposal.body, {
    defaultValues: {
      ...firstRange(today, earlier),
      promoterIds: earlier?.promoters.map(({ id }) => id) ?? [],
      balance: earlier?.balance ?? true,
      needs: earlier?.needs ?? [],
    },
    guard: false,
    onSubmit: async (body) => onOpen((await create.mutateAsync({ body })).id),
  });
  const edited = form.formState.isDirty || unsaved;
  useLeaveGuard(edited);
  const [from, to] = useWatch({ control, name: ["from", "to"] });
  const needsField = useController({ control, name: "needs" });

  function moveRange(start: string, daysAfter = daysBetween(from, to)) {
    form.setValue("from", start, { shouldDirty: true });
    form.setValue("to", addDays(start, daysAfter), { shouldDirty: true });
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
    <Card title={t("form.whoAndWhen")}>
      <Row wrap top>
        <DateField
          label={t("form.from")}
          value={from}
          onChange={(start) => moveRange(start)}
          min={today}
          style={styles.date}
        />
        <DateField
          control={control}
          name="to"
          label={t("form.to")}
          min={from}
          max={addDays(from, PROPOSAL_LIMITS.days - 1)}
          style={styles.date}
        />
      </Row>
      <PromotersField
        control={control}
        name="promoterIds"
        label={t("form.promoters")}
        hint={t("form.promotersHint")}
      />
      <SwitchField
        control={control}
        name="balance"
        label={t("form.balance")}
        hint={t("form.balanceHint")}
      />
    </Card>
  );
  const latest = <LatestProposals edited={edited} onOpen={onOpen} />;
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
  date: { flexBasis: 160, flexGrow: 1 },
});
