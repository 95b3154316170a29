import assert from "node:assert/strict";
import { it } from "node:test";
import { parseDate } from "../../src/mailbox/parse/date.js";

// A zone with a clock change on 8 March 2026, so that any use of the machine's own shows.
process.env.TZ = "America/New_York";

const SPELLINGS = {
  "2026-03-03T10:00:00Z": [
    "Tue, 3 Mar 2026 10:00:00 +0000",
    "03-Mar-2026 15:30:00 +0530",
    "Tue,  3 Mar 2026 02:00:00 -0800 (PST)",
    "Tue, 3 Mar 2026 05:00:00 EST",
    "Tue, 3 Mar 2026 06:00:00 edt",
    "Tue, 3 Mar 2026 06:00:00 Eastern Daylight Time",
    "Tue, 3 Mar 2026 11:00:00 CET",
    "Tue, 3 Mar 2026 12:00:00 MET DST",
    "Tue, 3 Mar 2026 19:00:00 JST",
    "Tue, 3 Mar 2026 11:00:00 GMT+1",
    "Tue, 3 Mar 2026 11:00:00 +01:00",
    "Tue, 3 Mar 2026 05:00:00 -500",
    "Tue, 3 Mar 2026 10:00:00 UT",
    "Tue, 3 Mar 2026 10:00:00 XYZ",
    "Tue, 3 Mar 2026 10:00:00",
    "Tue, 3 Mar 2026 10.00.00 +0000",
    "Tue, 3 Mar 26 10:00 GMT",
    "Tue, 03 Mar 0126 10:00:00 +0000",
    "TUESDAY, 03-MAR-26 10:00:00 GMT",
    "Tue Mar  3 10:00:00 2026",
    "Tue Mar 3 05:00:00 EST 2026",
    "Tue Mar 3 11:00:00 +0100 2026",
    "Tue Mar 3 11:00:00 2026 +0100",
    "Tuesday, March 3rd, 2026 10:00 AM",
    "March 3, 2026 7:00 p.m. +0900",
    "2026-03-03T10:00:00.000Z",
    "2026-03-03T11:00:00+01:00",
    "2026/03/03 10:00:00",
    "2026年3月3日 19:00:00 +0900",
    "Di, 3 Mär 2026 11:00:00 +0100",
    "Dienstag, 3. März 2026 11:00 MEZ",
    "mar., 3 mars 2026 11:00:00 +0100",
    "3 de marzo de 2026 10:00",
    "di, 3 mrt 2026 10:00:00",
    "Вт, 3 марта 2026 13:00:00 +0300",
  ],
  "2026-12-01T10:00:00Z": ["mar, 1 dic 2026 10:00:00 +0000", "1 déc. 2026 10:00", "01.12.2026 10:00"],
  "2026-03-25T00:05:00Z": ["25/03/2026 00:05", "3/25/26 12:05 AM"],
  "2026-03-08T02:30:00Z": ["8 March 2026 02:30"],
  "1999-12-31T23:00:00Z": ["Fri, 31 Dec 99 23:00:00 GMT"],
};

for (const [moment, spellings] of Object.entries(SPELLINGS)) {
  it(`reads each spelling of ${moment}`, () => {
    const read = spellings.map((spelling) => [spelling, parseDate(spelling)]);
    assert.deepEqual(
      read,
      spellings.map((spelling) => [spelling, Date.parse(moment)]),
    );
  });
}

it("gives no time for a date that is impossible, ambiguous or none", () => {
  const unreadable = [
    "",
    "soon",
    "12",
    "31 Feb 2026 10:00:00 +0000",
    "3 Mar 2026 25:61:00 +0000",
    "03/04/2026 10:00",
  ];
  for (const header of [
    ...unreadable,
    "3 Foo 2026 10:00:00 +0000",
    "1 Jan 1601 00:00:00 +0000",
    "3 Mar 10:00",
  ]) {
    assert.equal(parseDate(header), undefined, header);
  }
});
