/** A browser has no keychain. Each secret goes in IndexedDB, encrypted under a key that scripts cannot export. */

const STORE = "secrets";

let opening;
const open = () =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open("grouped-mail-secrets");
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const transact = async (mode, work) => {
  const transaction = (await (opening ??= open())).transaction(STORE, mode);
  const request = work(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
};

export const secrets = {
  get: async (name) => {
    const sealed = await transact("readonly", (store) => store.get(name));
    if (!sealed) return null;
    const { key, iv, data } = sealed;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, data));
  },
  set: async (name, value) => {
    const key = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, [
      "encrypt",
      "decrypt",
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const data = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, key, new TextEncoder().encode(value));
    await transact("readwrite", (store) => store.put({ key, iv, data }, name));
  },
  remove: (name) => transact("readwrite", (store) => store.delete(name)),
};
