import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "@shelftrail/domain/language";
import { sessionSlice } from "./sessionSlice";

/** What belongs to the device and outlives a session. */
interface Preferences {
  /** Until one is chosen, the device's own. */
  language?: Language;
  /** Offered again at sign-in after a session expires. */
  lastEmail?: string;
}

const initialState: Preferences = {};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Preferences>) =>
      void Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.changed, (state, { payload: { identity, lastEnd } }) => {
      if (identity)
        Object.assign(state, {
          language: identity.user.language,
          lastEmail: identity.user.email || identity.user.phone || undefined,
        });
      else if (lastEnd === "signedOut") delete state.lastEmail;
    }),
});

export const { preferencesChanged } = preferencesSlice.actions;
