import type { Brand } from "@shelftrail/domain/api/brands";
import { listSurplus, removeSurplus, type Surplus } from "@shelftrail/domain/api/contracts";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { useState } from "react";
import { CheckboxField, DataList, Dialog, errorMessage, Note } from "../../components";
import { useApiMutation, useApiQuery, useFormat, useTexts } from "../../hooks";
import { filterOf } from "./page";

const SHOWN_WHOLE = 20;

function SurplusDialog({ lines, onClose }: { lines: Surplus[]; onClose(): void }) {
  const t = useTexts("brands");
  const format = useFormat();
  const [kept, setKept] = useState<string[]>([]);
  const [failure, setFailure] = useState<string>();
  const remove = useApiMutation(removeSurplus, { success: t("surplus.done"), onSuccess: onClose });
  const contractIds = lines.map((line) => line.contractId).filter((id) => !kept.includes(id));
  const isLong = lines.length > SHOWN_WHOLE;

  const row = ({ contractId, storeName, templateName, dates, repeatingDays: count }: Surplus) => (
    <CheckboxField
      key={contractId}
      label={storeName}
      hint={[
        templateName,
        dates.length > 0 &&
          `${t("common:visits", { count: dates.length })}, ${format.dayRange(dates[0], dates[dates.length - 1])}`,
        count && t("surplus.repeating", { count }),
      ]
        .filter(Boolean)
        .join(" · ")}
      value={!kept.includes(contractId)}
      onChange={(off) =>
        setKept(off ? kept.filter((id) => id !== contractId) : [...kept, contractId])
      }
    />
  );

  return (
    <Dialog
      tall={isLong}
      title={t("surplus.title")}
      message={t("surplus.message")}
      onClose={onClose}
      failure={failure}
      action={{
        label: t("surplus.action"),
        danger: true,
        disabled: contractIds.length === 0,
        busy: remove.isPending,
        onPress: () =>
          remove.mutate(
            { body: { contractIds } },
            { onError: (error) => setFailure(errorMessage(error)) },
          ),
      }}
    >
      {isLong ? (
        <DataList items={lines} keyOf={(line) => line.contractId} renderCard={row} />
      ) : (
        lines.map(row)
      )}
    </Dialog>
  );
}

/** Offers to take off the plan what the contract no longer asks for. */
export default function SurplusNote({ brand }: { brand: Brand | null }) {
  const t = useTexts("brands");
  const lines = useApiQuery(listSurplus, { query: filterOf(brand) }).data?.items ?? [];
  const [reviewed, setReviewed] = useState<Surplus[]>();
  const count = sumOf(lines, ({ dates }) => dates.length);
  if (lines.length === 0) return null;
  return (
    <Note
      tone="warning"
      message={count > 0 ? t("surplus.note", { count }) : t("surplus.noteRepeating")}
      action={{ label: t("surplus.review"), onPress: () => setReviewed(lines) }}
    >
      {reviewed && <SurplusDialog lines={reviewed} onClose={() => setReviewed(undefined)} />}
    </Note>
  );
}
