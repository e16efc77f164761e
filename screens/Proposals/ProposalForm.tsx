import {
  createProposal,
  PROPOSAL_LIMITS,
  type ProposalRequest,
} from "@shelftrail/domain/api/proposals";
import { addDays, daysBetween, mondayOf } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card, Column, DateField, Row, Screen, ScrollArea, SwitchField } from "../../components";
import PromotersField from "../../components/people/PromotersField";
import { spacing } from "../../constants/theme";
import { useApiForm, useApiMutation, useIsWide, useTexts, useToday } from "../../hooks";
import LatestProposals from "./LatestProposals";
import NeedList from "./NeedList";

interface Props {
  /** Choices to start from. */
  earlier?: ProposalRequest;
  onOpen(proposalId: string): void;
}

function firstRange(today: string, earlier?: ProposalRequest) {
  if (earlier && earlier.to >= today) return { from: earlier.from, to: earlier.to };
  const from = addDays(mondayOf(today), 7);
  return { from, to: addDays(from, earlier ? daysBetween(earlier.from, earlier.to) : 6) };
}

export default function ProposalForm({ earlier, onOpen }: Props) {
  const t = useTexts("proposals");
  const today = useToday();
  const wide = useIsWide();
  const [needs, setNeeds] = useState(earlier?.needs ?? []);
  const create = useApiMutation(createProposal, { invalidates: ["/proposals"] });
  const { control, ...form } = useApiForm(createProposal.body, {
    defaultValues: {
      ...firstRange(today, earlier),
      promoterIds: earlier?.promoters.map(({ id }) => id) ?? [],
      balance: earlier?.balance ?? true,
      needs: earlier?.needs ?? [],
    },
    onSubmit: async (body) => onOpen((await create.mutateAsync({ body })).id),
  });
  const [from, to] = useWatch({ control, name: ["from", "to"] });
  const needsField = useController({ control, name: "needs" });

  function moveRange(start: string) {
    form.setValue("from", start, { shouldDirty: true });
    form.setValue("to", addDays(start, daysBetween(from, to)), { shouldDirty: true });
  }

  const choices = (
    <Card title={t("form.whoAndWhen")}>
      <Row wrap top>
        <DateField
          label={t("form.from")}
          value={from}
          onChange={moveRange}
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
  const latest = <LatestProposals edited={form.formState.isDirty} onOpen={onOpen} />;

  return (
    <Screen
      title={t("common:sections.teamPlanner")}
      subtitle={wide ? t("intro") : undefined}
      scroll={false}
      failure={needsField.fieldState.error?.message ?? form.failure}
      mainAction={{
        label: t("form.submit"),
        icon: "auto-fix",
        onPress: form.submit,
        busy: form.saving,
      }}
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
            onChange={(next) => {
              setNeeds(next);
              needsField.field.onChange(next);
            }}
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
