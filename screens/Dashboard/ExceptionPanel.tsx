import type { Dashboard } from "@shelftrail/domain/api/dashboard";
import { Button, IconDisc, ListRow, Pill } from "../../components";
import { useTexts } from "../../hooks";
import { useCloseDialog } from "../Exceptions/CloseDialog";
import ExceptionRow from "../Exceptions/ExceptionRow";
import Panel from "./Panel";
import { countedAs } from "./tally";

const SHOWN = 5;

interface Props extends Pick<Dashboard, "exceptions" | "openExceptions"> {
  onSeeAll(): void;
}

export default function ExceptionPanel({ exceptions, openExceptions: count, onSeeAll }: Props) {
  const t = useTexts("reports");
  const closing = useCloseDialog();
  const shown = countedAs(count);

  return (
    <>
      <Panel
        title={t("exceptions.title")}
        trailing={
          count > 0 && <Pill tone="warning" label={t("exceptions.openCount", { count, shown })} />
        }
      >
        {count === 0 && (
          <ListRow
            leading={<IconDisc name="check" tone="success" />}
            title={t("exceptions.noneTitle")}
            detail={t("exceptions.noneMessage")}
          />
        )}
        {exceptions.slice(0, SHOWN).map((exception) => (
          <ExceptionRow key={exception.id} exception={exception} onClose={closing.ask} />
        ))}
        <Button variant="text" compact label={t("exceptions.seeAll")} onPress={onSeeAll} />
      </Panel>
      {closing.dialog}
    </>
  );
}
