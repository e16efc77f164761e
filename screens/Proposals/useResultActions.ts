import { useNavigation } from "@react-navigation/native";
import {
  acceptProposal,
  type Proposal,
  type ProposalRequest,
} from "@shelftrail/domain/api/proposals";
import { REPEAT_WEEKS, repeatRoutes } from "@shelftrail/domain/api/schedules";
import { daysBetween, mondayOf } from "@shelftrail/domain/rules/dates";
import { toast, type Action } from "../../components";
import { useApiMutation, useConfirm, useSession, useTexts } from "../../hooks";

export interface Exits {
  onPlanAgain(): void;
  discard: Pick<Action, "onPress" | "busy">;
}

/** What can be done with a finished proposal, before and after it is accepted. */
export function useResultActions(
  { id, from, to, routes, acceptance }: Proposal,
  { promoters, fromContracts }: ProposalRequest,
  { onPlanAgain, discard }: Exits,
): { mainAction: Action; actions: Action[] } {
  const t = useTexts("proposals");
  const words = useTexts("routes");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { user } = useSession();
  const params = { id };
  const accept = useApiMutation(acceptProposal);
  const acceptAndRepeat = useApiMutation(acceptProposal, {
    onSuccess: ({ repeating, leftOut }) =>
      repeating + leftOut === 0 && toast.success(t("accepted.repeatedAlready")),
  });
  const everyWeeks = REPEAT_WEEKS.find((weeks) => daysBetween(from, to) < 7 * weeks);
  const repeat = useApiMutation(repeatRoutes, {
    onSuccess: ({ schedules }) => toast.success(t("accepted.repeated", { count: schedules })),
  });
  const again: Action = {
    label: t(acceptance ? "accepted.again" : "result.adjust"),
    icon: "tune",
    onPress: onPlanAgain,
  };

  async function askAndRepeat(routeIds: string[]) {
    const agreed = await confirm({
      title: t("accepted.repeatQuestion", { count: routeIds.length }),
      message: words("repeat.hint"),
      confirmLabel: words("repeat.every", { count: everyWeeks }),
    });
    if (agreed) repeat.mutate({ body: { routeIds, everyWeeks } });
  }

  if (routes.length === 0 || acceptance?.routeIds.length === 0)
    return { mainAction: again, actions: [] };
  if (acceptance) {
    const firstDay = routes.map(({ date }) => date).sort()[0];
    // "My team" would hide the drafts of everyone else.
    const team = promoters.every(({ supervisorId }) => supervisorId === user.id) ? "mine" : "all";
    const repeatThis: Action = {
      label: t("accepted.repeat"),
      icon: repeat.isSuccess ? "check" : "repeat",
      onPress: () => askAndRepeat(acceptance.routeIds),
      busy: repeat.isPending,
      disabled: repeat.isSuccess,
    };
    return {
      mainAction: {
        label: t("accepted.openBoard"),
        icon: "calendar-week",
        onPress: () => navigation.navigate("WeekBoardScreen", { from: mondayOf(firstDay), team }),
      },
      // Whole routes would repeat a contract's visits at the wrong rhythm.
      actions: everyWeeks && !fromContracts ? [repeatThis, again] : [again],
    };
  }

  async function askAndDiscard() {
    const question = { title: t("result.discardTitle"), message: t("result.discardMessage") };
    if (await confirm({ ...question, confirmLabel: t("result.discard"), danger: true }))
      discard.onPress();
  }

  async function askAndAccept() {
    const question = { title: t("result.repeatTitle"), message: t("result.repeatMessage") };
    if (await confirm({ ...question, confirmLabel: t("result.acceptAndRepeat") }))
      acceptAndRepeat.mutate({ params, body: { repeat: true } });
  }

  const repeating: Action = {
    label: t("result.acceptAndRepeat"),
    icon: "repeat",
    onPress: askAndAccept,
    busy: acceptAndRepeat.isPending,
  };
  const onlyNewDrafts = !fromContracts && routes.every(({ before }) => !before);
  return {
    mainAction: {
      label: t(onlyNewDrafts ? "result.accept" : "result.acceptForRange"),
      icon: "check",
      onPress: () => accept.mutate({ params }),
      busy: accept.isPending,
    },
    actions: [
      ...(fromContracts ? [repeating] : []),
      again,
      {
        label: t("result.discard"),
        icon: "delete-outline",
        onPress: askAndDiscard,
        busy: discard.busy,
        danger: true,
      },
    ],
  };
}
