import { openStorage } from "../media/storage";
import { copyFolder } from "../media/storage/move";
import { loadEnvironment, readStorageSettings } from "../settings";

const FAULTS = {
  damaged: "is damaged on the disk, and was not copied",
  altered: "came back changed from S3_URL",
};
const REPORT_EVERY = 1000;

try {
  const settings = readStorageSettings(loadEnvironment());
  const { MEDIA_DIR, S3_URL } = settings;
  if (!MEDIA_DIR || !S3_URL) throw new Error("Set both MEDIA_DIR and S3_URL.");

  const counts = { copied: 0, there: 0, damaged: 0, altered: 0 };
  let seen = 0;
  for await (const { key, outcome } of copyFolder(MEDIA_DIR, await openStorage(settings))) {
    counts[outcome]++;
    if (outcome === "damaged" || outcome === "altered") console.error(`${key} ${FAULTS[outcome]}.`);
    if (++seen % REPORT_EVERY === 0) console.log(`${seen} files so far…`);
  }
  console.log(`Verified: ${counts.copied} copied, ${counts.there} there already.`);
  const faults = counts.damaged + counts.altered;
  if (faults > 0) throw new Error(`${faults} of ${seen} files could not be verified.`);
  console.log(`Once every process runs with S3_URL, run this again; then ${MEDIA_DIR} can go.`);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The move is not complete, so keep the folder. ${message || code}`);
  process.exitCode = 1;
}
