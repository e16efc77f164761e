export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  fileMb: 20,
  imageMegapixels: 100,
  interlacedImageMb: 400,
  jsonMb: 1,
  changesPerSync: 200,
  stopsPerRoute: 30,
  stepsPerTemplate: 100,
  templatesPerStop: 20,
  textAnswerLength: 5000,
  numberAnswerMax: 99_999,
  photosPerStep: 5,
  photoSidePx: 1600,
  importRows: 50_000,
  importUnpackedMb: 200,
  pageSize: 500,
} as const;
