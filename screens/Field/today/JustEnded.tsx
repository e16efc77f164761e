import { View } from "react-native";
import { useMinutesSince, useTexts } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import Fact from "../Fact";
import { endOf } from "./order";

/** Confirms a check-out or skip for a minute. A toast would lie over the next stop's buttons. */
export default function JustEnded({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const done = stop.visit.status === "done";
  if (useMinutesSince(endOf(stop)) !== 0) return null;
  return (
    <View role="status">
      <Fact
        icon={done ? "check-circle-outline" : "debug-step-over"}
        tone={done ? "success" : "warning"}
        parts={[t(done ? "visit.checkedOutOf" : "skip.done", { store: stop.store.name })]}
      />
    </View>
  );
}
