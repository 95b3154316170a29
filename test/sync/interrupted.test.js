import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { elsewhere } from "../../testkit/elsewhere.js";
import { createRandom } from "../../testkit/random.js";
import { noNetwork, startPhone } from "../support/phone.js";
import { assertConsistent, pictureOf } from "../support/picture.js";
import { receive, useServers } from "../support/servers.js";

const PAGE_SIZES = { first: 2, headers: 8, details: 12 };
const random = createRandom(5);

const receiveSome = async (user, count) => {
  for (let index = 0; index < count; index += 1) {
    const folder = random.pick(["inbox", "inbox", "inbox", "archive", "sent"]);
    const { raw } = await receive(user, `p${random.below(6)}@one.test`, `Topic ${random.below(8)}`, {
      folder,
      references: random.chance(0.3) ? [`<root${random.below(3)}@one.test>`] : undefined,
      flags: random.chance(0.5) ? ["\\Seen"] : [],
    });
    if (folder === "inbox" && random.chance(0.2)) await user.append("Archive", raw);
  }
};

/** Counts a phone's requests and commits, and makes the `at`th of one kind fail, and all after it. */
const createCutter = () => {
  const cutter = { kind: null };
  const reached = (kind) => cutter.kind === kind && (cutter.steps += 1) > cutter.at;
  return Object.assign(cutter, {
    arm: (kind, at) => Object.assign(cutter, { kind, at, steps: 0 }),
    disarm: () => (cutter.kind = null),
    wrap: (database) => ({
      ...database,
      exec: (sql) =>
        sql === "COMMIT" && reached("commit") ? Promise.reject(new Error("killed")) : database.exec(sql),
    }),
    intercept: async (_url, send) => {
      if (!reached("request")) return send();
      return cutter.onRequest(send, cutter.steps === cutter.at + 1);
    },
  });
};

describe("a sync cut at every step", () => {
  const servers = useServers();
  let user;
  before(async () => {
    user = await servers.mail.addUser(undefined, undefined, { folders: ["Sent", "Archive"] });
    await receiveSome(user, 24);
  });

  const CUTS = {
    "the connection is lost": ["request", (send) => send().then(noNetwork)],
    "the backend restarts": [
      "request",
      async (send, isFirst) => {
        if (!isFirst) return send();
        const [answer] = await Promise.allSettled([send(), servers.backend.restart()]);
        return answer.value ?? noNetwork();
      },
    ],
    "the app is killed between writes": ["commit"],
  };

  const newPhone = async () => {
    const cutter = createCutter();
    const phone = await startPhone(null, servers.backend, { pageSizes: PAGE_SIZES, wrap: cutter.wrap });
    phone.network.intercept = cutter.intercept;
    phone.client.sync.setOnline(false);
    await phone.add(user.account);
    await phone.restart();
    return Object.assign(phone, { cutter });
  };

  /** Returns whether the sync was long enough to be cut. */
  const cutAndResume = async (phone, [kind, onRequest], at, expected) => {
    Object.assign(phone.cutter.arm(kind, at), { onRequest });
    await phone.sync();
    phone.cutter.disarm();
    await assertConsistent(phone.database);
    if (kind === "commit") await phone.restart();
    for (const round of ["resumed", "further"]) {
      await phone.sync();
      assert.deepEqual(
        await pictureOf(phone.database),
        expected,
        `${round} sync after a cut at ${kind} ${at}`,
      );
    }
    assert.equal((await phone.account()).status, "ok");
    await phone.remove();
    return phone.cutter.steps > at;
  };

  const uninterrupted = async () => {
    const phone = await newPhone();
    await phone.sync();
    return pictureOf(phone.database).finally(phone.remove);
  };

  for (const [name, cut] of Object.entries(CUTS)) {
    test(`first sync: ${name}`, async () => {
      const expected = await uninterrupted();
      assert.equal(expected.messages.length, 24);
      let at = 0;
      while (await cutAndResume(await newPhone(), cut, at, expected)) at += 1;
      assert.ok(at > 10);
    });
  }

  test("a refresh after flags, moves, deletions, new mail and a renumbering", async () => {
    const cuts = [CUTS["the connection is lost"], CUTS["the app is killed between writes"]];
    const phones = [];
    for (let index = 0; index < 2 * 24; index += 1) {
      phones.push(await newPhone());
      await phones[index].sync();
    }
    await elsewhere(user, "inbox", async (client) => {
      await client.messageFlagsSet("1:4", ["\\Flagged"]);
      await client.messageMove("5:7", "Archive");
      await client.messageDelete("5:6");
    });
    await receiveSome(user, 5);
    await user.renumber("Sent");

    const expected = await uninterrupted();
    try {
      for (const cut of cuts) {
        let at = 0;
        while (await cutAndResume(phones.pop(), cut, at, expected)) at += 1;
        assert.ok(at > 5);
      }
    } finally {
      for (const phone of phones) await phone.remove();
    }
  });
});
