import { listExceptions } from "@shelftrail/domain/api/exceptions";
import { getVisit } from "@shelftrail/domain/api/history";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { listReview, reviewVisits } from "@shelftrail/domain/api/review";
import { afterAll, expect, test } from "vitest";
import { raiseFlag } from "../../server/visits/exceptions";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { everyPage } from "../support/reports";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
const { admin, ...agency } = await server.agency();
const ana = await agency.user("promoter");
const template = await agency.template({
  steps: [{ id: "shelf", type: "photo", label: "Shelf", required: false }],
});
const { visits, stores } = await agency.route(ana, { stores: 10, templates: [template] });
const [short, reusing, first] = visits;
const photos = [];
for (const visit of visits.slice(0, 8)) {
  photos.push(await ana.upload(uploadMedia, await jpeg()));
  await phone.send(
    ana,
    phone.checkIn(visit, visit === short ? {} : { at: "2026-03-11T12:30:00Z" }),
    ...(visit.seq <= 3 ? [phone.answer(visit, template, "shelf", [photos.at(-1).id])] : []),
    phone.checkOut(visit),
  );
}
await phone.send(ana, phone.skip(visits[8]), phone.checkIn(visits[9], { lat: -23.6 }));
const flag = (visit, kind) =>
  agency.inCompany((tx) => raiseFlag(tx, visit.id, kind, server.clock.now()));
await agency.insert("photoMatches", {
  visitId: reusing.id,
  mediaId: photos[1].id,
  originalVisitId: first.id,
  originalMediaId: photos[2].id,
});
await flag(reusing, "photo_reused");

const queue = () => everyPage(admin, listReview);
const queued = async (visit) => (await queue()).find(({ id }) => id === visit.id);
const verdictOn = ({ id, exceptions }, more = {}) => ({
  visitId: id,
  exceptionIds: exceptions.map((exception) => exception.id),
  ...more,
});
const decide = (verdicts, note = undefined) =>
  admin.call(reviewVisits, { body: { verdicts, note } });

test("Review holds the flagged visits that have ended, and a match stands beside its original", async () => {
  expect(await admin.call(listReview)).toMatchObject({ flagged: 2, sampled: 0 });
  expect(await queued(short)).toMatchObject({ exceptions: [{ kind: "short_visit" }], matches: [] });
  expect((await admin.call(getVisit, { params: reusing })).matches).toHaveLength(1);
  expect((await ana.call(getVisit, { params: reusing })).matches).toEqual([]);
  expect(await queued(reusing)).toMatchObject({
    photos: [{ id: photos[1].id }],
    matches: [
      { photoId: photos[1].id, original: { url: photos[2].url, storeName: stores[2].name } },
    ],
  });
});

test("a day that is over adds a sample of three, which is not drawn again once reviewed", async () => {
  server.clock.set("2026-03-12T13:00:00Z");
  const sample = (await queue()).slice(2);
  expect(sample).toMatchObject(Array(3).fill({ status: "done", flags: [], exceptions: [] }));
  await decide(sample.map((visit) => verdictOn(visit)));
  expect(await admin.call(listReview)).toMatchObject({ flagged: 2, sampled: 0 });
});

test("a verdict closes only the flags that were seen", async () => {
  const seen = await queued(short);
  await flag(short, "photo_old");
  await decide([verdictOn(seen)]);
  expect((await queued(short)).exceptions).toMatchObject([{ kind: "photo_old" }]);
});

test("hiding and voiding need a note, and a repeat decides nothing twice", async () => {
  const verdicts = [
    verdictOn(await queued(short), { voidTemplateIds: [template.id] }),
    verdictOn(await queued(reusing), { hidePhotoIds: [photos[1].id] }),
  ];
  await expect(decide(verdicts)).rejects.toThrow("Tell the promoter why");
  await decide(verdicts, "Not from this visit");
  await decide(verdicts, "Not from this visit");

  expect(await queue()).toEqual([]);
  expect(await admin.call(getVisit, { params: short })).toMatchObject({
    tasks: [{ outcome: "voided" }],
    decisions: [{ kind: "void", note: "Not from this visit" }],
  });
  expect(await admin.call(getVisit, { params: reusing })).toMatchObject({
    tasks: [{ outcome: "done" }],
    photos: [{ hidden: true }],
  });
  expect(await everyPage(admin, listExceptions, { kind: "skipped" })).toHaveLength(1);
});
