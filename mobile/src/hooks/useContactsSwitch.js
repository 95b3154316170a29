import { useDispatch } from "react-redux";
import { contacts } from "../platform/contacts";
import { contactsChanged } from "../redux/slices/settingsSlice";

export const useContactsSwitch = () => {
  const dispatch = useDispatch();
  return {
    /** Asks the system if it must, and resolves to whether contacts are now in use. */
    turnOn: async () => {
      const contactsPermission = await contacts.request();
      dispatch(contactsChanged({ contactsPermission, readContacts: true }));
      return contactsPermission === "granted";
    },
    turnOff: () => dispatch(contactsChanged({ readContacts: false })),
  };
};
