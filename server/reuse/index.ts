import type { Subject } from "../subject";
import { checkPhotos, findPhotosToCheck } from "./check";

export const reuse: Subject = { jobs: [findPhotosToCheck, checkPhotos] };
