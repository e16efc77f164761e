import type { Proposal } from "@shelftrail/domain/api/proposals";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { useState } from "react";
import { AppText, Card, DataList, Dialog, Note } from "../../components";
import { useTexts } from "../../hooks";
import type { StoresById } from "./types";

/** What became of a proposal, and which visits it does not hold. */
export default function ProposalNotes({
  proposal,
  stores,
}: {
  proposal: Proposal;
  stores: StoresById;
}) {
  const t = useTexts("proposals");
  const [listing, setListing] = useState(false);
  const { acceptance, alreadyPlanned } = proposal;
  const unplaced = proposal.unplaced.filter(({ storeId }) => stores.has(storeId));
  const unplacedTitle = t("result.unplaced", { count: sumOf(unplaced, ({ visits }) => visits) });

  const describe = ({ storeId, visits, reason }: Proposal["unplaced"][number]) => (
    <>
      <AppText variant="small" bold>
        {stores.get(storeId)?.name} · {t("common:visits", { count: visits })}
      </AppText>
      <AppText variant="small">{reason}</AppText>
    </>
  );

  return (
    <>
      {acceptance && acceptance.created > 0 && (
        <Note
          tone="success"
          title={t("accepted.title", { count: acceptance.created })}
          message={t("accepted.hint")}
        />
      )}
      {acceptance && acceptance.leftOut > 0 && (
        <Note tone="warning" message={t("accepted.leftOut", { count: acceptance.leftOut })} />
      )}
      {unplaced.length === 1 && (
        <Note tone="warning" title={unplacedTitle}>
          {describe(unplaced[0])}
        </Note>
      )}
      {unplaced.length > 1 && (
        <Note
          tone="warning"
          title={unplacedTitle}
          message={t("common:stores", { count: unplaced.length })}
          action={{ label: t("result.seeWhy"), onPress: () => setListing(true) }}
        />
      )}
      {alreadyPlanned > 0 && (
        <Note message={t("result.alreadyPlanned", { count: alreadyPlanned })} />
      )}
      <Dialog tall visible={listing} title={unplacedTitle} onClose={() => setListing(false)}>
        <DataList
          items={unplaced}
          keyOf={({ storeId }) => storeId}
          renderCard={(store) => <Card gap={2}>{describe(store)}</Card>}
        />
      </Dialog>
    </>
  );
}
