import type { ImportKind, PreviewRow } from "@shelftrail/domain/api/imports";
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

const OUTCOME_TONES = { created: "success", updated: "info", unchanged: "neutral" } as const;
const ROWS_A_STEP = 20;

interface Props {
  kind: ImportKind;
  rows: PreviewRow[];
  /** How many the whole sheet has, of which `rows` are the first. */
  total: number;
}

const detailOf = ({ detail, lat, lon }: PreviewRow) =>
  detail || (lat !== null && lon !== null ? formatPoint({ lat, lon }) : "");

export default function PreviewRows({ kind, rows, total }: Props) {
  const t = useTexts("imports");
  const wide = useIsWide();
  const [most, setMost] = useState(ROWS_A_STEP);
  const shown = rows.slice(0, most);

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
    { title: t("fields.name"), flex: 2, render: ({ name }) => name },
    { title: t("fields.code"), render: ({ code }) => code },
    { title: t("fields.chain"), render: ({ chain }) => chain },
    { title: t(kind === "stores" ? "fields.address" : "fields.email"), flex: 3, render: detailOf },
    { title: t("fields.role"), render: roleOf },
    { title: t("outcome.title"), width: 220, render: pillsOf },
  ];

  return (
    <Column gap={spacing.sm}>
      {wide ? (
        <Table items={shown} columns={columns.filter((column) => rows.some(column.render))} />
      ) : (
        shown.map((row) => (
          <Card key={row.row} gap={spacing.xs}>
            <AppText variant="title">{row.name}</AppText>
            <AppText variant="small">{detailOf(row)}</AppText>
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
