import assert from "node:assert/strict";
import { test } from "node:test";
import { createHostGuard } from "../src/core/hostGuard.js";

// Nothing here is dialled: the guard only gives or withholds addresses.
const guardWith = (names, allowHosts = []) =>
  createHostGuard({ allowHosts, lookup: async (host) => names[host] ?? [] });

const BLOCKED = {
  loopback: ["127.0.0.1", "127.255.0.3", "::1"],
  private: ["10.1.2.3", "172.16.0.1", "172.31.255.255", "192.168.1.1", "fd00::1", "fec0::1"],
  "link-local": ["169.254.10.10", "fe80::1"],
  "carrier-grade NAT": ["100.64.0.1", "100.127.255.255"],
  unspecified: ["0.0.0.0", "0.1.2.3", "::"],
  "multicast, broadcast and reserved": ["224.0.0.1", "255.255.255.255", "240.0.0.1", "198.18.0.1", "ff02::1"],
  "IPv4 inside IPv6": ["::ffff:127.0.0.1", "::ffff:a00:1", "::127.0.0.1", "::ffff:0:a00:1"],
  NAT64: ["64:ff9b::7f00:1", "64:ff9b::10.0.0.1", "64:ff9b:1::808:808"],
  "6to4 and Teredo": ["2002:7f00:1::", "2002:c0a8:101::1", "2001:0:a00:1::1"],
};

for (const [kind, addresses] of Object.entries(BLOCKED)) {
  test(`refuses ${kind} addresses, typed or looked up`, async () => {
    for (const address of addresses) {
      const guard = guardWith({ "mail.one.test": [address] });
      await assert.rejects(guard.resolve(address), { code: "host_blocked" }, address);
      await assert.rejects(guard.resolve("mail.one.test"), { code: "host_blocked" }, address);
    }
  });
}

test("refuses other spellings of a private address", async () => {
  for (const host of [
    "2130706433",
    "0x7f000001",
    "0x7f.1",
    "0177.0.0.1",
    "127.1",
    "0",
    "１２７.０.０.１",
    "012.0.0.1",
  ]) {
    await assert.rejects(guardWith({}).resolve(host), { code: "host_blocked" }, host);
  }
});

test("passes public addresses, also through NAT64", async () => {
  const addresses = ["172.32.0.1", "100.128.0.1", "2a00:1450::1", "64:ff9b::ac20:1", "::ffff:172.32.0.1"];
  assert.deepEqual(await guardWith({ "mail.one.test": addresses }).resolve("mail.one.test"), addresses);
});

test("withholds the private addresses of a name that also has a public one", async () => {
  const guard = guardWith({ "mail.one.test": ["10.0.0.1", "172.32.0.1"] });
  assert.deepEqual(await guard.resolve("mail.one.test"), ["172.32.0.1"]);
});

test("allows what the setting lists, by name or address, and nothing beside it", async () => {
  const names = { "nas.lan": ["10.0.0.5"], "other.lan": ["10.0.0.5"], "box.lan": ["10.0.0.9"] };
  const guard = guardWith(names, [" NAS.lan. ", "10.0.0.9", "[0:0::1]"]);
  assert.deepEqual(await guard.resolve("nas.lan"), ["10.0.0.5"]);
  assert.deepEqual(await guard.resolve("box.lan"), ["10.0.0.9"]);
  assert.deepEqual(await guard.resolve("::1"), ["::1"]);
  await assert.rejects(guard.resolve("other.lan"), ({ extra }) =>
    /other\.lan.*MAIL_ALLOW_HOSTS/.test(extra.detail),
  );
});

test("looks an international name up in punycode", async () => {
  const guard = guardWith({ "xn--bcher-kva.test": ["172.32.0.1"] });
  assert.deepEqual(await guard.resolve("bücher.test"), ["172.32.0.1"]);
});

test("calls an unknown name unreachable", async () => {
  await assert.rejects(guardWith({}).resolve("nowhere.test"), { code: "host_unreachable" });
});
