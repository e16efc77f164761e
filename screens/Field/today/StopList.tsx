import type { Today } from "@shelftrail/domain/api/today";
import { useDeferredValue } from "react";
import { Column, SectionTitle } from "../../../components";
import { spacing } from "../../../constants/theme";
import type { Stop } from "../../../services/outbox/stop";
import { coveredAt } from "./order";
import StopCard from "./StopCard";

/** The rest are out of view at first, and are drawn once the screen shows. */
const DRAWN_FIRST = 2;

interface Props {
  title: string;
  hint?: string;
  stops: Stop[];
  /** The route in which they have their numbers. */
  route?: Stop[];
  plan?: Today;
}

export default function StopList({ stops, route, plan, ...title }: Props) {
  const drawn = useDeferredValue(Infinity, DRAWN_FIRST);
  if (stops.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      <SectionTitle {...title} />
      {stops.slice(0, drawn).map((stop) => (
        <StopCard
          key={stop.visit.id}
          stop={stop}
          covered={coveredAt(stop, plan)}
          number={route && route.indexOf(stop) + 1}
        />
      ))}
    </Column>
  );
}
