import { signIn } from "@shelftrail/domain/api/accounts";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, Chip, ScrollArea } from "../../components";
import { spacing, tones } from "../../constants/theme";
import { useApiMutation, useIdentity, useServices } from "../../hooks";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../logins";
import type { PositionMode, SimulatedPosition } from "./simulatedPosition";

const POSITIONS: [PositionMode, string][] = [
  ["store", "At the store"],
  ["away", "400 m away"],
  ["real", "Real"],
];

/** One-tap test logins, and for a promoter the simulated position. */
export default function DevBar({ position }: { position: SimulatedPosition }) {
  const role = useIdentity()?.user.role;
  const { session } = useServices();
  const [mode, setMode] = useState(position.mode);
  const enter = useApiMutation(signIn, { onSuccess: (reply) => void session.begin(reply) });
  if (role && role !== "promoter") return null;

  function move(next: PositionMode) {
    position.setMode(next);
    setMode(next);
  }

  return (
    <ScrollArea horizontal style={styles.bar} contentContainerStyle={styles.content}>
      <AppText variant="caption" bold tone="waiting">
        {role ? "GPS" : "Test logins"}
      </AppText>
      {role
        ? POSITIONS.map(([each, label]) => (
            <Chip key={each} label={label} selected={each === mode} onPress={() => move(each)} />
          ))
        : DEMO_LOGINS.map(({ name, email, role: theirs }) => (
            <Chip
              key={email}
              label={`${name.split(" ")[0]} (${theirs})`}
              disabled={enter.isPending}
              onPress={() => enter.mutate({ body: { email, password: DEMO_PASSWORD } })}
            />
          ))}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: tones.waiting.tint, flexGrow: 0, flexShrink: 0 },
  content: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});
