import type { ImportKind } from "@shelftrail/domain/api/imports";
import { LIMITS } from "@shelftrail/domain/limits";
import { AppText, Card, Column, IconDisc, Row, SourceTiles } from "../../components";
import { useTexts } from "../../hooks";

const TIPS = [
  { name: "columns", icon: "table-column" },
  { name: "next", icon: "eye-check-outline" },
  { name: "again", icon: "autorenew" },
] as const;

export default function SheetSource({ kind, onPick }: { kind: ImportKind; onPick(): unknown }) {
  const t = useTexts("imports");
  return (
    <>
      <Card title={t("source")}>
        <SourceTiles sources={["file"]} onPick={onPick} />
        <AppText variant="small" muted>
          {t("limits", { megabytes: LIMITS.fileMb, rows: LIMITS.importRows })}
        </AppText>
      </Card>
      <Card>
        {TIPS.map(({ name, icon }) => (
          <Row key={name} top gap={12}>
            <IconDisc name={icon} />
            <Column fill gap={2}>
              <AppText variant="title">{t(`tips.${name}`)}</AppText>
              <AppText variant="small" muted>
                {t(`${kind}.tips.${name}`)}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
