import { Column, SectionTitle } from "../../../components";
import { spacing } from "../../../constants/theme";
import type { Stop } from "../../../services/outbox/stop";
import StopCard from "./StopCard";

interface Props {
  title: string;
  hint?: string;
  stops: Stop[];
  /** The route in which they have their numbers. */
  route?: Stop[];
}

export default function StopList({ stops, route, ...title }: Props) {
  if (stops.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      <SectionTitle {...title} />
      {stops.map((stop) => (
        <StopCard key={stop.visit.id} stop={stop} number={route && route.indexOf(stop) + 1} />
      ))}
    </Column>
  );
}
