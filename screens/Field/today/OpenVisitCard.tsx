import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@shelftrail/domain/rules/visitWork";
import { AppText, Button } from "../../../components";
import { useTexts } from "../../../hooks";
import { progressOf, type Stop } from "../../../services/outbox/stop";
import Fact, { ReceiptFact } from "../Fact";
import { useProductCounts } from "../products/kept";
import { useWhen } from "../useWhen";
import LeadCard from "./LeadCard";

interface Props {
  stop: Stop;
  workableFrom: string;
}

export default function OpenVisitCard({ stop, workableFrom }: Props) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const { visit } = stop;
  const when = useWhen()(visit.checkInAt ?? visit.date);
  const left = !isOpen(visit) || visit.date < workableFrom;
  const { answered, total } = progressOf(stop, useProductCounts(stop));

  return (
    <LeadCard
      label={t(left ? "today.leftOpen" : "today.openVisit")}
      tone={left ? "warning" : "info"}
      store={stop.store}
      facts={
        left ? (
          <AppText variant="small">{t("today.leftOpenHint", { when })}</AppText>
        ) : (
          <>
            <Fact
              icon="login"
              parts={[
                t("visit.checkedIn", { when }),
                total > 0 && t("visit.answered", { answered, total }),
              ]}
            />
            <ReceiptFact stop={stop} />
          </>
        )
      }
    >
      <Button
        label={t(left ? "today.finishVisit" : "today.continueVisit")}
        icon="clipboard-check-outline"
        onPress={() => navigation.navigate("VisitScreen", { visitId: visit.id })}
      />
    </LeadCard>
  );
}
