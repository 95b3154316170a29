import { parse as parseEnglish } from "chrono-node/en";
import { monthNamed } from "./months.js";

const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const STANDARD =
  /^(?:\w{3}, +)?(\d\d?)[ -](\w{3})[ -](\d{4}) (\d\d):(\d\d):(\d\d) ([+-])(\d\d)(\d\d)(?: \(.*)?$/;
const TIME = /(?:T|\b)(\d\d?):(\d\d?)(?::(\d\d?)(?:[.,]\d+)?)?(?:\s*([ap])\.?m\b\.?)?/i;
const DOTTED_TIME = /(?<=\d{4},? )(\d\d?)\.(\d\d)(?:\.(\d\d))?/;
const OFFSET = /([+-])(\d\d?):?(\d\d)?(?!\d)/;
const MORE_ZONES = { MET: 60, MEZ: 60, MEST: 120, MESZ: 120, METDST: 120, CETDST: 120 };

const minutesEast = (sign, hours, minutes = 0) => (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes));

/** RFC 5322, section 4.3. Three digits come from mailers that counted years from 1900. */
const fullYear = (year) => (year < 50 ? year + 2000 : year < 1000 ? year + 1900 : year);

const toTime = ([year, month, day], [hour, minute, second], offset) => {
  const midnight = Date.UTC(year, month, day);
  const isReal = year >= 1970 && month >= 0 && month < 12 && new Date(midnight).getUTCDate() === day;
  if (!isReal || hour > 24 || minute > 59 || second > 60 || Math.abs(offset) > 24 * 60) return undefined;
  return midnight + ((hour * 60 + minute - offset) * 60 + second) * 1000;
};

/** `[year, month, day]`, or undefined. 03/04/2026 is refused: the arrival time beats a guess. */
const readDay = (text) => {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  // The last such word, because Tuesday is "mar" in French, Spanish and Italian.
  const month = (text.match(/[\p{L}\p{M}]{3,}/gu) ?? []).map(monthNamed).findLast(Number.isInteger);
  const [first, second, third] = numbers;
  if (numbers.length === 3 && first > 31) return [fullYear(first), second - 1, third];
  if (numbers.length === 3) {
    if (first > 12 || first === second || /\d\.\s?\d/.test(text)) return [fullYear(third), second - 1, first];
    return second > 12 ? [fullYear(third), first - 1, second] : undefined;
  }
  if (numbers.length !== 2 || month === undefined) return undefined;
  return first > 31 ? [fullYear(first), month, second] : [fullYear(second), month, first];
};

/** A zone that is missing or unknown is UTC, never the machine's own. */
const readZone = (text, [year, month, day]) => {
  const offset = OFFSET.exec(text);
  if (offset) return minutesEast(...offset.slice(1));
  const words = text.toUpperCase().match(/[A-Z]+/g) ?? [];
  if (words.length === 0) return 0;
  const name = words.at(-1) === "TIME" ? words.map((word) => word[0]).join("") : words.join("");
  const [found] = parseEnglish(`${day} ${MONTHS[month]} ${year} 12:00 ${name}`, undefined, {
    timezones: MORE_ZONES,
  });
  return (
    MORE_ZONES[name] ?? (found?.start.isCertain("timezoneOffset") ? found.start.get("timezoneOffset") : 0)
  );
};

const parseUnusual = (header) => {
  const text = header.replace(/\([^)]*\)/g, " ").replace(DOTTED_TIME, (time) => time.replaceAll(".", ":"));
  const time = TIME.exec(text);
  if (!time) return undefined;
  const [before, after] = [text.slice(0, time.index), text.slice(time.index + time[0].length)];

  // C's asctime puts the year last: Tue Mar 3 10:00:00 EST 2026.
  const lateYear = /(?<![+\-\d])\d{4}\b/.exec(after)?.[0] ?? "";
  const day = readDay(before) ?? readDay(`${before} ${lateYear}`);
  if (!day) return undefined;

  const [hour, minute, second] = time.slice(1, 4).map((digits) => Number(digits ?? 0));
  const hourOfDay = time[4] && hour <= 12 ? (hour % 12) + (/p/i.test(time[4]) ? 12 : 0) : hour;
  return toTime(day, [hourOfDay, minute, second], readZone(after, day));
};

/** A Date header as epoch milliseconds, or undefined if it names no moment. */
export const parseDate = (header) => {
  const match = STANDARD.exec(header);
  const month = match ? MONTHS.indexOf(match[2]) : -1;
  if (month < 0) return parseUnusual(header.slice(0, 200));
  const [, day, , year, hour, minute, second, sign, zoneHours, zoneMinutes] = match;
  const offset = minutesEast(sign, zoneHours, zoneMinutes);
  return toTime([fullYear(+year), month, +day], [+hour, +minute, +second], offset);
};
