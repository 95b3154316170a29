/** A phone's native modules, with their state in `phone` for a test to change. Import this before the app. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";

const mockPhone = {};
export const phone = mockPhone;

// By path, as the package does not export its native module.
jest.mock("../../../node_modules/expo-sqlite/build/ExpoSQLite", () => require("./nativeSqlite").nativeSqlite);
jest.mock("expo-file-system/src/legacy/ExponentFileSystem", () => require("./nativeFiles").nativeFileSystem);
jest.mock("expo-file-system", () => ({ File: require("./nativeFiles").NativeFile }));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: async () => {},
  hide: () => (mockPhone.isSplashShown = false),
}));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-webview", () => require("./nativeWebView"));

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  getItemAsync: async (key) => mockPhone.keychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockPhone.keychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: (listener) => mockPhone.listen("network", listener),
}));

jest.mock("expo-contacts", () => ({
  Fields: { Emails: "emails" },
  getPermissionsAsync: async () => ({ status: mockPhone.contactsStatus }),
  requestPermissionsAsync: async () => {
    if (mockPhone.contactsStatus === "undetermined") mockPhone.contactsStatus = mockPhone.contactsAnswer;
    return { status: mockPhone.contactsStatus };
  },
  getContactsAsync: async () => {
    if (mockPhone.contactsStatus !== "granted") throw new Error("Missing contacts permission");
    return { data: mockPhone.contacts };
  },
}));

beforeEach(async () => {
  const listeners = new Set();
  const emit = (event, value) =>
    [...listeners].forEach((entry) => entry.event === event && entry.listener(value));
  Object.assign(phone, {
    isSplashShown: true,
    keychain: new Map(),
    contacts: [],
    contactsStatus: "undetermined",
    contactsAnswer: "granted",
    listen: (event, listener) => {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    setConnected: (isConnected) => emit("network", { isConnected }),
    setAppState: (state) => emit("change", (AppState.currentState = state)),
  });
  AppState.currentState = "active";
  AppState.addEventListener = phone.listen;
  await AsyncStorage.clear();
});
