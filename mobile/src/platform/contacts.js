import * as Contacts from "expo-contacts";
import { Linking } from "react-native";

const asPermission = ({ status }) => (status === "undetermined" ? "unknown" : status);

/** A permission is "unknown", "granted" or "denied". */
export const contacts = {
  permission: async () => asPermission(await Contacts.getPermissionsAsync()),
  request: async () => asPermission(await Contacts.requestPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),
  list: async () => {
    const { data } = await Contacts.getContactsAsync({ fields: [Contacts.Fields.Emails] });
    return data
      .map(({ id, name, emails }) => ({
        id,
        name,
        emails: emails?.flatMap(({ email }) => email ?? []) ?? [],
      }))
      .filter(({ emails }) => emails.length > 0);
  },
};
