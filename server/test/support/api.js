import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { onServer } from "../../../testkit/elsewhere.js";

/** Calls the backend at `url`. An answer is `{ status, headers, bytes, body }`, with `body` parsed if it is JSON. */
export const apiAt = (url, token) => {
  const call = async (method, path, body, { headers, signal } = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      signal,
      body: isJson && typeof body !== "string" ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: answersJson ? JSON.parse(bytes) : null,
    };
  };

  const send = (message, files = [], options = {}) => {
    const form = new FormData();
    form.append("message", JSON.stringify(message));
    files.forEach((bytes) => form.append("files", new Blob([bytes]), "file"));
    return call("POST", "/send", form, options);
  };

  return {
    token,
    call,
    send,
    /** Sends as the app does, and gives the answer once the copy in Sent has been tried. */
    sendAndFile: async (message, files) => {
      const answer = await send(message, files);
      return answer.body.filed === false ? send({ ...message, fileOnly: true }, files) : answer;
    },
    get: (path, query = {}) => call("GET", `${path}?${new URLSearchParams(query)}`),
    post: (path, body, options) => call("POST", path, body, options),
  };
};

export const signIn = async (url, account) => {
  const { status, body } = await apiAt(url).post("/sessions", account);
  assert.equal(status, 200, JSON.stringify(body));
  return apiAt(url, body.token);
};

export const withSmtp = (account, smtp, smtpSecurity = "none") => ({
  ...account,
  smtpHost: "127.0.0.1",
  smtpPort: smtp.port,
  smtpSecurity,
});

export const newMessage = (changes) => ({
  id: randomUUID(),
  from: { name: "Me", address: "me@mail.test" },
  to: [{ name: "Ada Lind", address: "ada@one.test" }],
  subject: "Lunch",
  html: "<p>At noon?</p>",
  ...changes,
});

/** Puts `raw` in the user's inbox, and gives the query that finds it. */
export const deliverTo = async (user, raw) => {
  const client = await user.client();
  const { uid, uidValidity } = await client.append("INBOX", raw);
  await client.logout();
  return { folder: "INBOX", uid, uidValidity: Number(uidValidity) };
};

/** The raw messages in the user's Sent folder. */
export const sentOf = async (user) => (await onServer(user, "Sent")).map(({ bytes }) => bytes);
