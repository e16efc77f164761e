import type { ProposalRequest, ProposedRoute } from "@shelftrail/domain/api/proposals";
import { useState } from "react";
import { AppText, Card, DataList, Dialog, Icon, Note, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import type { ProposalFocus } from "../../types/navigation/proposals";
import { LONG_WAIT_MIN } from "../Routes/FitNote";
import { WaitPill } from "../Routes/StopMarks";
import StoreWords from "../Routes/StoreWords";
import { totalsOf, waitMinOf } from "./totals";
import type { StoresById } from "./types";

interface Props {
  routes: ProposedRoute[];
  promoters: ProposalRequest["promoters"];
  stores: StoresById;
  onFocus(focus: ProposalFocus): void;
}

/** The days on which someone waits long for stores to open, the longest wait first. */
export default function WaitingNote({ routes, promoters, stores, onFocus }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const [listing, setListing] = useState(false);
  const days = routes
    .filter((route) => waitMinOf(route) >= LONG_WAIT_MIN)
    .sort((a, b) => waitMinOf(b) - waitMinOf(a));
  if (days.length === 0) return null;
  const title = t("waiting.title", { count: days.length });

  function card({ promoterId, date, waits }: ProposedRoute) {
    function show() {
      setListing(false);
      onFocus({ promoterId, date });
    }
    const name = promoters.find(({ id }) => id === promoterId)?.name;
    return (
      <Card gap={spacing.xs} onPress={show}>
        <Row>
          <AppText variant="title" style={sharedStyles.fill}>
            {[format.day(date), name].filter(Boolean).join(" · ")}
          </AppText>
          <Icon name="chevron-right" tone="neutral" />
        </Row>
        {waits.map(({ storeId, ...wait }) => {
          const store = stores.get(storeId);
          return (
            store && (
              <StoreWords key={storeId} {...store}>
                <WaitPill {...wait} />
              </StoreWords>
            )
          );
        })}
      </Card>
    );
  }

  return (
    <>
      <Note
        tone="waiting"
        icon="timer-sand"
        title={title}
        message={t("waiting.total", { wait: format.duration(totalsOf(days).waitMin) })}
        action={{ label: t("waiting.see"), onPress: () => setListing(true) }}
      />
      <Dialog tall visible={listing} title={title} onClose={() => setListing(false)}>
        <DataList
          items={days}
          keyOf={({ promoterId, date }) => promoterId + date}
          header={<AppText variant="small">{t("waiting.hint")}</AppText>}
          renderCard={card}
        />
      </Dialog>
    </>
  );
}
