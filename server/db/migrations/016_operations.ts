import { companyRowsOnly } from "../rowSecurity";

export default `
-- Both are null where the sender did not know.
alter table media add column taken_at timestamptz, add column source text check (source in ('camera', 'gallery'));

-- A company's stored bytes, spread over rows by the files' ids so that uploads seldom wait for each other.
create table media_usage (
  company_id uuid not null references companies on delete cascade,
  part text not null,
  bytes bigint not null,
  primary key (company_id, part)
);
insert into media_usage select company_id, left(id::text, 2), sum(bytes) from media group by 1, 2;
${companyRowsOnly("media_usage")}

create function count_media_usage() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into media_usage values (new.company_id, left(new.id::text, 2), new.bytes)
    on conflict (company_id, part) do update set bytes = media_usage.bytes + excluded.bytes;
  else
    update media_usage set bytes = bytes - old.bytes
    where company_id = old.company_id and part = left(old.id::text, 2);
  end if;
  return null;
end $$;
create trigger count_usage after insert or delete on media for each row execute function count_media_usage();

-- The jobs of one queue run one at a time.
drop function enqueue_job;
create function enqueue_job(
  task text, payload json, run_at timestamptz, job_key text, max_attempts int, priority int, queue text default null
) returns void language sql security definer set search_path = public, pg_temp as $$
  select graphile_worker.add_job(task, payload, queue_name => queue,
    run_at => run_at, job_key => job_key, max_attempts => max_attempts, priority => priority)
$$;
`;
