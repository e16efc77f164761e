import { Note } from "../../../components";
import { useAppSelector, useTexts } from "../../../hooks";

/** Warns that another account has left work on this phone, without saying whose or what. */
export default function OthersNote() {
  const t = useTexts("field");
  const count = useAppSelector(({ outbox }) => outbox.othersUnsent);
  return (
    count > 0 && (
      <Note
        tone="warning"
        title={t("unsent.othersTitle")}
        message={t("unsent.others", { count })}
      />
    )
  );
}
