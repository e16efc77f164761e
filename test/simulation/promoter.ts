import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { observationKey } from "@shelftrail/domain/rules/observations";
import { stopsOn } from "../../services/outbox/agenda";
import { photoIdsOf, unplannedStop } from "../../services/outbox/stop";
import { factsOf, NO_STOCK } from "./audit";

const STATED_MIN = 25;

/**
 * Works routes through the outbox, and writes in a diary each thing that the app said was saved.
 * After a kill they look at the screen and, like a person, do again what is not there.
 */
export function promoterWith(phone, picture, chance, tally) {
  const diary = new Map();
  const photos = new Map();

  function checkScreen() {
    const { stops } = phone.app.agenda();
    for (const [id, facts] of diary) {
      const shown = stops.get(id)?.visit;
      const holds = shown
        ? isDeepStrictEqual(factsOf(shown), facts)
        : facts.status !== "checked_in";
      if (!holds) tally("flipped");
    }
  }

  async function act(visit, action, isThere = () => false) {
    checkScreen();
    tally("actions");
    for (let saved = false; !saved;) {
      const { app } = phone;
      saved = await action(app.outbox, app.stop(visit)).then(
        () => true,
        (error) => (app.isAlive() ? Promise.reject(error) : false),
      );
      await phone.reopenIfKilled();
      const shown = phone.app.stop(visit);
      // The app came back with an older plan, which lacks this stop.
      if (!shown && !saved && !diary.has(visit.id)) return null;
      saved ||= isThere(shown.visit);
    }
    if (chance.happens(0.3)) await phone.wait();
    return phone.app.stop(visit).visit;
  }

  async function photograph(visit, ref, before = []) {
    const bytes = Buffer.concat([picture, Buffer.from(randomUUID())]);
    const takenAt = phone.now();
    const snap = async () => [{ ...(await phone.app.snap(bytes)())[0], takenAt }];
    const after = await act(
      visit,
      (outbox, stop) => outbox.addPhotos(stop, ref, snap),
      (shown) => photoIdsOf(shown, ref).length > before.length,
    );
    const id = photoIdsOf(after, ref).at(-1);
    photos.set(id, { bytes, at: takenAt });
    return [...before, id];
  }

  async function type(visit, ref, text, value) {
    await act(visit, (outbox, stop) => outbox.type(stop, ref, text, "pt"));
    await act(visit, (outbox, stop) => outbox.finishTyping(stop, ref));
    return value;
  }

  async function tap(visit, ref, value) {
    await act(visit, (outbox, stop) => outbox.answer(stop, ref, value));
    return value;
  }

  async function observe(visit, ref) {
    const seen = phone.shelf.items.map(({ id: productId }) => ({
      productId,
      value: chance.happens(0.2)
        ? { present: false }
        : { present: true, priceCents: chance.below(5000) },
    }));
    for (const some of [seen.slice(0, 1), seen.slice(1)]) {
      await act(visit, (outbox, stop) => outbox.observe(stop, ref, some));
      for (const { productId, value } of some)
        diary.get(visit.id).answers[observationKey({ ...ref, productId })] = value;
    }
  }

  async function answer(visit, template, step) {
    const ref = { templateId: template.id, stepId: step.id };
    if (step.type === "products") return observe(visit, ref);
    const { answers } = diary.get(visit.id);
    const key = `${template.id} ${template.version} ${step.id} ${step.label}`;
    const amount = chance.below(100_000) / 100;
    answers[key] = await {
      checkbox: () => tap(visit, ref, true),
      choice: () => tap(visit, ref, chance.pick(step.options)),
      number: () => type(visit, ref, amount.toFixed(2).replace(".", ","), amount),
      text: () => type(visit, ref, `Gôndola ${amount} ✓`, `Gôndola ${amount} ✓`),
      photo: () => photograph(visit, ref, answers[key]),
    }[step.type]();
  }

  /** False if it came to nothing, or was undone. */
  async function checkIn(chosen) {
    const { visit, store } = chosen;
    const position = { lat: store.lat + chance.below(300) / 1e5, lon: store.lon };
    const after = await act(visit, (outbox, stop = chosen) => outbox.checkIn(stop, position));
    if (!after) return false;
    diary.set(visit.id, { ...factsOf(after), status: "checked_in", checkInLat: position.lat });
    if (!chance.happens(0.12)) return true;

    tally("check-ins undone");
    await act(visit, (outbox, stop) => outbox.undoCheckIn(stop));
    diary.delete(visit.id);
    return chance.happens(0.7) && checkIn(chosen);
  }

  function nextStop(today, agenda) {
    const { onRoute } = stopsOn(today, phone.app.plan, agenda);
    const planned = chance.pick(onRoute.filter(({ visit }) => !diary.has(visit.id)));
    if (!planned || !chance.happens(0.1)) return planned;
    tally("unplanned visits");
    return unplannedStop(planned.store, planned.templates, planned.visit);
  }

  async function giveUpTask(visit, { id }) {
    tally("tasks not done");
    await act(visit, (outbox, stop) => outbox.notDone(stop, id, { reason: NO_STOCK }));
    diary.get(visit.id).notDone = [id];
  }

  async function finish(visit, facts, action) {
    const { checkOutAt } = await act(visit, action, (shown) => shown.status === facts.status);
    Object.assign(diary.get(visit.id), facts, { checkOutAt });
  }

  async function checkOut(visit, overnight, productCounts) {
    const came = Date.parse(visit.checkInAt);
    const stated = overnight && chance.happens(0.7);
    if (stated) tally("stated times");
    const leftAt = stated ? new Date(came + STATED_MIN * MINUTE_MS).toISOString() : null;
    await finish(visit, { status: "done", leftAt }, (outbox, stop) =>
      outbox.checkOut(stop, { leftAt, productCounts }),
    );
    const facts = diary.get(visit.id);
    const left = overnight ? leftAt : facts.checkOutAt;
    facts.minutesInStore = left && Math.round((Date.parse(left) - came) / MINUTE_MS);
  }

  return {
    diary,
    photos,
    phone,

    /** Finishes a visit that was left open, or works the next stop. The last may be left overnight. */
    async workOneStop(today, isLast) {
      await phone.setOnline(chance.happens(0.6));
      if (chance.happens(0.6)) await phone.refreshPlan();
      checkScreen();

      const agenda = phone.app.agenda();
      const open = [...agenda.stops.values()].find(({ visit }) => visit.status === "checked_in");
      const stop = open ?? nextStop(today, agenda);
      if (!stop || !(open || (await checkIn(stop)))) return;

      const { visit, templates } = phone.app.stop(stop.visit);
      const givesUp = chance.happens(0.1);
      const productCounts = {};
      for (const template of templates) {
        if (chance.happens(0.08)) {
          await giveUpTask(visit, template);
          continue;
        }
        productCounts[template.id] = phone.shelf.items.length;
        for (const step of template.steps.slice(0, givesUp ? 2 : undefined)) {
          if (step.required || chance.happens(0.8)) await answer(visit, template, step);
          if (chance.happens(0.25)) await answer(visit, template, step);
        }
        if (chance.happens(0.2)) await phone.refreshPlan();
      }

      if (isLast && !open && chance.happens(0.3)) tally("visits left overnight");
      else if (givesUp)
        await finish(visit, { status: "skipped", skipReason: "Inventário" }, (outbox, at) =>
          outbox.skip(at, "Inventário"),
        );
      else await checkOut(visit, open !== undefined, productCounts);
      await phone.wait();
    },
  };
}
