export default `
create function current_company() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.company_id', true), '')::uuid;

-- An instant inside JSON, spelled as JavaScript spells it.
create function iso(at timestamptz) returns text language sql stable parallel safe
  return to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function enqueue_job(task text, payload json, run_at timestamptz, job_key text, max_attempts int, priority int)
returns void language sql security definer set search_path = public, pg_temp as $$
  select graphile_worker.add_job(
    task, payload, run_at => run_at, job_key => job_key, max_attempts => max_attempts, priority => priority)
$$;
`;
