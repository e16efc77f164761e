import { ListGroup, ListRow } from "../../components";
import { useSession, useTexts } from "../../hooks";

export default function ErasureFacts() {
  const t = useTexts("account");
  const { user, company } = useSession();
  return (
    <ListGroup>
      <ListRow icon="eraser" title={t("erase.removed")} detail={t("erase.removedDetail")} />
      <ListRow
        icon="incognito"
        title={t("erase.kept", { company: company.name })}
        detail={t("erase.keptDetail")}
      />
      {user.role === "admin" && (
        <ListRow icon="domain" title={t("erase.workspace")} detail={t("erase.workspaceDetail")} />
      )}
    </ListGroup>
  );
}
