import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFiles } from "./ports";

const folder = () => new Directory(Paths.document, "outbox");
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const photoFiles: PhotoFiles = {
  async keep(id, temporaryUri) {
    folder().create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(fileOf(id));
  },
  async uriOf(id) {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  },
  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
