/** The stand-in's SMTP: it records each send and delivers nothing. */
export const createRelay = (standIn, account) => ({
  verify: async () => {},
  send: async ({ host }, { from, to, beforeEnd }) => {
    // Lets the stand-in's switches for delay, failure and refusal apply to sending too.
    await standIn.open(account).verify({});
    await beforeEnd();
    standIn.relayed.push({ host, from, to });
    return [];
  },
});
