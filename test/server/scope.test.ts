import { expect, it } from "vitest";
import { inScope } from "../../server/db/scope";

const grants = { company: () => "all", own: (id) => `own ${id}`, brand: (id) => `brand ${id}` };

it.each([
  [{ role: "admin", id: "a" }, "company", "all"],
  [{ role: "supervisor", id: "s" }, "company", "all"],
  [{ role: "promoter", id: "p" }, "own", "own p"],
  [{ role: "client", brandId: "b" }, "brand", "brand b"],
])("gives %o the grant of its scope, and no other in its place", (reader, scope, given) => {
  expect(inScope(reader, grants)).toBe(given);
  expect(() => inScope(reader, { ...grants, [scope]: undefined })).toThrow(
    expect.objectContaining({ code: "not_found" }),
  );
});

it("gives nothing to a role that it does not know", () => {
  expect(() => inScope({ role: "auditor", id: "x" }, grants)).toThrow(
    expect.objectContaining({ code: "not_found" }),
  );
});
