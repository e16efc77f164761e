import type { Step } from "@shelftrail/domain/api/templates";
import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { photosOf } from "@shelftrail/domain/rules/steps";
import { memo, useEffect, useEffectEvent, useState } from "react";
import { errorMessage } from "../../../components";
import StepCard from "../../../components/StepCard";
import { useLanguage } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { StopBasis } from "../../../services/outbox/stop";
import PhotoControls from "./PhotoControls";

interface Props {
  stop: StopBasis;
  templateId: string;
  step: Step;
  value: AnswerValue;
  blocking: boolean;
}

/** A step whose answers go into the outbox. */
function VisitStep({ stop, templateId, step, value, blocking }: Props) {
  const outbox = useOutbox();
  const language = useLanguage();
  const [failure, setFailure] = useState<string>();
  const at = { templateId, stepId: step.id };

  async function report(saving: Promise<void>) {
    const message = await saving.then(() => undefined, errorMessage);
    setFailure(message);
    return message === undefined;
  }
  const type = (text: string) => outbox.type(stop, at, text, language);

  // A page that closes with the cursor in a field never says that the field was left.
  const leave = useEffectEvent(() => {
    if (outbox.typedIn(stop, at) !== undefined)
      void Promise.allSettled([outbox.finishTyping(stop, at)]);
  });
  useEffect(() => () => leave(), []);

  return (
    <StepCard
      step={step}
      value={value}
      blocking={blocking}
      failure={failure}
      onAnswer={(answer) => report(outbox.answer(stop, at, answer))}
      typing={{
        draft: outbox.typedIn(stop, at),
        onType: (text) => report(type(text)),
        // Written once more, in case storage refused the last keystroke.
        onLeave: (_, text) => report(type(text).then(() => outbox.finishTyping(stop, at))),
      }}
      control={
        step.type === "photo" && (
          <PhotoControls
            stop={stop}
            step={at}
            label={step.label}
            cameraOnly={step.cameraOnly}
            ids={photosOf({ type: step.type, value })}
            failure={failure}
            report={report}
          />
        )
      }
    />
  );
}

export default memo(VisitStep);
