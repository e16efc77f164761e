import { IMPORT_CALLS } from "@shelftrail/domain/api/imports";
import { roleAllows } from "@shelftrail/domain/rules/access";
import { EmptyState, Screen } from "../../components";
import { useSession, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import ImportSteps from "./ImportSteps";

export default function SheetImportScreen({ navigation, route }: ScreenProps<"SheetImportScreen">) {
  const t = useTexts("imports");
  const { user } = useSession();
  const { importId, brandId, templateId, paste } = route.params;
  const kind = Object.hasOwn(IMPORT_CALLS, route.params.kind) ? route.params.kind : "stores";

  if (!roleAllows(user.role, IMPORT_CALLS[kind].access)) {
    return (
      <Screen title={t(`${kind}.title`)}>
        <EmptyState icon="lock-outline" title={t("adminsOnly")} message={t("adminsOnlyHint")} />
      </Screen>
    );
  }
  return (
    <ImportSteps
      key={kind}
      kind={kind}
      owner={{ brandId, templateId }}
      startsWithPaste={Boolean(paste)}
      importId={importId}
      onImportId={(importId) => navigation.setParams({ importId })}
    />
  );
}
