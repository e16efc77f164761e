import { createHash, createHmac, randomBytes } from "node:crypto";
import type { Settings } from "../settings";

/** 128 random bits, in letters and digits alone, so that a double tap selects them all. */
export const newSecret = () => randomBytes(16).toString("hex");

/** What is stored in a secret's place. */
export const digestOf = (secret: string) => createHash("sha256").update(secret).digest("base64url");

/** What only this server can make of a text. */
export const signed = ({ APP_SECRET }: Settings, text: string) =>
  createHmac("sha256", APP_SECRET).update(text).digest();
