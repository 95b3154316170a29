import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/**
 * Tells `listener` whether there is a network, now and on each change; returns a way to stop.
 * Whether the internet is reachable is ignored, as the backend may be on the local network.
 */
export const watchNetwork = (listener) => {
  let wantsFirstAnswer = true;
  const report = ({ isConnected }) => {
    wantsFirstAnswer = false;
    listener(isConnected !== false);
  };
  const subscription = addNetworkStateListener(report);
  getNetworkStateAsync().then(
    (state) => wantsFirstAnswer && report(state),
    () => wantsFirstAnswer && report({}),
  );
  return () => {
    wantsFirstAnswer = false;
    subscription.remove();
  };
};
