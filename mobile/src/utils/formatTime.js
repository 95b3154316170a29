import dayjs from "dayjs";
import { t } from "../i18n";

// The device's own choice of a 12- or 24-hour clock.
const clock = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

/** As short as the age allows: "9:41", "Yesterday", "Mon", "3 Feb", "3 Feb 2024". */
export const formatListTime = (time, now = Date.now()) => {
  const date = dayjs(time);
  const daysAgo = dayjs(now).startOf("day").diff(date.startOf("day"), "day");
  if (daysAgo === 0) return clock.format(time);
  if (daysAgo === 1) return t("common.yesterday");
  if (daysAgo > 1 && daysAgo < 7) return date.format("ddd");
  return date.format(date.isSame(now, "year") ? "D MMM" : "D MMM YYYY");
};

export const formatFullTime = (time) => `${dayjs(time).format("D MMM YYYY")}, ${clock.format(time)}`;
