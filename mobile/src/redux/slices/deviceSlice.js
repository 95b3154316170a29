import { createSlice } from "@reduxjs/toolkit";

export const deviceSlice = createSlice({
  name: "device",
  initialState: { isOnline: true },
  reducers: {
    networkChanged: (state, { payload }) => {
      state.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { networkChanged } = deviceSlice.actions;
export const { selectIsOnline } = deviceSlice.selectors;
