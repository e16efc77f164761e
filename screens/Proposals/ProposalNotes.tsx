import type { Acceptance, Proposal } from "@shelftrail/domain/api/proposals";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { useState } from "react";
import { AppText, Card, DataList, Dialog, Note } from "../../components";
import { useTexts } from "../../hooks";
import StoreWords from "../Routes/StoreWords";
import type { StoresById } from "./types";
import { useTaskNames } from "./useTaskNames";

function AcceptedNote({ created, changed, published, repeating }: Acceptance) {
  const t = useTexts("proposals");
  const facts = [
    changed > 0 && created > 0 && t("accepted.alsoCreated", { count: created }),
    published > 0 && t("accepted.notified"),
    created + changed > published && t("accepted.hint"),
    repeating > 0 && t("accepted.repeating", { count: repeating }),
  ];
  return (
    <Note
      tone="success"
      title={
        changed > 0
          ? t("accepted.changed", { count: changed })
          : t("accepted.title", { count: created })
      }
      message={facts.filter(Boolean).join(" ")}
    />
  );
}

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
  const namesOf = useTaskNames();
  const { acceptance, alreadyPlanned } = proposal;
  const published = proposal.routes.filter(({ before }) => before?.published).length;
  const unplaced = proposal.unplaced.flatMap((why, index) => {
    const store = stores.get(why.storeId);
    return store ? { ...store, ...why, key: String(index) } : [];
  });
  const unplacedTitle = t("result.unplaced", { count: sumOf(unplaced, ({ visits }) => visits) });

  const describe = ({ name, address, templateIds, visits, reason }: (typeof unplaced)[number]) => (
    <StoreWords name={name} address={address}>
      <AppText variant="small">
        {[t("common:visits", { count: visits }), namesOf(templateIds)].filter(Boolean).join(" · ")}
      </AppText>
      <AppText variant="small">{reason}</AppText>
    </StoreWords>
  );

  return (
    <>
      {acceptance && acceptance.created + acceptance.changed > 0 && (
        <AcceptedNote {...acceptance} />
      )}
      {!acceptance && published > 0 && (
        <Note message={t("result.published", { count: published })} />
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
          message={t("result.atStores", {
            stores: t("common:stores", {
              count: new Set(unplaced.map(({ storeId }) => storeId)).size,
            }),
          })}
          action={{ label: t("result.seeWhy"), onPress: () => setListing(true) }}
        />
      )}
      {alreadyPlanned > 0 && (
        <Note message={t("result.alreadyPlanned", { count: alreadyPlanned })} />
      )}
      <Dialog tall visible={listing} title={unplacedTitle} onClose={() => setListing(false)}>
        <DataList
          items={unplaced}
          keyOf={({ key }) => key}
          renderCard={(store) => <Card>{describe(store)}</Card>}
        />
      </Dialog>
    </>
  );
}
