import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit";
import type { Services } from "../services";
import { NO_OUTBOX, type OutboxState } from "../services/outbox/outbox";

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: NO_OUTBOX,
  reducers: { changed: (_, { payload }: PayloadAction<OutboxState>) => payload },
});

export function mirrorOutbox({ outbox }: Services, dispatch: Dispatch) {
  const mirror = () => dispatch(outboxSlice.actions.changed(outbox.state()));
  mirror();
  return outbox.subscribe(mirror);
}
