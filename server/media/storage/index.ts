import type { StorageSettings } from "../../settings";
import { diskStorage } from "./disk";
import type { Storage } from "./storage";

export async function openStorage(settings: StorageSettings): Promise<Storage> {
  const { S3_URL, MEDIA_DIR } = settings;
  // Its client is large, so only a server that needs it loads it.
  return S3_URL ? (await import("./s3")).s3Storage(S3_URL, settings) : diskStorage(MEDIA_DIR);
}
