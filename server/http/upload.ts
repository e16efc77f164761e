import type { Readable } from "node:stream";
import { fileMissing } from "@shelftrail/domain/api/media";
import { tooLarge, unreadableRequest } from "@shelftrail/domain/api/problems";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { Problem } from "@shelftrail/domain/problem";
import { parseInput } from "@shelftrail/domain/validation";
import type { FastifyRequest } from "fastify";
import type { z } from "zod";

const ENVELOPE_BYTES = 200_000;

/** Reads a multipart call: hands the file's stream to `consume`, and validates the text fields. */
export async function readUpload<Fields extends z.ZodType, Content>(
  request: FastifyRequest,
  { upload }: { upload: Fields },
  consume: (file: Readable) => Promise<Content>,
) {
  const overLimit = () => tooLarge({ limitMb: LIMITS.fileMb });
  if (Number(request.headers["content-length"]) > LIMITS.fileMb * MEGABYTE + ENVELOPE_BYTES)
    throw overLimit();

  const fields: Record<string, unknown> = {};
  let file: { content: Content; name: string } | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === "field") {
        fields[part.fieldname] = part.value;
      } else {
        file = { content: await consume(part.file), name: part.filename };
        if (part.file.truncated) throw overLimit();
      }
    }
  } catch (error) {
    // What is neither a refusal nor a failed system call is the parser's complaint about the body.
    const explained =
      error instanceof Problem || "statusCode" in Object(error) || "syscall" in Object(error);
    throw explained ? error : unreadableRequest();
  }
  if (!file) throw fileMissing();
  return { ...file, fields: parseInput(upload, fields) };
}
