import { createDocument } from "@shelftrail/domain/api/documents";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { jpeg } from "./pictures";

/** Uploads `file`, by default a picture, and shares it with `promoters`, by default everyone. */
export async function shareDocument(supervisor, { file, promoters, ...fields } = {}) {
  const { url } = await supervisor.upload(uploadMedia, file ?? (await jpeg()));
  return supervisor.call(createDocument, {
    body: {
      title: "Entry letter",
      fileUrl: url,
      audience: promoters ? "selected" : "all",
      promoterIds: promoters?.map((promoter) => promoter.id),
      ...fields,
    },
  });
}
