import type { IconName } from "../../../components";
import { useTexts } from "../../../hooks";
import { useAnswerText } from "../../../hooks/useAnswerText";
import type { OutboxItem, ShownTemplate } from "../../../services/outbox/format";
import { stepOf } from "../../../services/outbox/stop";
import { isSecondRecord } from "../../../services/outbox/unsent";

const ICONS = {
  checkin: "login",
  undo_checkin: "undo",
  answer: "clipboard-edit-outline",
  product: "barcode",
  not_done: "clipboard-remove-outline",
  undo_not_done: "undo",
  checkout: "logout",
  skip: "debug-step-over",
  read: "file-eye-outline",
  photo: "camera-outline",
} as const;

/** Names some unsent items that are shown as one line. */
export function useItemWords(
  items: OutboxItem[],
  templates: ShownTemplate[],
): { icon: IconName; title: string; detail?: string } {
  const t = useTexts("field");
  const answerText = useAnswerText();
  const [item] = items;
  const count = items.length;
  if (isSecondRecord(item)) return { icon: "cellphone-link", title: t("unsent.secondRecord") };

  const what = item.kind === "photo" ? { ...item, type: item.kind } : item.change;
  const step = "stepId" in what ? stepOf(templates, what) : undefined;
  const task = templates.find(({ id }) => "templateId" in what && id === what.templateId)?.name;
  const kind = t(`unsent.kind.${what.type}`);

  function detail() {
    switch (what.type) {
      case "answer":
        return answerText(what.value, step?.type) || t("visit.notAnswered");
      case "product":
        return t("unsent.entries", { count });
      case "skip":
        return what.reason;
      case "not_done":
        return [task, what.reason].filter(Boolean).join(" · ");
      case "photo":
        return step && kind;
      default:
        return item.kind === "change" ? (item.title ?? task) : undefined;
    }
  }
  return { icon: ICONS[what.type], title: step?.label ?? kind, detail: detail() };
}
