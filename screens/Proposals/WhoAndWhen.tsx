import { PROPOSAL_LIMITS } from "@shelftrail/domain/api/proposals";
import { addDays } from "@shelftrail/domain/rules/dates";
import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Card, DateField, Row } from "../../components";
import PromotersField from "../../components/people/PromotersField";
import { useTexts, useToday } from "../../hooks";
import type { ProposalEditor } from "./useProposalForm";

export default function WhoAndWhen({
  form,
  children,
}: PropsWithChildren<{ form: ProposalEditor }>) {
  const t = useTexts("proposals");
  const today = useToday();
  const { control, from, moveRange } = form;
  return (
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
        placeholder={t("form.everyone")}
        hint={t("form.promotersHint")}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ date: { flexBasis: 160, flexGrow: 1 } });
