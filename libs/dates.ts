import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { ar } from "date-fns/locale/ar";
import { enUS } from "date-fns/locale/en-US";
import { parseISO } from "date-fns/parseISO";

// date-fns, unlike Intl, ignores the device's calendar and numbering system.
const DISPLAY_FORMATS = {
  ar: { locale: ar, date: "d MMMM yyyy", dateTime: "d MMMM، h:mm a" },
  en: { locale: enUS, date: "d MMM yyyy", dateTime: "d MMM, h:mm a" },
};

type DisplayLanguage = keyof typeof DISPLAY_FORMATS;

/** Returns the `YYYY-MM-DD` date that the device's clock shows at `instant`. */
export function toCalendarDate(instant: Date | number): string {
  return format(instant, "yyyy-MM-dd");
}

/** Returns local midnight of a `YYYY-MM-DD` date; `new Date(text)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseCalendarDate(text));
}

export function addCalendarDays(
  calendarDate: string,
  dayCount: number,
): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Formats a `YYYY-MM-DD` date as it is, or the local day of an RFC 3339 timestamp. */
export function formatDate(isoText: string, language: DisplayLanguage): string {
  const { locale, date } = DISPLAY_FORMATS[language];
  return format(parseISO(isoText), date, { locale });
}

/** Formats the local day and time of an RFC 3339 timestamp or of epoch milliseconds. */
export function formatDateTime(
  instant: string | number,
  language: DisplayLanguage,
): string {
  const { locale, dateTime } = DISPLAY_FORMATS[language];
  return format(
    typeof instant === "string" ? parseISO(instant) : instant,
    dateTime,
    { locale },
  );
}
