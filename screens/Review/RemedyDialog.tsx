import type { Verdict, VisitToReview } from "@shelftrail/domain/api/review";
import { decisionNote } from "@shelftrail/domain/api/visitsReview";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, CheckboxField, Column, MediaImage, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { radii } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import NoteDialog from "../Reports/NoteDialog";
import { storeLabel } from "../Reports/storeLabel";
import { accepted, REMEDIES, type Remedy, type Target } from "./verdicts";

export interface Remedying {
  remedy: Remedy;
  visits: VisitToReview[];
}

interface Props extends Remedying {
  onSave(verdicts: Verdict[], note: string): Promise<unknown>;
  onClose(): void;
}

/** Asks which photos to hide or tasks to void, and why. A visit with nothing ticked stays to be reviewed. */
export default function RemedyDialog({ remedy, visits, onSave, onClose }: Props) {
  const t = useTexts("reports");
  const format = useFormat();
  const { targetsOf, field } = REMEDIES[remedy];
  const [changed, setChanged] = useState<Partial<Record<string, boolean>>>({});
  const isTicked = (visit: VisitToReview, target: Target) =>
    changed[visit.id + target.id] ?? target.suggested;
  const chosen = visits
    .map((visit) => ({
      visit,
      ids: targetsOf(visit).flatMap((target) => (isTicked(visit, target) ? target.id : [])),
    }))
    .filter(({ ids }) => ids.length > 0);
  const count = chosen.flatMap(({ ids }) => ids).length;

  return (
    <NoteDialog
      title={t(`review.${remedy}Count`, { count })}
      message={t(remedy === "void" ? "decide.void_means" : "review.hideMeans")}
      hint={t("decide.noteHint")}
      rules={decisionNote}
      danger={remedy === "void"}
      disabled={count === 0}
      onSave={(note) =>
        onSave(
          chosen.map(({ visit, ids }) => ({ ...accepted(visit), [field]: ids })),
          note,
        )
      }
      onClose={onClose}
    >
      {visits.map(
        (visit) =>
          targetsOf(visit).length > 0 && (
            <Column key={visit.id} gap={2}>
              <AppText variant="small" bold>
                {storeLabel(visit.storeName, visit.storeBranch)} · {format.day(visit.date, "short")}
              </AppText>
              {targetsOf(visit).map((target) => (
                <Row key={target.id}>
                  <CheckboxField
                    label={target.label}
                    hint={target.brand ?? undefined}
                    value={isTicked(visit, target)}
                    onChange={(on) => setChanged({ ...changed, [visit.id + target.id]: on })}
                    style={sharedStyles.fill}
                  />
                  {target.url && (
                    <MediaImage thumb url={target.url} label="" style={styles.picture} />
                  )}
                </Row>
              ))}
            </Column>
          ),
      )}
    </NoteDialog>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.control, height: 48, width: 48 },
});
