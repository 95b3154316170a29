import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { watchNetwork } from "../platform/network";
import { networkChanged } from "../redux/slices/deviceSlice";
import { selectSyncInterval } from "../redux/slices/settingsSlice";
import { useIsForeground } from "./useIsForeground";
import { useMailClient } from "./useMailClient";

/** Syncs on opening, on coming to the foreground, on the interval while there, and when the network returns. */
export const useAutoSync = () => {
  const client = useMailClient();
  const dispatch = useDispatch();
  const minutes = useSelector(selectSyncInterval);
  const isForeground = useIsForeground();

  useEffect(
    () =>
      watchNetwork((isOnline) => {
        dispatch(networkChanged(isOnline));
        client.sync.setOnline(isOnline);
      }),
    [client, dispatch],
  );

  useEffect(() => {
    if (isForeground) client.sync.now();
  }, [client, isForeground]);

  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(() => client.sync.now(), minutes * 60_000);
    return () => clearInterval(timer);
  }, [client, isForeground, minutes]);
};
