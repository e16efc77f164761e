export default `
-- Both are null where the sender did not know.
alter table media add column taken_at timestamptz, add column source text check (source in ('camera', 'gallery'));
`;
