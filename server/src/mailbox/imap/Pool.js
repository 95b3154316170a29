import { ApiError } from "../../core/ApiError.js";
import { commandError } from "./errors.js";

const MAX_CONNECTIONS = 3;
const IDLE_MS = 5 * 60_000;
const NEVER_RETRIED = new Set(["auth_failed", "microsoft_no_passwords"]);

/** One account's connections. `dial(signal)` gives a logged-in Client. */
export class Pool {
  #dial;
  #live = new Set();
  /** Idle connections, with the timer that closes each. */
  #idle = new Map();
  #dials = new Set();
  #waiters = [];
  /** Lowered when the server refuses an extra connection, until all have closed. */
  #capacity = MAX_CONNECTIONS;
  #wantsAll = false;
  #loginFailure;
  #backOff;
  #closed;

  constructor(dial) {
    this.#dial = dial;
  }

  /**
   * Runs `work(client, lease)` alone on a connection, by preference one that has `folder` open. If a kept
   * connection proves dead, the work starts again on another, unless it has set `lease.hasWritten`.
   */
  async run({ folder, signal }, work) {
    for (let attempt = 1; ; attempt += 1) {
      const { client, wasKept } = await this.#acquire(folder, signal);
      const lease = { hasWritten: false };
      const abort = () => client.close();
      signal?.addEventListener("abort", abort);
      try {
        signal?.throwIfAborted();
        return await work(client, lease);
      } catch (cause) {
        signal?.throwIfAborted();
        const error = this.#note(commandError(cause, client));
        if (error.code !== "host_unreachable") throw error;
        client.close();
        if (!wasKept || lease.hasWritten || attempt > MAX_CONNECTIONS) throw error;
      } finally {
        signal?.removeEventListener("abort", abort);
        this.#release(client, true);
      }
    }
  }

  /** A sync is likely: open the other connections in the background, once one login has worked. */
  warm() {
    this.#wantsAll = true;
    this.#dialMore();
  }

  forgetLoginFailure() {
    this.#loginFailure = undefined;
  }

  close() {
    this.#closed = new ApiError("host_unreachable", { detail: "The connection was closed" });
    this.#rejectWaiters(this.#closed);
    this.#live.forEach((client) => client.close());
  }

  #refusal() {
    const retryAfterMs = this.#backOff ? this.#backOff.until - Date.now() : 0;
    if (retryAfterMs > 0)
      return new ApiError("temporarily_refused", { detail: this.#backOff.detail, retryAfterMs });
    return this.#closed ?? this.#loginFailure;
  }

  #note(error) {
    const { retryAfterMs, detail } = error.extra ?? {};
    if (retryAfterMs) this.#backOff = { until: Date.now() + retryAfterMs, detail };
    return error;
  }

  #acquire(folder, signal) {
    signal?.throwIfAborted();
    return new Promise((resolve, reject) => {
      const abort = () => {
        this.#waiters = this.#waiters.filter((other) => other !== waiter);
        if (this.#waiters.length === 0 && this.#live.size === 0) this.#stopDialling();
        reject(signal.reason);
      };
      const settled = (settle) => (value) => {
        signal?.removeEventListener("abort", abort);
        settle(value);
      };
      const waiter = { folder, resolve: settled(resolve), reject: settled(reject) };
      signal?.addEventListener("abort", abort);
      this.#waiters.push(waiter);
      this.#serve();
    });
  }

  #serve() {
    const refusal = this.#refusal();
    if (refusal) return this.#rejectWaiters(refusal);
    while (this.#waiters.length > 0 && this.#idle.size > 0) {
      const { folder, resolve } = this.#waiters.shift();
      const idle = [...this.#idle.keys()];
      const client = idle.find(({ opened }) => opened?.path === folder) ?? idle[0];
      const { timer, wasKept } = this.#idle.get(client);
      clearTimeout(timer);
      this.#idle.delete(client);
      resolve({ client, wasKept });
    }
    return this.#dialMore();
  }

  #release(client, wasKept) {
    if (client.usable) {
      const retire = () => {
        this.#idle.delete(client);
        this.#live.delete(client);
        client.logout().catch(() => client.close());
      };
      this.#idle.set(client, { wasKept, timer: setTimeout(retire, IDLE_MS).unref() });
    } else client.close();
    this.#serve();
    // A new connection that nobody was waiting for can die unseen like any other.
    if (this.#idle.has(client)) this.#idle.get(client).wasKept = true;
  }

  #dialMore() {
    if (this.#refusal()) return;
    // With no live connection to prove the password, it is tried once, so that a wrong one locks nobody out.
    const room = () => (this.#live.size > 0 ? this.#capacity : 1) - this.#live.size - this.#dials.size;
    const isWanted = () => this.#waiters.length > this.#dials.size || (this.#wantsAll && this.#live.size > 0);
    while (room() > 0 && isWanted()) this.#connect();
    if (this.#live.size > 0) this.#wantsAll = false;
  }

  async #connect() {
    const attempt = new AbortController();
    this.#dials.add(attempt);
    try {
      const client = await this.#dial(attempt.signal);
      if (!this.#dials.delete(attempt)) return client.close();
      this.#live.add(client);
      client.once("close", () => this.#forget(client));
      return this.#release(client, false);
    } catch (error) {
      return this.#dials.delete(attempt) && this.#dialFailed(this.#note(error));
    }
  }

  #dialFailed(error) {
    if (this.#live.size + this.#dials.size > 0) {
      this.#capacity = this.#live.size + this.#dials.size;
      return this.#serve();
    }
    if (NEVER_RETRIED.has(error.code)) this.#loginFailure = error;
    return this.#rejectWaiters(error);
  }

  #forget(client) {
    if (client.fault) this.#note(client.fault);
    clearTimeout(this.#idle.get(client)?.timer);
    this.#idle.delete(client);
    this.#live.delete(client);
    if (this.#live.size === 0) this.#capacity = MAX_CONNECTIONS;
    this.#serve();
  }

  #stopDialling() {
    this.#wantsAll = false;
    this.#dials.forEach((attempt) => attempt.abort());
    this.#dials.clear();
  }

  #rejectWaiters(error) {
    this.#stopDialling();
    this.#waiters.splice(0).forEach(({ reject }) => reject(error));
  }
}
