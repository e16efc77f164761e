/** Makes a function that changes the JSON of a successful reply. */
export const rewriting = (edit) => (reply) =>
  reply.status === 200 || reply.status === 201
    ? { ...reply, data: JSON.stringify(edit(JSON.parse(reply.data))) }
    : reply;

function withNovelties(value) {
  if (Array.isArray(value)) return value.map(withNovelties);
  if (typeof value !== "object" || value === null || "productId" in value) return value;
  const record = Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, withNovelties(field)]),
  );
  if (!record.flags) return { ...record, novelty: { since: "9.0" } };
  return {
    ...record,
    flags: ["wrong_uniform", ...record.flags],
    status: record.status === "done" ? "audited" : record.status,
    decisions: [...record.decisions, { kind: "bonus", cents: 500 }],
  };
}

/** A reply with fields, flags, a status and a decision that this app has never heard of. */
export const asFromNewerServer = rewriting(withNovelties);
