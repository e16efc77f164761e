import type { BoardDay, BoardRow } from "@shelftrail/domain/api/week";
import { holdsDay, type DayRange } from "@shelftrail/domain/rules/repeating";
import { warningsOf } from "../Routes/RouteWarnings";

export interface BoardCell {
  row: BoardRow;
  date: string;
}

export const routeOn = ({ row, date }: BoardCell) => row.days.find((day) => day.date === date);

export const TROUBLES = {
  uncovered: { tone: "error", icon: "account-alert-outline" },
  overloaded: { tone: "warning", icon: "clock-alert-outline" },
  closed: { tone: "warning", icon: "store-off-outline" },
} as const;

export const ABSENT_ICON = "account-clock-outline";

export const absenceOn = <Absence extends DayRange>(absences: Absence[], date: string) =>
  absences.find((days) => holdsDay(days, date));

export function troubleOf(row: BoardRow, day: BoardDay, today: string) {
  const away = absenceOn(row.absences, day.date) || row.status === "inactive";
  if (away && day.date >= today && day.status !== "done") return "uncovered";
  const { overloaded, closed } = warningsOf(day, today);
  return overloaded ? "overloaded" : closed > 0 ? "closed" : undefined;
}
