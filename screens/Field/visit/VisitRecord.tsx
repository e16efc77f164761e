import { isFinished } from "@shelftrail/domain/rules/routeState";
import { AppText, Card, Screen, VisitPill } from "../../../components";
import { useFormat, useTexts, useToday } from "../../../hooks";
import { tasksOf, type Stop } from "../../../services/outbox/stop";
import FlagPills from "../FlagPills";
import RulingFacts from "../RulingFacts";
import { rulingsOf } from "../rulings";
import ExcuseFacts from "./ExcuseFacts";
import TaskRecord from "./TaskRecord";
import WorkFacts from "./WorkFacts";

/** A visit that is over, or whose day is, to read and not to change. */
export default function VisitRecord({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const format = useFormat();
  const today = useToday();
  const { visit, store } = stop;
  const isMissed =
    visit.status === "missed" || (visit.status === "pending" && visit.onPlan && visit.date < today);
  const rulings = rulingsOf(visit);

  return (
    <Screen narrow title={store.name} subtitle={store.address}>
      <Card
        gap={6}
        title={format.nearDay(visit.date, "long")}
        trailing={<VisitPill status={isMissed ? "missed" : visit.status} />}
      >
        <WorkFacts stop={stop} />
        <ExcuseFacts reason={null} note={visit.skipNote} photoId={visit.skipPhotoId} />
        {isMissed && <AppText variant="small">{t("visit.missed")}</AppText>}
        <FlagPills flags={visit.flags} />
      </Card>
      {rulings.length > 0 && (
        <Card gap={6} title={t("ruling.title")}>
          <RulingFacts rulings={rulings} />
        </Card>
      )}
      {isFinished(visit) &&
        tasksOf(stop).map((task) => <TaskRecord key={task.templateId} task={task} visit={visit} />)}
    </Screen>
  );
}
