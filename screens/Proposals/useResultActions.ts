import { useNavigation } from "@react-navigation/native";
import { acceptProposal, discardProposal, type Proposal } from "@shelftrail/domain/api/proposals";
import { REPEAT_WEEKS, repeatRoutes } from "@shelftrail/domain/api/schedules";
import { daysBetween, mondayOf } from "@shelftrail/domain/rules/dates";
import { toast, type Action } from "../../components";
import { useApiMutation, useConfirm, useTexts } from "../../hooks";

/** What can be done with a finished proposal, before and after it is accepted. */
export function useResultActions(
  { id, from, to, routes, acceptance }: Proposal,
  onPlanAgain: () => void,
): { mainAction: Action; actions: Action[] } {
  const t = useTexts("proposals");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const params = { id };
  const accept = useApiMutation(acceptProposal);
  const discard = useApiMutation(discardProposal, {
    invalidates: ["/proposals"],
    onSuccess: onPlanAgain,
  });
  const repeat = useApiMutation(repeatRoutes, {
    onSuccess: ({ schedules }) => toast.success(t("accepted.repeated", { count: schedules })),
  });
  const again: Action = {
    label: t(acceptance ? "accepted.again" : "result.adjust"),
    icon: "tune",
    onPress: onPlanAgain,
  };

  if (routes.length === 0 || acceptance?.created === 0) return { mainAction: again, actions: [] };
  if (acceptance) {
    const firstDay = routes.map(({ date }) => date).sort()[0];
    const everyWeeks = REPEAT_WEEKS.find((weeks) => daysBetween(from, to) < 7 * weeks);
    return {
      mainAction: {
        label: t("accepted.openBoard"),
        icon: "calendar-week",
        onPress: () => navigation.navigate("WeekBoardScreen", { from: mondayOf(firstDay) }),
      },
      actions: [
        {
          label: t("accepted.repeat"),
          icon: repeat.isSuccess ? "check" : "repeat",
          onPress: () => repeat.mutate({ body: { routeIds: acceptance.routeIds, everyWeeks } }),
          busy: repeat.isPending,
          disabled: repeat.isSuccess,
        },
        again,
      ],
    };
  }

  async function askAndDiscard() {
    const question = { title: t("result.discardTitle"), message: t("result.discardMessage") };
    if (await confirm({ ...question, confirmLabel: t("result.discard"), danger: true }))
      discard.mutate({ params });
  }

  return {
    mainAction: {
      label: t("result.accept"),
      icon: "check",
      onPress: () => accept.mutate({ params }),
      busy: accept.isPending,
    },
    actions: [
      again,
      { label: t("result.discard"), onPress: askAndDiscard, busy: discard.isPending, danger: true },
    ],
  };
}
