import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, id, sentInstant } from "./fields";

export const mediaType = z.enum(["application/pdf", "image/jpeg", "image/png"]);
export type MediaType = z.infer<typeof mediaType>;

export const photoSource = z.enum(["camera", "gallery"]);
export type PhotoSource = z.infer<typeof photoSource>;

const PREFIX = "/media/";

/** The only kind of URL that is ever stored. */
export const mediaUrl = z.string().regex(/^\/media\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
export const mediaUrlOf = (mediaId: string) => PREFIX + mediaId;
export const mediaIdOf = (url: string) => url.slice(PREFIX.length);

export const uploadMedia = defineEndpoint({
  method: "POST",
  path: "/media",
  summary: "Store a PDF, JPEG or PNG; a repeat of an id stores nothing new",
  access: "member",
  afterDeactivation: true,
  upload: z.object({
    id: id.optional(),
    takenAt: sentInstant.optional().describe("When the picture was taken, if that is known"),
    source: photoSource.optional(),
  }),
  response: z.object({ id, url: z.string(), mime: mediaType }),
  status: 201,
});

export const downloadMedia = defineEndpoint({
  method: "GET",
  path: "/media/:id",
  summary: "A stored file, or with size=thumb a small JPEG of a picture",
  access: "member",
  params: byId,
  query: z.object({ size: z.enum(["full", "thumb"]).default("full") }),
  download: "application/octet-stream",
});

export const fileMissing = defineProblem("file_missing", 400, {
  en: "No file was sent.",
  pt: "Nenhum arquivo foi enviado.",
});

export const fileEmpty = defineProblem("file_empty", 422, {
  en: "This file is empty.",
  pt: "Este arquivo está vazio.",
});

export const fileTypeRefused = defineProblem("file_type_refused", 415, {
  en: "Only PDF, JPG and PNG files are accepted.",
  pt: "Só são aceitos arquivos PDF, JPG e PNG.",
});

export const fileDamaged = defineProblem("file_damaged", 422, {
  en: "This file is damaged or incomplete.",
  pt: "Este arquivo está danificado ou incompleto.",
});

export const imageTooLarge = defineProblem("image_too_large", 413, {
  en: `This picture is too large. The limit is ${LIMITS.imageMegapixels} megapixels.`,
  pt: `Esta imagem é grande demais. O limite é de ${LIMITS.imageMegapixels} megapixels.`,
});

export const imageTooHeavy = defineProblem("image_too_heavy", 413, {
  en: `This picture is interlaced or progressive, and unpacks to over ${LIMITS.interlacedImageMb} MB. Save it smaller, or without that option.`,
  pt: `Esta imagem é entrelaçada ou progressiva e ocupa mais de ${LIMITS.interlacedImageMb} MB ao abrir. Salve-a menor ou sem essa opção.`,
});

/** No 4xx, so that a phone keeps its photo and tries again. */
export const allowanceUsedUp = defineProblem(
  "allowance_used_up",
  507,
  ({ allowanceMb }: { allowanceMb: number }) => ({
    en: `This workspace has used its ${allowanceMb} MB for files. Ask whoever runs your Shelftrail server for more.`,
    pt: `Este espaço de trabalho já usou seus ${allowanceMb} MB para arquivos. Peça mais a quem cuida do seu servidor Shelftrail.`,
  }),
);

export const mediaIdTaken = defineProblem("media_id_taken", 409, {
  en: "A different file was already stored in this one's place.",
  pt: "Outro arquivo já foi guardado no lugar deste.",
});

export const fileLost = defineProblem("file_lost", 503, {
  en: "A file is missing from the server's storage. Tell whoever runs your Shelftrail server.",
  pt: "Falta um arquivo no armazenamento do servidor. Avise quem cuida do seu servidor Shelftrail.",
});
