import { LEAVE_OUT, type ImportQuestion } from "@shelftrail/domain/api/imports";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, Column, PickerField, RadioField, SelectField } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import StorePicker from "../../components/StorePicker";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useStore } from "../../hooks/useStores";
import { useTemplates } from "../../hooks/useTemplates";

interface OtherProps {
  label: string;
  value: string | undefined;
  onChange(id: string): void;
}

const asHint = (label: string) => ({
  label,
  placeholder: label,
  hideLabel: true,
  style: styles.other,
});

const OtherPromoter = ({ label, ...field }: OtherProps) => (
  <PromoterField {...asHint(label)} {...field} />
);

function OtherStore({ label, value, onChange }: OtherProps) {
  const [open, setOpen] = useState(false);
  const { data: store } = useStore(value);
  return (
    <PickerField {...asHint(label)} text={value && store?.name} onPress={() => setOpen(true)}>
      <StorePicker
        most={1}
        visible={open}
        onPick={([{ id }]) => onChange(id)}
        onClose={() => setOpen(false)}
      />
    </PickerField>
  );
}

function OtherTemplate({ label, ...field }: OtherProps) {
  const options = (useTemplates().data ?? []).map(({ id, name, brand }) => ({
    value: id,
    label: brand ? `${name} · ${brand}` : name,
  }));
  return <SelectField {...asHint(label)} {...field} options={options} />;
}

const OTHERS = { promoter: OtherPromoter, store: OtherStore, template: OtherTemplate };

interface Props {
  question: ImportQuestion;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

export default function QuestionField({ question, answer, onAnswer }: Props) {
  const t = useTexts("imports");
  const { kind, message, rows, firstRow, assumed } = question;
  const options = [
    ...question.options.map(({ value, label, detail }) => ({ value, label, hint: detail })),
    ...(assumed ? [] : [{ value: LEAVE_OUT, label: t("questions.leaveOut", { count: rows }) }]),
  ];
  const other = kind === "promoter" || kind === "store" || kind === "template" ? kind : undefined;
  const Other = other && OTHERS[other];

  return (
    <Column gap={spacing.xs}>
      {firstRow !== undefined && (
        <AppText variant="caption" muted>
          {t("questions.rows", { count: rows, row: firstRow })}
        </AppText>
      )}
      {assumed && options.length > 2 ? (
        <SelectField
          label={message}
          options={options}
          value={answer}
          onChange={onAnswer}
          style={styles.other}
        />
      ) : (
        <RadioField label={message} options={options} value={answer} onChange={onAnswer} />
      )}
      {Other && (
        <Other
          label={t(`questions.other.${other}`)}
          value={options.some(({ value }) => value === answer) ? undefined : answer}
          onChange={onAnswer}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ other: { maxWidth: 480 } });
