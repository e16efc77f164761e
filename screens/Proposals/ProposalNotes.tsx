import type { Proposal } from "@shelftrail/domain/api/proposals";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { useState } from "react";
import { AppText, Card, DataList, Dialog, Note } from "../../components";
import { useTexts } from "../../hooks";
import StoreWords from "../Routes/StoreWords";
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
  const unplaced = proposal.unplaced.flatMap((why) => {
    const store = stores.get(why.storeId);
    return store ? { ...store, ...why } : [];
  });
  const unplacedTitle = t("result.unplaced", { count: sumOf(unplaced, ({ visits }) => visits) });

  const describe = ({ name, address, visits, reason }: (typeof unplaced)[number]) => (
    <StoreWords name={name} address={address}>
      <AppText variant="small">{`${t("common:visits", { count: visits })} · ${reason}`}</AppText>
    </StoreWords>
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
          message={t("result.atStores", { stores: t("common:stores", { count: unplaced.length }) })}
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
          renderCard={(store) => <Card>{describe(store)}</Card>}
        />
      </Dialog>
    </>
  );
}
