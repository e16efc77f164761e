import {
  IMPORT_FIELDS,
  type ImportKind,
  type SheetChoices,
  type SheetOutline,
} from "@shelftrail/domain/api/imports";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Dialog, Row, SelectField } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useColumnTitles } from "./useColumnTitles";

interface Props {
  kind: ImportKind;
  outline: SheetOutline;
  onChoose(choices: SheetChoices): void;
  onClose(): void;
}

export default function ColumnsDialog({ kind, outline, onChoose, onClose }: Props) {
  const t = useTexts("imports");
  const { sheet, sheets, columns } = outline;
  const [mapping, setMapping] = useState<Record<string, number | null>>(() =>
    Object.fromEntries(IMPORT_FIELDS[kind].map((field) => [field, outline.mapping[field] ?? null])),
  );
  const edited = Object.entries(mapping).some(
    ([field, index]) => index !== (outline.mapping[field] ?? null),
  );
  const options = [
    { value: undefined, label: t("columns.none") },
    ...useColumnTitles(outline).map((label, value) => ({ value, label })),
  ];

  return (
    <Dialog
      title={t("columns.title")}
      onClose={onClose}
      edited={edited}
      action={{ label: t("columns.apply"), onPress: () => onChoose({ sheet, mapping }) }}
    >
      {sheets.length > 1 && (
        <SelectField
          label={t("columns.sheet")}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(chosen) => onChoose({ sheet: chosen })}
        />
      )}
      <Row wrap top gap={spacing.md}>
        {IMPORT_FIELDS[kind].map((field) => (
          <SelectField
            key={field}
            label={t(`fields.${field}`)}
            hint={columns[mapping[field] ?? columns.length]?.samples[0]}
            options={options}
            value={mapping[field] ?? undefined}
            onChange={(index) => setMapping({ ...mapping, [field]: index ?? null })}
            style={styles.field}
          />
        ))}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: 180, flexGrow: 1 } });
