import { createSlice } from "@reduxjs/toolkit";

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { waiting: 0 },
  reducers: {},
});
