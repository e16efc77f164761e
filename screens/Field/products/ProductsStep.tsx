import { useNavigation } from "@react-navigation/native";
import type { Step } from "@shelftrail/domain/api/steps";
import { isSameStep } from "@shelftrail/domain/rules/steps";
import { AppText, Button, Column, Meter } from "../../../components";
import StepCard from "../../../components/StepCard";
import { spacing } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import { observedAt, type Stop } from "../../../services/outbox/stop";
import { useProductLists } from "./kept";

interface Props {
  stop: Stop;
  templateId: string;
  step: Step;
  blocking: boolean;
}

/** A products step among the others: how far it is, and the way to its list. */
export default function ProductsStep({ stop, templateId, step, blocking }: Props) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const at = { templateId, stepId: step.id };
  const products = useProductLists(stop).get(templateId);
  const observed = observedAt(stop.visit, at);
  const seen = products?.flatMap(({ id }) => observed.get(id) ?? []) ?? [];
  const missing = seen.filter(({ present }) => present === false).length;
  const done =
    seen.length === products?.length && !stop.drafts.some((each) => isSameStep(each, at));
  const open = () => navigation.navigate("ShelfScreen", { visitId: stop.visit.id, ...at });
  const progress = t("products.progress", { seen: seen.length, total: products?.length ?? "…" });

  const control =
    products?.length === 0 ? (
      <AppText variant="small" muted>
        {t("products.none")}
      </AppText>
    ) : (
      <Column gap={spacing.sm}>
        <AppText variant="small" muted>
          {products === null ? t("products.notHere") : progress}
          {missing > 0 && ` · ${t("products.missingCount", { count: missing })}`}
        </AppText>
        <Meter
          thin
          label={progress}
          tone={done ? "success" : "info"}
          value={seen.length / (products?.length ?? 1)}
        />
        <Button variant="outlined" icon="barcode-scan" label={t("products.open")} onPress={open} />
      </Column>
    );
  return <StepCard {...{ step, blocking, done, control }} value={null} onAnswer={open} />;
}
