import { createSlice } from "@reduxjs/toolkit";
import { accountApi } from "../endpoints/accountEndpoints";

const NO_FILTERS = { unread: false, starred: false, attachments: false, addressBook: false };

const usesContacts = (state) => state.readContacts && state.contactsPermission === "granted";

/** A scope whose folder is gone widens to its account, and one whose account is gone to all accounts. */
const dropMissingScope = (state, { payload: accounts }) => {
  const { accountId, folderId } = state.scope;
  if (!accountId) return;
  const account = accounts.find(({ id }) => id === accountId);
  if (!account) state.scope = {};
  else if (folderId && !account.folders.some(({ id }) => id === folderId)) state.scope = { accountId };
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState: {
    scope: {},
    filters: NO_FILTERS,
    syncIntervalMin: 15,
    // What the system allows (unknown, granted or denied), and the user's own switch.
    contactsPermission: "unknown",
    readContacts: true,
  },
  reducers: {
    scopeChosen: (state, { payload }) => {
      state.scope = payload;
    },
    filterToggled: (state, { payload: name }) => {
      state.filters[name] = !state.filters[name];
    },
    filtersCleared: (state) => {
      state.filters = NO_FILTERS;
    },
    syncIntervalChosen: (state, { payload }) => {
      state.syncIntervalMin = payload;
    },
    contactsChanged: (state, { payload }) => {
      Object.assign(state, payload);
      if (!usesContacts(state)) state.filters.addressBook = false;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(accountApi.endpoints.getAccounts.matchFulfilled, dropMissingScope);
  },
  selectors: {
    selectScope: (state) => state.scope,
    selectFilters: (state) => state.filters,
    selectSyncInterval: (state) => state.syncIntervalMin,
    selectContactsPermission: (state) => state.contactsPermission,
    selectReadContacts: (state) => state.readContacts,
    selectUsesContacts: usesContacts,
  },
});

export const { scopeChosen, filterToggled, filtersCleared, syncIntervalChosen, contactsChanged } =
  settingsSlice.actions;
export const {
  selectScope,
  selectFilters,
  selectSyncInterval,
  selectContactsPermission,
  selectReadContacts,
  selectUsesContacts,
} = settingsSlice.selectors;
