import { afterAll, expect, test, vi } from "vitest";
import { enqueue } from "../../server/jobs/job";
import { startJobs } from "../../server/jobs/runner";
import { mailsTo } from "../support/mail";
import { planningOffice } from "../support/planning";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const agency = await server.agency();

function recorded(name, work = async () => {}) {
  const runs = [];
  return { name, runs, run: (payload) => (runs.push(payload.n), work()) };
}

test("two processes run each committed job once, and none that was rolled back", async () => {
  const job = recorded("counted");
  const runners = [
    await startJobs(server.services, [job]),
    await startJobs(server.services, [job]),
  ];
  const numbers = Array.from({ length: 40 }, (_, n) => n);
  await agency.inCompany((tx) =>
    enqueue(
      tx,
      job,
      numbers.map((n) => ({ n })),
    ),
  );
  const undone = agency.inCompany(async (tx) => {
    await enqueue(tx, job, [{ n: 99 }]);
    throw new Error("undone");
  });
  await expect(undone).rejects.toThrow("undone");
  await server.jobsDone();
  await Promise.all(runners.map((runner) => runner.stop()));
  expect(job.runs.sort((a, b) => a - b)).toEqual(numbers);
});

test("a job that a killed process held runs again, and one that a live process holds does not", async () => {
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  const [slow, orphan] = [recorded("slow", () => held), recorded("orphan")];
  const first = await startJobs(server.services, [slow]);
  await agency.inCompany((tx) =>
    Promise.all([
      enqueue(tx, slow, [{ n: 1 }]),
      enqueue(tx, orphan, [{ n: 2 }], { key: "orphan" }),
    ]),
  );
  await expect.poll(() => slow.runs, { timeout: 20_000 }).toEqual([1]);
  await server.sql(
    `update graphile_worker._private_jobs
     set locked_by = coalesce(locked_by, 'killed'), locked_at = now() - interval '1 hour'
     where payload ->> 'n' is not null`,
  );

  const second = await startJobs(server.services, [slow, orphan]);
  await expect.poll(() => orphan.runs, { timeout: 20_000 }).toEqual([2]);
  expect(slow.runs).toEqual([1]);
  finish();
  await Promise.all([first.stop(), second.stop()]);
});

test("a mail whose job runs again keeps its Message-ID, and no other mail has it", async () => {
  const { ana, stores, published } = await planningOffice(server);
  const { mailer } = server.services;
  const { send } = mailer;
  vi.spyOn(mailer, "send").mockImplementationOnce(async (mail) => {
    await send(mail);
    throw new Error("Cut off before the job was noted as done");
  });
  await published(ana);
  await server.jobsDone();
  await server.jobsDone({ hurry: true });
  await published(ana, stores, { date: "2026-03-12" });

  const [first, repeat, other] = (await mailsTo(server, ana)).map(({ messageId }) => messageId);
  expect(repeat).toBe(first);
  expect(other).toMatch(/^<\w{32}@127\.0\.0\.1>$/);
  expect(other).not.toBe(first);
});
