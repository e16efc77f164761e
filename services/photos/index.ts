import { defineProblem } from "@shelftrail/domain/problem";
import * as ImagePicker from "expo-image-picker";
import type { Photo } from "./photo";
import { toJpeg } from "./toJpeg";

export type { Photo };
export type PhotoSource = "camera" | "library";

export interface PhotoService {
  /** Empty when the user backs out. Rejects with a `Problem` that can be shown. */
  pick(source: PhotoSource, options?: { limit?: number; selfie?: boolean }): Promise<Photo[]>;
  /** What was being picked when Android destroyed the app. It is given only once. */
  recover(): Promise<Photo[]>;
}

export const cameraDenied = defineProblem("camera_denied", 403, {
  en: "Allow Shelftrail to use the camera in your phone's settings.",
  pt: "Permita que o Shelftrail use a câmera nas configurações do celular.",
});

const photoUnreadable = defineProblem("photo_unreadable", 422, {
  en: "This picture could not be opened. Take or choose another.",
  pt: "Não foi possível abrir esta imagem. Tire ou escolha outra.",
});

type Picked = Awaited<ReturnType<typeof ImagePicker.getPendingResultAsync>>;

async function photosOf(picking: Promise<Picked>, limit?: number): Promise<Photo[]> {
  try {
    const result = await picking;
    if (result && "code" in result) throw new Error(result.message);
    const photos = [];
    // One at a time: a cheap phone has memory for one decoded picture.
    for (const { uri } of result?.assets?.slice(0, limit) ?? []) photos.push(await toJpeg(uri));
    return photos;
  } catch {
    throw photoUnreadable();
  }
}

export const devicePhotos: PhotoService = {
  async pick(source, { limit = 1, selfie = false } = {}) {
    if (source === "library") {
      const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
      return photosOf(ImagePicker.launchImageLibraryAsync(options), limit);
    }
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw cameraDenied();
    const cameraType = selfie ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
    return photosOf(ImagePicker.launchCameraAsync({ cameraType }));
  },
  recover: () => photosOf(ImagePicker.getPendingResultAsync()),
};
