import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { findPhotosToCheck } from "../../server/reuse/check";
import { phoneOn } from "../support/changes";
import { PHOTO_EDITS } from "../support/photoEdits";
import { jpeg } from "../support/pictures";
import { shelfPhoto } from "../support/shelves";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
const steps = ["before", "after"].map((id) => ({ id, label: id, type: "photo", required: false }));

async function field() {
  const agency = await server.agency();
  const [promoter, template] = [await agency.user("promoter"), await agency.template({ steps })];
  const { visits } = await agency.route(promoter, { stores: 16, templates: [template] });
  const upload = async (bytes, id = randomUUID()) =>
    (await promoter.upload(uploadMedia, await bytes, { id })).id;

  /** Works the next stop. Each answer is a step's id and its photos' ids. */
  async function work(...answers) {
    const visit = visits.shift();
    server.clock.advance(60_000);
    const given = answers.map(([step, ...ids]) => phone.answer(visit, template, step, ids));
    await phone.send(promoter, phone.checkIn(visit), ...given, phone.checkOut(visit));
    return visit.id;
  }

  /** The original's visit, for each visit that is flagged. */
  async function flagged() {
    await server.runJob(findPhotosToCheck);
    await server.jobsDone();
    const rows = await server.sql(
      `select visit_id, original_visit_id from exceptions left join photo_matches using (company_id, visit_id)
       where company_id = $1 and kind = 'photo_reused'`,
      [agency.id],
    );
    return Object.fromEntries(rows.map(Object.values));
  }
  return { upload, work, flagged };
}

test("each kind of edited copy is set beside its original; a retake and another shelf are not", async () => {
  const { upload, work, flagged } = await field();
  const expected = {};
  for (const [seed, edits] of [PHOTO_EDITS.slice(0, 6), PHOTO_EDITS.slice(6)].entries()) {
    const photo = await shelfPhoto(seed);
    const earlier = [await work(["before", await upload(photo)])];
    await work(["before", await upload(shelfPhoto(seed, { retake: true }))]);
    for (const [, edit] of edits) {
      const copy = await work(["after", await upload(edit(photo))]);
      expected[copy] = expect.toBeOneOf([...earlier]);
      earlier.push(copy);
    }
  }
  expect(await flagged()).toEqual(expected);
});

test("a shelf taken again from the very same spot, after work on it, is no copy", async () => {
  const { upload, work, flagged } = await field();
  const before = await shelfPhoto(8);
  const part = { left: 0, top: 0, width: 300, height: 600 };
  const input = await sharp(await shelfPhoto(9))
    .extract(part)
    .toBuffer();
  await work(["before", await upload(before)]);
  await work([
    "after",
    await upload(
      sharp(before)
        .composite([{ input, ...part }])
        .toBuffer(),
    ),
  ]);
  expect(await flagged()).toEqual({});
});

test("the later visit is flagged even if the original's bytes come last", async () => {
  const { upload, work, flagged } = await field();
  const [photo, lateId] = [await shelfPhoto(0), randomUUID()];
  const first = await work(["before", lateId]);
  const second = await work(["before", await upload(photo)]);
  // Another company used this very picture in the test above.
  expect(await flagged()).toEqual({});
  await upload(photo, lateId);
  expect(await flagged()).toEqual({ [second]: first });
});

test("within a visit, only the very same picture in two steps is flagged", async () => {
  const { upload, work, flagged } = await field();
  const [once, moved] = [await upload(shelfPhoto(1)), await upload(shelfPhoto(2))];
  const [, recompress] = PHOTO_EDITS[0];
  const sameFile = await work(["before", once], ["after", once]);
  const pickedTwice = await work(
    ["before", await upload(shelfPhoto(3))],
    ["after", await upload(recompress(await shelfPhoto(3)))],
  );
  await work(
    ["before", await upload(shelfPhoto(4))],
    ["after", await upload(shelfPhoto(4, { retake: true }))],
  );
  await work(["before", await upload(shelfPhoto(5)), await upload(shelfPhoto(5))]);
  await work(["before", moved], ["before", await upload(shelfPhoto(6))], ["after", moved]);
  expect(await flagged()).toEqual({ [sameFile]: sameFile, [pickedTwice]: pickedTwice });
});

test("a blank or tiny picture is matched by its bytes, and a lost file holds up no other", async () => {
  const { upload, work, flagged } = await field();
  const lost = await upload(shelfPhoto(7));
  await server.loseFile(lost);
  await work(["before", lost, await upload(jpeg({ width: 1600, height: 1 }))]);
  const first = await work(["before", await upload(jpeg())]);
  await work(["before", await upload(jpeg({ shade: 9 }))]);
  const again = await work(["before", await upload(jpeg())]);
  expect(await flagged()).toEqual({ [again]: first });
});
