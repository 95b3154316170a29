// Earlier languages win where two share a word.
const LANGUAGES = "en de fr es it pt nl sv da nb fi pl cs sk hu ro tr ru uk bg el ca id".split(" ");

const fold = (word) =>
  word
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\p{M}.]/gu, "");

const buildTable = () => {
  const table = new Map([["mrz", 2]]);
  const names = LANGUAGES.flatMap((language) =>
    [{ month: "long" }, { month: "short" }, { month: "long", day: "numeric" }].flatMap((style) => {
      const format = new Intl.DateTimeFormat(language, { ...style, timeZone: "UTC" });
      return Array.from({ length: 12 }, (_, month) => {
        const parts = format.formatToParts(Date.UTC(2001, month, 15));
        return [fold(parts.find(({ type }) => type === "month").value), month];
      });
    }),
  );
  for (const [name, month] of names) if (!table.has(name)) table.set(name, month);
  return table;
};

let table;

/** The month, from 0, that a word names in any of the languages, or undefined. */
export const monthNamed = (word) => (table ??= buildTable()).get(fold(word));
