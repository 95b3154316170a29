/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { createStandIn } from "../../server/src/mailbox/memory/index.js";
import { startTestBackend } from "../../testkit/backend.js";
import { startDovecot } from "../../testkit/dovecot.js";
import { startSmtp } from "../../testkit/smtp.js";

const webDir = process.env.WEB_DIR ?? join(import.meta.dirname, "../../mobile/dist");

/** Gives a mailbox user the SMTP fields of its account. */
export const withSmtp = (user, { port }, smtpSecurity = "none") => {
  Object.assign(user.account, { smtpHost: "127.0.0.1", smtpPort: port, smtpSecurity });
  return user;
};

/** Each test gets its own backend, SMTP server and mailbox. `page` has the app open, as freshly installed. */
export const test = base.extend({
  /** `await started(startSomething())` stops it after the test. */
  started: async ({}, use) => {
    const servers = [];
    await use(async (starting) => servers[servers.push(await starting) - 1]);
    for (const server of servers.reverse()) await server.stop();
  },

  dovecot: [
    async ({}, use) => {
      const dovecot = await startDovecot();
      await use(dovecot);
      await dovecot.stop();
    },
    { scope: "worker" },
  ],
  smtp: async ({ started }, use) => use(await started(startSmtp())),
  sample: async ({}, use) => use(await createStandIn()),
  backend: async ({ started, sample }, use) => use(await started(startTestBackend({ webDir, sample }))),
  newUser: ({ dovecot, smtp }, use) => use(async () => withSmtp(await dovecot.addUser(), smtp)),
  user: async ({ newUser }, use) => use(await newUser()),

  page: async ({ page, backend }, use) => {
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error.stack));
    await page.goto(backend.url);
    await use(page);
    expect(crashes, "uncaught errors in the page").toEqual([]);
  },
});

export { expect };
