import type { RoutePromoter } from "@shelftrail/domain/api/routes";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { Note } from "../../components";
import { useAskToDiscard, useSession, useTexts, useToday } from "../../hooks";
import type { PlanEditor } from "./usePlanForm";
import { useSlot } from "./useSlot";

interface Props {
  editor: PlanEditor;
  promoter?: RoutePromoter;
  ended: boolean;
  onOpen(routeId: string): void;
  /** Takes the stops of a route that is not saved yet to the one that has its day. */
  onCarry(routeId: string): void;
}

/** What a supervisor should know about giving this day to this promoter. */
export default function DayNotes({
  editor: { form, route },
  promoter,
  ended,
  onOpen,
  onCarry,
}: Props) {
  const t = useTexts("routes");
  const askToDiscard = useAskToDiscard();
  const today = useToday();
  const { holidays } = useSession().company;
  const { planned, absent } = useSlot(form);
  if (ended) return <Note tone="neutral" message={t("notes.ended")} />;
  if (!promoter) return null;
  const { name, status, workDays } = promoter;

  async function open(routeId: string) {
    if (form.stops.length === 0 || (await askToDiscard())) onOpen(routeId);
  }

  const ownSlot = route?.promoterId === form.promoterId && route.date === form.date;
  if (planned && !ownSlot && planned.id !== route?.id) {
    const action =
      !route && form.stops.length > 0
        ? { label: t("notes.addToOther"), onPress: () => onCarry(planned.id) }
        : { label: t("notes.openOther"), onPress: () => open(planned.id) };
    return <Note tone="warning" message={t("notes.taken", { name })} action={action} />;
  }

  const warnings = [
    form.date < today && t("notes.past"),
    status === "inactive" && t("notes.inactive", { name }),
    absent && t("notes.absent", { name }),
    holidays.includes(form.date) && t("notes.holiday"),
    !workDays.includes(weekdayOf(form.date)) && t("notes.dayOff", { name }),
    status === "pending" && t("notes.invited", { name }),
  ].filter(Boolean);
  return (
    warnings.length > 0 && (
      <Note tone="waiting" icon="calendar-alert" message={warnings.join(" ")} />
    )
  );
}
