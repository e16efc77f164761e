import type { RequestOf } from "@shelftrail/domain/api/endpoint";
import { placeVisits } from "@shelftrail/domain/api/placements";
import { useState } from "react";
import { CheckboxField, errorMessage, ResultDialog, toast } from "../../components";
import { useApiMutation, useTexts } from "../../hooks";
import HiddenDrafts from "./HiddenDrafts";
import type { Placing } from "./usePlacing";

/** Accepting a suggestion, with the question of drafts before it and their names after it. */
export function useAcceptance(placing: Placing, forPhones: boolean, onClose: () => void) {
  const t = useTexts("routes");
  const [publishDrafts, setPublishDrafts] = useState(false);
  const count = forPhones ? placing.days.filter(({ draft }) => draft).length : 0;
  const { mutate, data, error, isPending } = useApiMutation(placeVisits, {
    onSuccess({ moved, drafts }) {
      if (drafts.length > 0) return;
      toast.success(
        t(moved === 0 ? "common:saved" : forPhones ? "place.sent" : "place.done", { count: moved }),
      );
      onClose();
    },
  });
  // On a phone, the place where a failed suggestion shows is out of view.
  const fault = error ?? placing.query?.error;

  return {
    accept: (body: RequestOf<typeof placeVisits>["body"]) =>
      mutate({ body: { ...body, publishDrafts: publishDrafts && count > 0 } }, { onError() {} }),
    busy: isPending,
    failure: fault ? errorMessage(fault) : undefined,
    draftsField: count > 0 && (
      <CheckboxField
        label={t("place.publishDrafts", { count })}
        hint={t("place.publishDraftsHint")}
        value={publishDrafts}
        onChange={setPublishDrafts}
      />
    ),
    /** To show in place of the dialog that was accepted. */
    aftermath: data && data.drafts.length > 0 && (
      <ResultDialog
        tone="warning"
        title={t("move.draftsTitle", { count: data.drafts.length })}
        message={t("place.done", { count: data.moved })}
        onClose={onClose}
      >
        <HiddenDrafts drafts={data.drafts} onLeave={onClose} />
      </ResultDialog>
    ),
  };
}
