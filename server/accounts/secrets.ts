import { createHash, randomBytes } from "node:crypto";

/** 128 random bits, in letters and digits alone, so that a double tap selects them all. */
export const newSecret = () => randomBytes(16).toString("hex");

/** What is stored in a secret's place. */
export const digestOf = (secret: string) => createHash("sha256").update(secret).digest("base64url");
