import type { AxiosAdapter } from "axios";
import { currentLanguage } from "../locales";
import { createApiClient } from "./api/client";
import { createTransport } from "./api/transport";
import type { BiometricService } from "./biometricService";
import type { FileService } from "./fileService";
import { createKeptFiles } from "./keptFiles";
import type { FileShelf } from "./keptFiles/fileShelf";
import { createLaunchLink } from "./launchLink";
import { createLockService } from "./lockService";
import type { OnlineService } from "./onlineService";
import { createOutboxService } from "./outbox/outboxService";
import type { KeyValueStorage, PhotoFiles } from "./outbox/ports";
import { tabs } from "./outbox/tabs";
import type { PhotoService } from "./photos";
import type { PositionService } from "./position";
import type { PushService } from "./pushService";
import { createQueryService, photoFileKeyOf } from "./queryService";
import { createSessionService } from "./session/sessionService";
import type { KeyValueStore } from "./session/sessionStorage";

/** All that the app takes from the phone or browser on which it runs. */
export interface Device {
  apiUrl: string;
  /** Carries requests in place of the platform's own HTTP. */
  adapter?: AxiosAdapter;
  storage: KeyValueStore & KeyValueStorage;
  /** Absent in a browser, where an HttpOnly cookie holds the session. */
  secrets?: KeyValueStore;
  online: OnlineService;
  files: FileService;
  fileShelf: FileShelf;
  biometrics: BiometricService;
  /** Absent in a browser. */
  push?: PushService;
  /** Without one, maps are drawn as a plain plot. */
  mapboxToken?: string;
  position: PositionService;
  photos: PhotoService;
  photoFiles: PhotoFiles;
}

/** Built once by the entry point, for the app and the background task alike. */
export function createServices(device: Device) {
  const { apiUrl, adapter, storage, secrets, online, files } = device;
  const transport = createTransport({
    apiUrl,
    adapter,
    language: currentLanguage,
    cookies: !secrets,
    onSilence: online.recheck,
  });
  const session = createSessionService({ transport, storage, secrets });
  const api = createApiClient({ transport, session, formPart: files.formPart });
  const lock = createLockService({ session, storage, secrets });
  online.subscribe((isOnline) => isOnline && session.sendFarewell());
  session.onSignOut(files.forgetPictures);
  session.onSignOut(() => device.push?.clearNotices());
  const launchLink = createLaunchLink(session, secrets);
  const queries = createQueryService({ session, online, storage });
  const keptFiles = createKeptFiles({ api, session, shelf: device.fileShelf });
  const outbox = createOutboxService({
    session,
    api,
    online,
    storage,
    files: {
      ...device.photoFiles,
      // A photo that is on screen goes on showing, from the server.
      async remove(id) {
        await device.photoFiles.remove(id);
        void queries.client.invalidateQueries({ queryKey: photoFileKeyOf(id) });
      },
    },
    tabs,
  });

  return { ...device, session, api, lock, launchLink, queries, keptFiles, outbox };
}

export type Services = ReturnType<typeof createServices>;
