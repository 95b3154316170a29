import { ApiError } from "../core/ApiError.js";
import { isMicrosoftHost } from "../core/microsoft.js";
import { smtpServerOf } from "./mailServers.js";

export const createConnect = ({ servers }) => {
  const refuseMicrosoft = ({ imapHost }) => {
    if (isMicrosoftHost(imapHost)) throw new ApiError("microsoft_no_passwords", { service: "imap" });
  };

  const testImap = async (account, signal) => {
    refuseMicrosoft(account);
    try {
      await servers.mailboxOf(account).verify({ signal });
    } catch (error) {
      throw error instanceof ApiError ? error.from("imap") : error;
    }
  };

  /** Tries both logins at once. IMAP's failure is reported first, so SMTP's means that the mail can be read. */
  const testAccount = async (account, signal) => {
    refuseMicrosoft(account);
    const server = smtpServerOf(account);
    const smtpLogin = server && servers.smtpOf(account).verify(server, { signal });
    // Its failure may come while IMAP is still awaited, and must not count as unhandled.
    smtpLogin?.catch(() => {});
    await testImap(account, signal);
    await smtpLogin;
  };

  const testSmtp = (server, signal) => servers.smtpAt(server.host).verify(server, { signal });

  return { testImap, testAccount, testSmtp };
};
