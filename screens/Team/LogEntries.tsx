import type { FieldChanges, LogEntry } from "@shelftrail/domain/api/audit";
import { AppText, Card, Column, type TableColumn } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { isFieldName, useFieldWords, type FieldName } from "./useFieldWords";

function Details({ entry: { changes, note } }: { entry: LogEntry }) {
  const t = useTexts("team");
  const words = useFieldWords();

  function describe(name: FieldName, change: FieldChanges[string]) {
    const [from, to] = [change.from, change.to].map((value) => words.say(name, value));
    if (name === "holidays") {
      const parts = [to && t("log.added", { days: to }), from && t("log.removed", { days: from })];
      return parts.filter(Boolean).join(" · ");
    }
    if (change.from === undefined) return to || t("log.hidden");
    return `${from || t("log.unset")} → ${to || t("log.unset")}`;
  }

  const names = Object.keys(changes).filter(isFieldName);
  if (names.length === 0 && !note) return null;
  return (
    <Column gap={2}>
      {names.map((name) => (
        <AppText key={name} variant="small">
          <AppText variant="small" muted>{`${words.label(name)}: `}</AppText>
          {describe(name, changes[name])}
        </AppText>
      ))}
      {note ? <AppText variant="small">{`“${note}”`}</AppText> : null}
    </Column>
  );
}

export function LogCard({ entry, onPress }: { entry: LogEntry; onPress(): void }) {
  const t = useTexts("team");
  const format = useFormat();
  const { action, userName, actorName, at } = entry;
  return (
    <Card gap={spacing.xs} onPress={onPress}>
      <AppText bold>{[t(`log.actions.${action}`), userName].filter(Boolean).join(": ")}</AppText>
      <Details entry={entry} />
      <AppText variant="caption" muted>
        {t("log.byAt", { name: actorName, when: format.dateTime(at, "dated") })}
      </AppText>
    </Card>
  );
}

export function useLogColumns(): TableColumn<LogEntry>[] {
  const t = useTexts("team");
  const format = useFormat();
  return [
    { title: t("log.when"), width: 150, render: ({ at }) => format.dateTime(at, "dated") },
    { title: t("log.by"), flex: 1, render: ({ actorName }) => actorName },
    {
      title: t("log.what"),
      flex: 1.2,
      render: ({ action }) => (
        <AppText variant="small" bold>
          {t(`log.actions.${action}`)}
        </AppText>
      ),
    },
    { title: t("log.person"), flex: 1, render: ({ userName }) => userName },
    { title: t("log.details"), flex: 2.4, render: (entry) => <Details entry={entry} /> },
  ];
}
