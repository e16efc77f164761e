import { useWatch } from "react-hook-form";
import { Screen, SelectField } from "../../components";
import { useTexts } from "../../hooks";
import { useBrands } from "../../hooks/useBrands";
import LatestProposals from "./LatestProposals";
import { useProposalForm, type FormProps } from "./useProposalForm";
import WhoAndWhen from "./WhoAndWhen";

// No brand's name begins with a space.
const ALL = " all";
const OWN = " own";

/** Plans what the contracts still need, into the days as they are. */
export default function ContractsForm({ earlier, ...props }: FormProps) {
  const t = useTexts("proposals");
  const form = useProposalForm({
    ...props,
    earlier: { fill: true, ...earlier, fromContracts: true },
  });
  const [brand, own] = useWatch({ control: form.control, name: ["brand", "own"] });
  const listed = useBrands().data?.map(({ name }) => name) ?? [];
  const names = brand && !listed.includes(brand) ? [brand, ...listed] : listed;

  function choose(value: string) {
    form.setValue("brand", names.includes(value) ? value : undefined);
    form.setValue("own", value === OWN || undefined);
  }

  return (
    <Screen
      narrow
      title={t("contracts.title")}
      subtitle={t("contracts.intro")}
      failure={form.failure}
      mainAction={{
        label: t("form.submit"),
        icon: "auto-fix",
        onPress: form.submit,
        busy: form.saving,
      }}
    >
      <WhoAndWhen form={form}>
        {names.length > 0 && (
          <SelectField
            label={t("contracts.which")}
            hint={t("contracts.whichHint")}
            value={brand ?? (own ? OWN : ALL)}
            onChange={choose}
            options={[
              { value: ALL, label: t("contracts.all") },
              ...names.map((name) => ({ value: name, label: name })),
              { value: OWN, label: t("contracts.own") },
            ]}
          />
        )}
      </WhoAndWhen>
      <LatestProposals edited={form.edited} onOpen={props.onOpen} />
    </Screen>
  );
}
