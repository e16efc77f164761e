import { minutesInStore } from "@shelftrail/domain/rules/routeState";
import { amongVisitColumns, type Edition } from "./columns";
import type { VisitRow } from "./visitRows";

export function visitColumns(edition: Edition) {
  const { words, localTime, selection } = edition;
  const names = new Map(selection.terms.map((term) => [term.templateId, term.templateName]));
  const moment = (title: string, field: "checkInAt" | "checkOutAt") => ({
    title,
    kind: "moment" as const,
    width: 18,
    value: (row: VisitRow) => row[field] && localTime(row[field]),
  });
  return amongVisitColumns<VisitRow>(edition, [
    { title: words.stop, width: 8, value: (row) => row.seq },
    { title: words.plannedArrival, value: (row) => row.plannedArrival },
    moment(words.checkIn, "checkInAt"),
    moment(words.checkOut, "checkOutAt"),
    { title: words.plannedMinutes, value: (row) => row.plannedMin },
    { title: words.minutesInStore, value: minutesInStore },
    { title: words.distance, value: (row) => row.checkInDistM },
    {
      title: words.accuracy,
      value: (row) => row.checkInAccuracyM && Math.round(row.checkInAccuracyM),
    },
    { title: words.photosTaken, value: (row) => row.photosTaken },
    { title: words.photosReceived, value: (row) => row.photosReceived },
    {
      title: words.templates,
      width: 34,
      value: (row) => row.templateIds.flatMap((id) => names.get(id) ?? []).join(", "),
    },
    { title: words.address, width: 40, value: (row) => row.storeAddress },
    { title: words.skipReason, width: 30, value: (row) => row.skipReason },
  ]);
}
