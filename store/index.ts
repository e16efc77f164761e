import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { i18n } from "../locales";
import type { Services } from "../services";
import { mirrorOutbox, outboxSlice } from "./outboxSlice";
import { preferencesChanged, preferencesSlice } from "./preferencesSlice";
import { mirrorSession, sessionSlice } from "./sessionSlice";

const PREFERENCES_KEY = "shelftrail.preferences";

const reducer = combineSlices(sessionSlice, preferencesSlice, outboxSlice);

/** Reads what the device remembers, and gives a store that follows the services from then on. */
async function createStore(services: Services) {
  const { session, queries, storage } = services;
  const store = configureStore({ reducer });
  await Promise.allSettled([
    storage
      .getItem(PREFERENCES_KEY)
      .then((saved) => store.dispatch(preferencesChanged(JSON.parse(saved ?? "{}")))),
    session.restore().then(queries.restored),
  ]);

  void session.sendFarewell();

  let saved = store.getState().preferences;
  store.subscribe(() => {
    const { preferences } = store.getState();
    const { language = i18n.language } = preferences;
    if (language !== i18n.language) void i18n.changeLanguage(language);
    if (preferences === saved) return;
    saved = preferences;
    void Promise.allSettled([storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences))]);
  });
  mirrorSession(services, store.dispatch);
  mirrorOutbox(services, store.dispatch);
  return store;
}

const stores = new WeakMap<Services, Promise<AppStore>>();

/** Android may close the app's window and open another in the same process: locked anew, on the same store. */
export async function openStore(services: Services) {
  const store = stores.get(services) ?? createStore(services);
  stores.set(services, store);
  await Promise.allSettled([store.then(services.lock.restore)]);
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
export type StoreState = ReturnType<typeof reducer>;
