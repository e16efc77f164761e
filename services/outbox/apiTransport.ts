import { uploadMedia } from "@shelftrail/domain/api/media";
import { sync } from "@shelftrail/domain/api/sync";
import type { ApiClient } from "../api/client";
import { NoAnswer, Refusal } from "../api/errors";
import type { Reply, Transport } from "./ports";

async function replyTo(request: Promise<unknown>): Promise<Reply> {
  try {
    return { status: 200, body: await request };
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, body: error.problem };
    if (error instanceof NoAnswer && error.status)
      return { status: error.status, body: { code: error.reason, message: error.explanation } };
    throw error;
  }
}

/** Sends as this user and never as another, whoever has signed in since. */
export const apiTransport = (api: ApiClient, asUser: string): Transport => ({
  sendChanges: (body) => replyTo(api.call(sync, { body, asUser })),
  sendPhoto({ id, takenAt, source }, uri, onProgress) {
    const file = { uri, name: `${id}.jpg`, mime: "image/jpeg" };
    return replyTo(
      api.upload(
        uploadMedia,
        file,
        { id, takenAt: takenAt ?? undefined, source },
        { onProgress, asUser },
      ),
    );
  },
});
