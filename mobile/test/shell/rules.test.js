import { formatListTime } from "../../src/utils/formatTime";
import { initials } from "../../src/utils/initials";
import { guessedValues, serverValues } from "../../src/utils/serverFields";

describe("a guess", () => {
  const FOUND = {
    username: "ada",
    ...{ imapHost: "imap.one.test", imapPort: 143, imapSecurity: "starttls" },
    ...{ smtpHost: "smtp.one.test", smtpPort: 465, smtpSecurity: "ssl" },
  };
  const after = (typedValues, settings = FOUND) => {
    const typed = Object.fromEntries(Object.keys(typedValues).map((name) => [name, true]));
    const form = { username: "", ...serverValues("imap"), ...serverValues("smtp"), ...typedValues };
    return { ...form, ...guessedValues({ ...form, typed }, settings) };
  };

  test.each([
    ["fills an untouched form", {}, { ...FOUND, imapPort: "143", smtpPort: "465" }],
    ["fills a field that was emptied", { imapHost: " " }, { imapHost: "imap.one.test" }],
    ["keeps a typed username", { username: "CORP\\ada" }, { username: "CORP\\ada" }],
    [
      "keeps a chosen security, with its port",
      { imapSecurity: "ssl" },
      { imapSecurity: "ssl", imapPort: "993" },
    ],
    [
      "keeps a typed port, with its security",
      { smtpPort: "587" },
      { smtpPort: "587", smtpSecurity: "starttls" },
    ],
    ["never picks no security for port 25", { smtpPort: "25" }, { smtpSecurity: "ssl" }],
    [
      "completes the same host in capitals",
      { imapHost: "IMAP.one.test " },
      { imapPort: "143", username: "ada" },
    ],
    [
      "says nothing about another host",
      { imapHost: "mine.test" },
      { imapPort: "993", imapSecurity: "ssl", username: "" },
    ],
  ])("%s", (_name, typed, expected) => expect(after(typed)).toMatchObject(expected));

  test("is withdrawn when there are no settings", () => {
    expect(guessedValues({ ...after({}), typed: {} }, null)).toMatchObject({
      username: "",
      imapHost: "",
      smtpHost: "",
    });
  });
});

test.each([
  ["Ada Lind", "AL"],
  ["ada.lind@one.test", "AL"],
  ["news@shop.test", "N"],
  ["Jean-Luc de la Tour (Sales)", "JT"],
  ["Sean O'Neill", "SO"],
  ["🎉 émile", "É"],
  ["李 明", "李明"],
  ["", "?"],
])("the initials of %j are %s", (name, expected) => expect(initials(name)).toBe(expected));

test.each([
  [new Date(2026, 1, 9, 23, 59), "Yesterday"],
  [new Date(2026, 1, 4, 8), "Wed"],
  [new Date(2026, 1, 3, 8), "3 Feb"],
  [new Date(2025, 11, 31), "31 Dec 2025"],
])("on 10 February 2026, %s is listed as %s", (date, expected) => {
  expect(formatListTime(+date, +new Date(2026, 1, 10, 0, 5))).toBe(expected);
});
