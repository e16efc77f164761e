import { IMPORT_FIELDS, type ImportKind, type SheetOutline } from "@shelftrail/domain/api/imports";
import { StyleSheet } from "react-native";
import { AppText, Button, ContextCard, Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useColumnTitles } from "./useColumnTitles";

interface Props {
  kind: ImportKind;
  name: string;
  outline: SheetOutline;
  /** Left out where choosing the columns is the screen's main action. */
  onColumns?(): void;
  onOtherFile(): unknown;
}

/** The file, and what each of its columns was taken for. */
export default function FileCard({ kind, name, outline, onColumns, onOtherFile }: Props) {
  const t = useTexts("imports");
  const titles = useColumnTitles(outline);
  const { mapping, rows, sheet, sheets, dayColumns = [] } = outline;
  const used = [...Object.values(mapping), ...dayColumns];
  const unused = titles.filter((_, index) => !used.includes(index));
  const dayTitles = [...new Set([dayColumns[0], ...dayColumns.slice(-1)])].map(
    (index) => titles[index],
  );
  const detail =
    t("rows", { count: rows }) +
    (sheets.length > 1 ? ` · ${t("oneSheetOf", { sheet, count: sheets.length })}` : "");

  return (
    <ContextCard icon="file-table-outline" title={name} detail={detail}>
      <Row wrap gap={spacing.xs}>
        {IMPORT_FIELDS[kind]
          .filter((field) => field in mapping)
          .map((field) => {
            const [title, meaning] = [titles[mapping[field]], t(`fields.${field}`)];
            const isSame = title.toLowerCase() === meaning.toLowerCase();
            return (
              <Pill
                key={field}
                soft
                tone="info"
                label={isSame ? meaning : `${title} → ${meaning}`}
              />
            );
          })}
        {dayColumns.length > 0 && (
          <Pill soft tone="info" label={`${dayTitles.join(" … ")} → ${t("fields.days")}`} />
        )}
      </Row>
      {unused.length > 0 && (
        <AppText variant="small" muted numberOfLines={2}>
          {t("columns.unused", { titles: unused.join(", ") })}
        </AppText>
      )}
      <Row wrap>
        {onColumns && (
          <Button
            label={t("columns.change")}
            onPress={onColumns}
            variant="outlined"
            compact
            style={styles.button}
          />
        )}
        <Button
          label={t("otherFile")}
          onPress={onOtherFile}
          variant="outlined"
          compact
          style={styles.button}
        />
      </Row>
    </ContextCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: 320 } });
