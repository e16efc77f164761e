import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit";
import type { Services } from "../services";
import type { SessionEnd } from "../services/session/sessionService";
import type { Identity } from "../services/session/sessionStorage";

interface SessionState {
  identity: Identity | null;
  lastEnd: SessionEnd | null;
  /** Rises at each sign-in and sign-out. */
  era: number;
}

const initialState: SessionState = { identity: null, lastEnd: null, era: 0 };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: { changed: (_, { payload }: PayloadAction<SessionState>) => payload },
});

export function mirrorSession({ session }: Services, dispatch: Dispatch) {
  const mirror = () =>
    dispatch(
      sessionSlice.actions.changed({
        identity: session.current(),
        lastEnd: session.lastEnd(),
        era: session.era(),
      }),
    );
  mirror();
  return session.subscribe(mirror);
}
