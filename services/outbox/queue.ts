import { change as changeSchema, type Change } from "@shelftrail/domain/api/sync";
import { defineProblem, Problem } from "@shelftrail/domain/problem";
import { applyChange } from "@shelftrail/domain/rules/visitWork";
import { parseInput } from "@shelftrail/domain/validation";
import { v4 as uuid } from "uuid";
import { dropCopies } from "./copies";
import { visitIdOf, type OutboxItem, type StepOfVisit } from "./format";
import type { Journal } from "./journal";
import type { OutboxPorts, PhotoFacts } from "./ports";
import { layOver, newestOf, type StopBasis } from "./stop";

const notSaved = defineProblem("not_saved", 507, {
  en: "Not saved: this phone's storage may be full. Free some space and try again.",
  pt: "Não foi salvo: o armazenamento do celular pode estar cheio. Libere espaço e tente de novo.",
});

type Unnamed<C> = C extends Change ? Omit<C, "clientId"> : never;
export type NewChange = Unnamed<Change>;
export type NewPhoto = StepOfVisit & PhotoFacts & { id: string };

/** Where work enters the outbox, judged by the rules that the server will apply. */
export function createQueue(journal: Journal, { clock, files }: OutboxPorts, onItem: () => void) {
  const now = () => clock.now().toISOString();

  function begun({ held }: StopBasis) {
    const started = journal.get("started", held.id);
    return started?.undone ? undefined : started;
  }

  /** A stop as it stands at this moment, which a screen's copy may lag behind. */
  function current(basis: StopBasis) {
    const { id } = basis.held;
    return layOver(
      {
        store: basis.store,
        templates: begun(basis)?.templates ?? basis.templates,
        held: newestOf(basis.held, journal.get("confirmed", id)?.visit),
      },
      journal.all("item").filter((item) => visitIdOf(item) === id),
    );
  }

  async function markStarted(stop: StopBasis) {
    if (begun(stop)) return;
    const { held, store, templates } = stop;
    await journal.put("started", [{ id: held.id, at: now(), visit: held, store, templates }]);
  }

  async function markUndone(stop: StopBasis) {
    const started = begun(stop);
    if (started) await journal.put("started", [{ ...started, undone: true }]);
  }

  /** Those of the changes that move the visit, each judged by itself. Throws if one is refused. */
  function judged(stop: StopBasis, changes: Change[]) {
    const context = current(stop);
    const unobserved = { ...context.visit, observations: [] };
    return changes.filter((change) => {
      const visit = change.type === "product" ? unobserved : context.visit;
      return change.type === "read" || applyChange(visit, change, context) !== visit;
    });
  }

  /** Stores one change, or several observations in one write. */
  async function add(
    unnamed: NewChange | NewChange[],
    about: { stop?: StopBasis; photos?: NewPhoto[]; title?: string },
  ) {
    const { stop, photos = [], title } = about;
    const named = [unnamed]
      .flat()
      .map((each) => parseInput(changeSchema, { ...each, clientId: uuid() }));
    const changes = stop ? judged(stop, named) : named;
    if (changes.length === 0) return;
    if (stop) await markStarted(stop);

    let order = Math.max(journal.all("item").at(-1)?.order ?? 0, clock.now().getTime());
    const queued = () => ({ order: (order += 1), at: now(), failures: 0 });
    // Photos first, so that no stored answer ever cites a photo that will not be sent.
    const items: OutboxItem[] = [
      ...photos.map((photo) => ({ ...photo, ...queued(), kind: "photo" as const })),
      ...changes.map((change) => ({
        id: change.clientId,
        ...queued(),
        kind: "change" as const,
        change,
        title,
      })),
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
    journal.inTurn(work).catch(async (error: unknown) => {
      if (error instanceof Problem) throw error;
      // It may make room for the next try.
      await journal.inTurn(() => dropCopies(journal, files)).catch(() => undefined);
      throw Object.assign(notSaved(), { cause: error });
    });

  return { now, current, markStarted, markUndone, add, save };
}

export type Queue = ReturnType<typeof createQueue>;
