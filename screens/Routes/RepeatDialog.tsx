import { REPEAT_WEEKS, type EveryWeeks } from "@shelftrail/domain/api/schedules";
import { useMutation } from "@tanstack/react-query";
import { Button, Column, Dialog, errorMessage, toast } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";

interface Props {
  title: string;
  message: string;
  repeat(everyWeeks: EveryWeeks): Promise<{ schedules: number }>;
  onClose(): void;
}

/** One tap on a rhythm makes the repeating days. */
export default function RepeatDialog({ title, message, repeat, onClose }: Props) {
  const t = useTexts("routes");
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: repeat,
    onSuccess({ schedules }) {
      toast.success(t("repeat.done", { count: schedules }));
      onClose();
    },
  });
  return (
    <Dialog
      title={title}
      message={`${message} ${t("repeat.hint")}`}
      onClose={onClose}
      failure={error ? errorMessage(error) : undefined}
    >
      <Column gap={spacing.sm}>
        {REPEAT_WEEKS.map((count) => (
          <Button
            key={count}
            label={t("repeat.every", { count })}
            variant={count === 1 ? "filled" : "outlined"}
            busy={isPending && variables === count}
            disabled={isPending && variables !== count}
            onPress={() => mutate(count)}
          />
        ))}
      </Column>
    </Dialog>
  );
}
