import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  ActionMenu,
  AppText,
  IconButton,
  Row,
  Touchable,
  type Action,
  type IconName,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { useTemplates } from "../../hooks/useTemplates";
import StopMarks, { type StopMarksProps } from "./StopMarks";
import { useIsRoomy } from "./useIsRoomy";

export type StopAction = Action & { icon: IconName };

interface Props extends StopMarksProps {
  /** Its number, which is also the handle to drag it by. */
  leading: ReactNode;
  actions: StopAction[];
  onPress(): void;
}

export default function StopCard({ leading, actions, onPress, ...shown }: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  const roomy = useIsRoomy();
  const templates = useTemplates().data;
  const { stop, times } = shown;
  const { name, address } = stop.store;
  const tasks = stop.templateIds.flatMap(
    (id) => templates?.find((each) => each.id === id)?.name ?? [],
  );
  const work = [
    format.duration(stop.plannedMin),
    stop.templateIds.length ? tasks.join(", ") : t("tasks.none"),
  ];

  return (
    <View style={[sharedStyles.card, styles.card]}>
      {leading}
      <Touchable onPress={onPress} hoverColor={colors.hover} style={styles.words}>
        {times && (
          <AppText variant="small" muted>
            <AppText
              variant="small"
              bold
              tone="info"
            >{`${times.arrivesAt} – ${times.leavesAt}`}</AppText>
            {times.km > 0 && ` · ${format.metres(times.km * 1000)}`}
          </AppText>
        )}
        <AppText variant="title" numberOfLines={2}>
          {name}
        </AppText>
        {address ? (
          <AppText variant="caption" numberOfLines={1}>
            {address}
          </AppText>
        ) : null}
        <AppText variant="caption" muted numberOfLines={1}>
          {work.filter(Boolean).join(" · ")}
        </AppText>
        <StopMarks {...shown} />
      </Touchable>
      <Row gap={0}>
        {roomy ? (
          actions.map((action) => (
            <IconButton
              key={action.icon}
              {...action}
              danger={false}
              tone="neutral"
              label={`${action.label}: ${name}`}
            />
          ))
        ) : (
          <ActionMenu label={`${t("common:moreActions")}: ${name}`} actions={actions} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", overflow: "hidden" },
  words: { flex: 1, gap: 2, outlineOffset: -2, paddingHorizontal: spacing.xs, paddingVertical: 8 },
});
