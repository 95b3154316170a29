/** A browser has no address book, nor any setting that would give it one. */
export const contacts = {
  permission: async () => "denied",
  request: async () => "denied",
  openSystemSettings: null,
  list: async () => [],
};
