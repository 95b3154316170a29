import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { mailApi, refreshTags } from "./mailApi";
import { deviceSlice } from "./slices/deviceSlice";
import { settingsSlice } from "./slices/settingsSlice";

/** Resolves once the saved settings are back. Only they are persisted; mail is in SQLite. */
export const createStore = async (client) => {
  const store = configureStore({
    reducer: {
      settings: persistReducer({ key: "settings", storage: AsyncStorage, timeout: 0 }, settingsSlice.reducer),
      device: deviceSlice.reducer,
      [mailApi.reducerPath]: mailApi.reducer,
    },
    // The deep checks would walk every loaded row on each action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { client } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(mailApi.middleware),
    // Some actions carry a password.
    devTools: false,
  });
  client.subscribe((tags) => store.dispatch(refreshTags(tags)));
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store;
};
