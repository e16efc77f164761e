import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { stopsOn } from "../../services/outbox/agenda";
import { photoIdsOf } from "../../services/outbox/stop";
import { factsOf } from "./audit";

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
    const after = await act(
      visit,
      (outbox, stop) => outbox.addPhotos(stop, ref, phone.app.snap(bytes)),
      (shown) => photoIdsOf(shown, ref).length > before.length,
    );
    const id = photoIdsOf(after, ref).at(-1);
    photos.set(id, bytes);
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

  async function answer(visit, template, step) {
    const ref = { templateId: template.id, stepId: step.id };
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

  async function checkIn({ visit, store }) {
    const position = { lat: store.lat + chance.below(300) / 1e5, lon: store.lon };
    const after = await act(visit, (outbox, stop) => outbox.checkIn(stop, position));
    if (after)
      diary.set(visit.id, { ...factsOf(after), status: "checked_in", checkInLat: position.lat });
    return after !== null;
  }

  async function finish(visit, status, skipReason, action) {
    const { checkOutAt } = await act(visit, action, (shown) => shown.status === status);
    Object.assign(diary.get(visit.id), { status, skipReason, checkOutAt });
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
      const { onRoute } = stopsOn(today, phone.app.plan, agenda);
      const stop = open ?? chance.pick(onRoute.filter(({ visit }) => !diary.has(visit.id)));
      if (!stop || !(open || (await checkIn(stop)))) return;

      const { visit, templates } = phone.app.stop(stop.visit);
      const givesUp = chance.happens(0.1);
      for (const template of templates) {
        for (const step of template.steps.slice(0, givesUp ? 2 : undefined)) {
          if (step.required || chance.happens(0.8)) await answer(visit, template, step);
          if (chance.happens(0.25)) await answer(visit, template, step);
        }
        if (chance.happens(0.2)) await phone.refreshPlan();
      }

      if (isLast && !open && chance.happens(0.2)) tally("visits left overnight");
      else if (givesUp)
        await finish(visit, "skipped", "Inventário", (outbox, at) => outbox.skip(at, "Inventário"));
      else await finish(visit, "done", null, (outbox, at) => outbox.checkOut(at));
      await phone.wait();
    },
  };
}
