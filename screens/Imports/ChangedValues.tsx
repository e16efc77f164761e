import type { ChangedRow } from "@shelftrail/domain/api/imports";
import { AppText } from "../../components";
import { useTexts } from "../../hooks";
import RowRemark from "./RowRemark";
import { useValueText } from "./useValueText";

export default function ChangedValues({ row, name, detail, changes }: ChangedRow) {
  const t = useTexts("imports");
  const textOf = useValueText();
  return (
    <RowRemark row={row}>
      <AppText variant="small" bold>
        {name}
        {detail ? <AppText variant="small" muted>{` · ${detail}`}</AppText> : null}
      </AppText>
      {changes.map(({ field, from, to }) => (
        <AppText key={field} variant="small" muted selectable>
          {`${t(`fields.${field}`)}: ${textOf(field, from) || t("blank")} → `}
          <AppText variant="small">{textOf(field, to) || t("blank")}</AppText>
        </AppText>
      ))}
    </RowRemark>
  );
}
