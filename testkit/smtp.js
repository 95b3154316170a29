import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { makeCertificate } from "./certificates.js";

const reply = (responseCode, text) => Object.assign(new Error(text), { responseCode });

/** A switch is true for the usual refusal, or `[code, text]` for another. */
const refusal = (value, ...usual) => (value ? reply(...(Array.isArray(value) ? value : usual)) : null);

/**
 * An SMTP server on loopback. `users` maps usernames to passwords, or lists `{ username, password }`; without it any
 * login works. `logins` lists the attempts that reached it. `options` go to smtp-server as they are.
 */
export const startSmtp = async ({ security = "none", certificate, users, options } = {}) => {
  const { key, cert, fingerprint } = certificate ?? (security === "none" ? {} : await makeCertificate());
  const deliveries = [];
  const logins = [];
  const switches = {
    refuseLogin: false,
    refuseRecipients: [],
    refuseData: false,
    silentAfterData: false,
    onDelivery: null,
  };

  const passwordOf = (username) =>
    Array.isArray(users)
      ? users.find((user) => (user.username ?? user.email) === username)?.password
      : users[username];

  const receive = async (stream, { envelope, user }, done) => {
    const raw = await buffer(stream);
    if (switches.refuseData) return done(refusal(switches.refuseData, 554, "5.7.1 Message refused"));
    const to = envelope.rcptTo.map(({ address }) => address);
    const delivery = { from: envelope.mailFrom.address, to, raw, username: user };
    deliveries.push(delivery);
    await switches.onDelivery?.(delivery);
    return switches.silentAfterData || done();
  };

  const server = new SMTPServer({
    ...(key && { key, cert }),
    secure: security === "ssl",
    disabledCommands: security === "none" ? ["STARTTLS"] : [],
    allowInsecureAuth: security === "none",
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) => {
      logins.push({ username, password });
      const wrong = switches.refuseLogin || (users && passwordOf(username) !== password);
      done(refusal(wrong, 535, "5.7.8 Authentication credentials invalid"), { user: username });
    },
    onRcptTo: ({ address }, _session, done) =>
      done(refusal(switches.refuseRecipients.includes(address), 550, "5.1.1 No such user")),
    onData: (stream, session, done) => receive(stream, session, done).catch(done),
    ...options,
  });
  // A client that leaves in mid-handshake, as ours does on purpose, is reported as an error.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    port: server.server.address().port,
    fingerprint,
    deliveries,
    logins,
    switches,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
};
