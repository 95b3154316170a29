import { ImapFlow } from "imapflow";
import { getStatusCode, getTextValues } from "imapflow/lib/tools.js";
import { LIMITS } from "../../../../common/limits.js";
import { checkCertificate, tlsOptionsFor } from "../../core/certificates.js";
import { asciiHost, dialOnly } from "../../core/hostGuard.js";
import { connectionFault } from "./errors.js";

const MAX_RESPONSE_BYTES = LIMITS.bodyBytes + 6 * 1024 * 1024;

const SECURITY = {
  ssl: { secure: true },
  starttls: { secure: false, doSTARTTLS: true },
  none: { secure: false, doSTARTTLS: false },
};

/** imapflow, with our certificate rule, no sleeping on a throttle, and no round trip that a sync can spare. */
export class Client extends ImapFlow {
  /** `{ code, detail }` if the latest command got NO or BAD. For many commands imapflow only says `false`. */
  refusal;
  /** The ApiError that ended this connection, if a reply did. */
  fault;
  lastError;
  /** The open folder as it was when opened. See openFolder.js. */
  opened;
  /** If set, sees each reply before it is parsed. It may shorten the `payload`, and return a promise to wait for. */
  beforeReply;

  #account;

  constructor(account, addresses) {
    super({
      host: asciiHost(account.imapHost),
      port: account.imapPort,
      ...SECURITY[account.imapSecurity],
      tls: { ...tlsOptionsFor({ host: account.imapHost }), ...dialOnly(addresses) },
      auth: { user: account.username, pass: account.password },
      clientInfo: { name: "Grouped Mail", version: "1", vendor: "", "support-url": "", os: "" },
      logger: false,
      disableAutoIdle: true,
      disableIMAP4rev2: true,
      uidOnly: "auto",
      connectionTimeout: 15_000,
      greetingTimeout: 15_000,
      socketTimeout: 10 * 60_000,
      maxLiteralSize: MAX_RESPONSE_BYTES,
      maxResponseSize: MAX_RESPONSE_BYTES,
    });
    this.#account = account;
    // Subscriptions are not used, and asking for them costs a round trip.
    this.skipLsub = true;
    this.skipListSubscribedArg = true;
    // Without a listener, a dropped socket would end the process. The command in flight rejects as well.
    this.on("error", (error) => (this.lastError = error));
  }

  get isGmail() {
    return this.capabilities.has("X-GM-EXT-1");
  }

  get isExchange() {
    return /Microsoft.Exchange/i.test(`${this.greeting} ${this.serverInfo?.name}`);
  }

  get isDovecot() {
    return /Dovecot/i.test(`${this.greeting} ${this.serverInfo?.name}`);
  }

  async authenticate() {
    const { imapHost: host, imapPort: port, imapSecurity, trustedCertificates } = this.#account;
    if (imapSecurity !== "none") checkCertificate(this.socket, { host, port, trustedCertificates });
    // For DOMAIN\user imapflow insists on LOGIN, even where only AUTHENTICATE is allowed.
    if (this.capabilities.has("LOGINDISABLED")) {
      this.options.auth.loginMethod = ["AUTH=PLAIN", "AUTH=LOGIN"].find((name) =>
        this.capabilities.has(name),
      );
    }
    return super.authenticate();
  }

  /** Only after login, where 163.com wants it ("NO SELECT Unsafe Login"). An empty first answer brings the second call. */
  async requestId() {
    return Boolean(this.authenticated) && super.requestId();
  }

  /** Not UTF8=ACCEPT, so that folder names and headers come in one form from every server. */
  async autoEnable() {
    await this.run("ENABLE", ["CONDSTORE"]);
  }

  /** UIDONLY lifts Yahoo's cap on a folder. Elsewhere it would only take sequence numbers away. */
  async enableUidOnly() {
    if (this.messageLimit) await super.enableUidOnly();
  }

  /** imapflow pages only under UIDONLY, but a MESSAGELIMIT holds without it too. */
  pagingLimit() {
    return this.messageLimit;
  }

  handleResponse(data) {
    const pause = this.beforeReply?.(data);
    return pause ? pause.then(() => super.handleResponse(data)) : super.handleResponse(data);
  }

  /** Replies that still wait for their turn when the server hangs up are read first. The last may say why it did. */
  closeConnection() {
    const isHangUp = this.beforeReply && !this.closedByClient && !this._closePending;
    const holdsInput = (stream) =>
      stream && !stream.destroyed && stream.writableLength + stream.readableLength > 0;
    if (isHangUp && [this._inflate, this.streamer].some(holdsInput))
      setImmediate(() => this.closeConnection());
    else super.closeConnection();
  }

  async settleRequest(request, reply, hasTrailingData) {
    const isRefused = /^(NO|BAD)$/i.test(reply.command);
    const detail = isRefused
      ? getTextValues(reply.attributes).join(" ").trim().slice(0, LIMITS.fieldLength)
      : "";
    this.refusal = isRefused ? { code: getStatusCode(reply), detail } : undefined;
    const fault = isRefused && connectionFault(detail);
    if (!fault) return super.settleRequest(request, reply, hasTrailingData);
    // imapflow would sleep through the back-off, which can be minutes.
    this.fault = fault;
    request.reject(new Error(detail));
    return this.close();
  }
}
