import { defineProblem } from "@shelftrail/domain/problem";
import { CameraView } from "expo-camera";
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { originOf } from "./origin";
import type { Jpeg, Photo } from "./photo";
import { toJpeg } from "./toJpeg";

export type { Photo };
export type PhotoSource = "camera" | "library";

/** Each call rejects with a `Problem` that can be shown. */
export interface PhotoService {
  /** Opens the system's own camera or gallery. Empty when the user backs out. */
  pick(source: PhotoSource, options?: { limit?: number; selfie?: boolean }): Promise<Photo[]>;
  /** What was being picked when Android destroyed the app's window. It is given only once. */
  recover(): Promise<Photo[]>;
  /** Makes a picture that the app took itself fit to send. */
  shrink(uri: string): Promise<Jpeg>;
  /** Whether there is a camera that the app can show in its own window. */
  hasCamera(): Promise<boolean>;
}

export const cameraDenied = defineProblem("camera_denied", 403, {
  en: "Allow Shelftrail to use the camera in your phone's settings.",
  pt: "Permita que o Shelftrail use a câmera nas configurações do celular.",
});

const photoUnreadable = defineProblem("photo_unreadable", 422, {
  en: "This picture could not be opened. Take or choose another.",
  pt: "Não foi possível abrir esta imagem. Tire ou escolha outra.",
});

const pickerFailed = defineProblem("picker_failed", 503, {
  en: "The camera or gallery did not open. Close Shelftrail and open it again: your work is saved.",
  pt: "A câmera ou a galeria não abriu. Feche o Shelftrail e abra de novo: seu trabalho está salvo.",
});

/** What the picker says of a picture that was chosen. Its other errors come before any was. */
const ABOUT_THE_PICTURE = /^ERR_(FAILED_TO_(READ|PICK|WRITE)|INVALID_MEDIA)/;

function problemOf(error: { code?: string }) {
  // A browser's chooser always opens, and rejects only a file that is no picture.
  const isPicture = Platform.OS === "web" || ABOUT_THE_PICTURE.test(error.code ?? "");
  return isPicture ? photoUnreadable() : pickerFailed();
}

const shrink = (uri: string) => toJpeg(uri).catch(() => Promise.reject(photoUnreadable()));

type Picked = Awaited<ReturnType<typeof getPendingResultAsync>>;

async function photosOf(
  picking: Promise<Picked>,
  { limit, cameraOpenedAt }: { limit?: number; cameraOpenedAt?: number } = {},
) {
  const result = await picking.catch((error) => Promise.reject(problemOf(error)));
  if (result && "code" in result) throw problemOf(result);
  const photos: Photo[] = [];
  // One at a time: a cheap phone has memory for one decoded picture.
  for (const asset of result?.assets?.slice(0, limit) ?? [])
    photos.push({ ...(await originOf(asset, cameraOpenedAt)), ...(await shrink(asset.uri)) });
  return photos;
}

export const devicePhotos: PhotoService = {
  async pick(source, { limit = 1, selfie = false } = {}) {
    if (source === "library") {
      const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit, exif: true };
      return photosOf(launchImageLibraryAsync(options), { limit });
    }
    if (!(await requestCameraPermissionsAsync()).granted) throw cameraDenied();
    const cameraType = selfie ? CameraType.front : CameraType.back;
    return photosOf(launchCameraAsync({ cameraType }), { cameraOpenedAt: Date.now() });
  },
  recover: () => photosOf(getPendingResultAsync()),
  shrink,
  hasCamera: async () => Platform.OS !== "web" || CameraView.isAvailableAsync().catch(() => false),
};
