import { isDeepStrictEqual } from "node:util";
import { observationKey } from "@shelftrail/domain/rules/observations";

export const NO_STOCK = "Sem estoque";
const FIELDS = [
  "status",
  "checkInAt",
  "checkInLat",
  "checkOutAt",
  "leftAt",
  "minutesInStore",
  "skipReason",
];

/** What a promoter did at a visit, in the form that their diary keeps it. */
export const factsOf = (visit) => ({
  ...Object.fromEntries(FIELDS.map((field) => [field, visit[field]])),
  notDone: visit.tasks.filter(({ reason }) => reason === NO_STOCK).map((task) => task.templateId),
  answers: Object.fromEntries([
    ...visit.answers.map((given) => [
      `${given.templateId} ${given.templateVersion} ${given.stepId} ${given.label}`,
      given.value,
    ]),
    ...(visit.observations ?? []).map((seen) => [observationKey(seen), seen.value]),
  ]),
});

/** An answer or observation is overwritten in place, so only a log of the writes shows one made twice. */
export const logAnswerWrites = (server) =>
  server.sql(`
    do $do$ begin
      create table answer_writes (client_id uuid);
      create function log_answer_write() returns trigger language plpgsql security definer
        as $$ begin insert into answer_writes values (new.client_id); return null; end $$;
      create trigger log_write after insert or update on answers
        for each row execute function log_answer_write();
      create trigger log_write after insert or update of client_id on observations
        for each row execute function log_answer_write();
    end $do$`);

/** Compares each diary with what the server gives the office. */
export async function audit(server, { admin }, promoters) {
  const found = { visits: 0, photos: 0, lost: 0, unsent: 0 };
  const media = await server.sql("select id, taken_at from media");
  const takenAt = new Map(media.map((row) => [row.id, row.taken_at]));
  for (const { diary, photos, phone } of promoters) {
    found.unsent += phone.app.items.length;
    found.visits += diary.size;
    found.photos += photos.size;
    await Promise.all([
      ...[...diary].map(async ([id, facts]) => {
        const { status, body } = await admin.send("GET", `/visits/${id}`);
        if (status !== 200 || !isDeepStrictEqual(factsOf(body), facts)) found.lost += 1;
      }),
      ...[...photos].map(async ([id, taken]) => {
        const { body: bytes } = await admin.send("GET", `/media/${id}`);
        if (!isDeepStrictEqual({ bytes, at: takenAt.get(id) }, taken)) found.lost += 1;
      }),
    ]);
  }

  const [counts] = await server.sql(
    `select
      ((select count(*) - count(distinct client_id) from answer_writes)
        + (select count(*) from visits where status not in ('pending', 'missed') and id <> all ($1)))::int
        as duplicated,
      (select count(*) from media where id <> all ($2))::int as "strayPhotos",
      (select count(*) from exceptions where kind = 'refused_change')::int as refused,
      (select count(*) from observations)::int as observations`,
    [
      promoters.flatMap(({ diary }) => [...diary.keys()]),
      promoters.flatMap(({ photos }) => [...photos.keys()]),
    ],
  );
  return { ...found, ...counts };
}
