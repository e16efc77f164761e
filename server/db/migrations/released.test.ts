import { createHash } from "node:crypto";
import { expect, test } from "vitest";
import { MIGRATIONS } from ".";

// A database that has run a migration never runs it again, so an edit would reach only new ones.
test.each([["1.0.0", "013_reports", "b3rJMXXwWsny6Mj7zGoGSgnBcCTBCBuWWGOLQHHOvwo"]])(
  "the migrations of %s, through %s, are as they were released",
  (_, last, digest) => {
    const released = Object.entries(MIGRATIONS).filter(([name]) => name <= last);
    expect(createHash("sha256").update(JSON.stringify(released)).digest("base64url")).toBe(digest);
  },
);
