import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { contacts } from "../platform/contacts";
import { contactsChanged, selectUsesContacts } from "../redux/slices/settingsSlice";
import { describeError } from "../sync/errors";
import { useIsForeground } from "./useIsForeground";
import { useMailClient } from "./useMailClient";
import { useNotice } from "./useNotice";

/** Keeps People in step with the address book. Contacts and the permission may both change while we are away. */
export const useAddressBook = () => {
  const client = useMailClient();
  const dispatch = useDispatch();
  const notify = useNotice();
  const usesContacts = useSelector(selectUsesContacts);
  const isForeground = useIsForeground();

  useEffect(() => {
    let isCurrent = true;
    const refresh = async () => {
      const contactsPermission = await contacts.permission();
      const cards = usesContacts && contactsPermission === "granted" ? await contacts.list() : [];
      if (!isCurrent) return;
      dispatch(contactsChanged({ contactsPermission }));
      await client.contacts.apply(cards);
    };
    if (isForeground) refresh().catch((error) => isCurrent && notify(describeError(error).message));
    return () => {
      isCurrent = false;
    };
  }, [client, dispatch, notify, usesContacts, isForeground]);
};
