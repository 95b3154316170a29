import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { unpackUids } from "../../../common/uidSet.js";
import { compareState, readState } from "../../src/services/syncWindows.js";

const MAX_UID = 2 ** 32 - 1;

/** `messages` maps a UID to its marks: 1 for unread, 2 for starred. */
const folderOf = (messages) => {
  const all = [...messages.keys()].sort((a, b) => a - b);
  const marked = (bit) => all.filter((uid) => messages.get(uid) & bit);
  return { uidValidity: 7, mark: "", flags: { all, unread: marked(1), starred: marked(2) } };
};

const applyWindows = (copy, windows) => {
  for (const { first, last, all, unread, starred } of windows) {
    [...copy.keys()].filter((uid) => uid >= first && uid <= last).forEach((uid) => copy.delete(uid));
    const [unreadUids, starredUids] = [unpackUids(unread), unpackUids(starred)];
    unpackUids(all).forEach((uid) => copy.set(uid, unreadUids.includes(uid) + 2 * starredUids.includes(uid)));
  }
};

it("keeps a copy equal to the folder through any changes", () => {
  const uid = fc.oneof(
    fc.integer({ min: 1, max: 600 }),
    fc.constantFrom(255, 256, 8191, 8192, 70_000, MAX_UID),
  );
  const round = fc.array(fc.tuple(uid, fc.integer({ min: -3, max: 3 })), { maxLength: 20 });
  const property = fc.property(fc.array(round, { maxLength: 12 }), (rounds) => {
    const [server, copy] = [new Map(), new Map([[123_456, 0]])];
    let token = "";
    for (const changes of rounds) {
      changes.forEach(([changed, marks]) =>
        marks < 0 ? server.delete(changed) : server.set(changed, marks),
      );
      const { state, windows } = compareState(folderOf(server), readState(token));
      applyWindows(copy, windows);
      assert.deepEqual(copy, server);
      assert.deepEqual(compareState(folderOf(server), readState(state)).windows, []);
      token = state;
    }
  });
  fc.assert(property, { seed: 11, numRuns: 300 });
});

const large = () => new Map(Array.from({ length: 100_000 }, (_, index) => [index + 1, 0]));

it("sends one window for one change in a large folder, under a short token", () => {
  const { state } = compareState(folderOf(large()));
  assert.ok(state.length < 400);
  assert.deepEqual(compareState(folderOf(large().set(5000, 1)), readState(state)).windows, [
    { first: 4096, last: 8191, all: "4096:8191", unread: "5000", starred: "" },
  ]);
});

it("covers every UID for a token that is malformed or another folder's", () => {
  const folder = folderOf(new Map([[300, 0]]));
  const { state } = compareState(folder);
  for (const token of ["junk", "~~~", state.replace("7~", "8~")]) {
    const spans = compareState(folder, readState(token)).windows.map(({ first, last }) => `${first}:${last}`);
    assert.deepEqual(spans, ["1:255", "256:511", `512:${MAX_UID}`]);
  }
});
