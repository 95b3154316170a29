import { randomUUID } from "expo-crypto";
import { apiUrl } from "../platform/apiUrl";
import { openDatabase } from "../platform/database";
import { files } from "../platform/files";
import { secrets } from "../platform/secrets";
import { accountApi } from "../redux/endpoints/accountEndpoints";
import { mailApi } from "../redux/mailApi";
import { createStore } from "../redux/store";
import { createMailClient } from "../sync/mailClient";

/** Opens everything that the first screen needs. It touches no network, so the app starts offline. */
export const startApp = async () => {
  const client = await createMailClient({
    apiUrl: apiUrl(),
    database: await openDatabase(),
    fetch: (...request) => fetch(...request),
    secrets,
    files,
    newId: randomUUID,
  });
  const store = await createStore(client);
  await store.dispatch(accountApi.endpoints.getAccounts.initiate()).unwrap();
  const stop = async () => {
    await client.close();
    store.dispatch(mailApi.util.resetApiState());
  };
  return { client, store, stop };
};
