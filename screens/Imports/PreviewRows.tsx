import type { ImportKind, PreviewRow, ShownField } from "@shelftrail/domain/api/imports";
import { formatPoint } from "@shelftrail/domain/rules/coordinates";
import { useState } from "react";
import {
  AppText,
  Button,
  Card,
  Column,
  Pill,
  Row,
  Table,
  type TableColumn,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import { useValueText } from "./useValueText";

const OUTCOME_TONES = { created: "success", updated: "info", unchanged: "neutral" } as const;
const ROWS_A_STEP = 20;

interface Props {
  kind: ImportKind;
  rows: PreviewRow[];
  /** How many the whole sheet has, of which `rows` are the first. */
  total: number;
}

const detailOf = ({ detail, lat = null, lon = null }: PreviewRow) =>
  detail || (lat !== null && lon !== null ? formatPoint({ lat, lon }) : "");

export default function PreviewRows({ kind, rows, total }: Props) {
  const t = useTexts("imports");
  const wide = useIsWide();
  const [most, setMost] = useState(ROWS_A_STEP);
  const textOf = useValueText();
  const shown = rows.slice(0, most);
  const fields = [
    ...new Set(rows.flatMap(({ values = {} }) => Object.keys(values) as ShownField[])),
  ];
  const valuesOf = ({ values = {} }: PreviewRow) =>
    fields.flatMap((field) => {
      const text = textOf(field, values[field]);
      return text ? `${t(`fields.${field}`)}: ${text}` : [];
    });

  const roleOf = ({ role }: PreviewRow) => role && t(`common:role.${role}`);
  const pillsOf = ({ outcome, pinConfirmed }: PreviewRow) => (
    <Row wrap gap={spacing.xs}>
      <Pill soft tone={OUTCOME_TONES[outcome]} label={t(`outcome.${outcome}`)} />
      {pinConfirmed === false && (
        <Pill soft tone="waiting" label={t("common:exceptionKind.pin_unconfirmed")} />
      )}
    </Row>
  );
  const columns: TableColumn<PreviewRow>[] = [
    { title: t("row"), width: 48, render: ({ row }) => row },
    { title: t("fields.name"), flex: 3, render: ({ name }) => name },
    { title: t("fields.code"), width: 84, render: ({ code }) => code },
    { title: t("fields.chain"), flex: 2, render: ({ chain }) => chain },
    {
      title: t(`${kind}.detail`),
      flex: kind === "stores" || kind === "team" ? 4 : 2,
      render: detailOf,
    },
    { title: t("fields.role"), render: roleOf },
    ...fields.map((field) => ({
      title: t(`fields.${field}`),
      flex: rows.some(({ values }) => textOf(field, values?.[field]).length > 6) ? 2 : 1.3,
      render: ({ values }: PreviewRow) => textOf(field, values?.[field]),
    })),
    { title: t("outcome.title"), width: kind === "stores" ? 200 : 110, render: pillsOf },
  ];

  return (
    <Column gap={spacing.sm}>
      {wide ? (
        <Table items={shown} columns={columns.filter((column) => rows.some(column.render))} />
      ) : (
        shown.map((row) => (
          <Card key={row.row} gap={spacing.xs}>
            <AppText variant="title">{row.name}</AppText>
            {[detailOf(row), ...valuesOf(row)].filter(Boolean).map((line) => (
              <AppText key={line} variant="small">
                {line}
              </AppText>
            ))}
            <AppText variant="caption" muted>
              {[t("rowNumber", { row: row.row }), row.code, row.chain, roleOf(row)]
                .filter(Boolean)
                .join(" · ")}
            </AppText>
            {pillsOf(row)}
          </Card>
        ))
      )}
      {shown.length < total && (
        <AppText variant="small" muted centred>
          {t("firstRows", { shown: shown.length, total })}
        </AppText>
      )}
      {most < rows.length && (
        <Button
          variant="text"
          label={t("common:list.more")}
          onPress={() => setMost(most + ROWS_A_STEP)}
        />
      )}
    </Column>
  );
}
