import { change as changeSchema, type Change } from "@shelftrail/domain/api/sync";
import { defineProblem, Problem } from "@shelftrail/domain/problem";
import { applyChange } from "@shelftrail/domain/rules/visitWork";
import { parseInput } from "@shelftrail/domain/validation";
import { v4 as uuid } from "uuid";
import { visitIdOf, type OutboxItem, type StepOfVisit } from "./format";
import type { Journal } from "./journal";
import type { Clock } from "./ports";
import { layOver, newestOf, type StopBasis } from "./stop";

const notSaved = defineProblem("not_saved", 507, {
  en: "Not saved: this phone's storage may be full. Free some space and try again.",
  pt: "Não foi salvo: o armazenamento do celular pode estar cheio. Libere espaço e tente de novo.",
});

type Unnamed<C> = C extends Change ? Omit<C, "clientId"> : never;

/** Where work enters the outbox, judged by the rules that the server will apply. */
export function createQueue(journal: Journal, clock: Clock, onItem: () => void) {
  const now = () => clock.now().toISOString();

  /** A stop as it stands at this moment, which a screen's copy may lag behind. */
  function current(basis: StopBasis) {
    const { id } = basis.held;
    return layOver(
      {
        store: basis.store,
        templates: journal.get("started", id)?.templates ?? basis.templates,
        held: newestOf(basis.held, journal.get("confirmed", id)?.visit),
      },
      journal.all("item").filter((item) => visitIdOf(item) === id),
    );
  }

  async function markStarted({ held, store, templates }: StopBasis) {
    if (journal.get("started", held.id)) return;
    await journal.put("started", [{ id: held.id, at: now(), visit: held, store, templates }]);
  }

  async function add(
    unnamed: Unnamed<Change>,
    about: { stop?: StopBasis; photos?: (StepOfVisit & { id: string })[]; title?: string },
  ) {
    const { stop, photos = [], title } = about;
    const change = parseInput(changeSchema, { ...unnamed, clientId: uuid() });
    if (stop && change.type !== "read") {
      const { visit, store, templates } = current(stop);
      if (applyChange(visit, change, { store, templates, anotherOpen: false }) === visit) return;
      await markStarted(stop);
    }

    let order = Math.max(journal.all("item").at(-1)?.order ?? 0, clock.now().getTime());
    const queued = () => ({ order: (order += 1), at: now(), failures: 0 });
    // Photos first, so that no stored answer ever cites a photo that will not be sent.
    const items: OutboxItem[] = [
      ...photos.map((photo) => ({ ...photo, ...queued(), kind: "photo" as const })),
      { id: change.clientId, ...queued(), kind: "change", change, title },
    ];
    try {
      await journal.put("item", items);
    } catch (error) {
      await journal.remove("item", items);
      throw error;
    }
    onItem();
  }

  /** Runs `work` in a turn. Whatever stops it is a `Problem` that can be shown. */
  const save = <Result>(work: () => Promise<Result>) =>
    journal.inTurn(work).catch((error: unknown) => {
      throw error instanceof Problem ? error : Object.assign(notSaved(), { cause: error });
    });

  return { now, current, markStarted, add, save };
}

export type Queue = ReturnType<typeof createQueue>;
