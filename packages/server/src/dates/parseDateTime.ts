import { millisecondsInDay, millisecondsInHour, millisecondsInMinute, secondsInDay } from 'date-fns/constants';

import { parseDate, type DateOrder, type ParsedDate } from './parseDate';

/** A date and time as written, before any zone is applied. */
export interface ParsedDateTime extends ParsedDate {
  /** Null for a date alone. */
  timeOfDayMs: number | null;
  /** Null when the text names no zone. */
  offsetMs: number | null;
}

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** Days since `SPREADSHEET_EPOCH`, from 1954 to 2091. */
const SERIAL_PATTERN = /^[2-6]\d{4}(?:[.,]\d+)?$/;
/** Seconds or milliseconds since 1970, from 1979 to 2033. Outside that range, the digits could spell YYYYMMDDHHmm. */
const EPOCH_PATTERN = /^([3-9]\d{8}|1\d{9})(\d{3})?$/;
/** A numeric date that a program formatted as a number: "20,260,302" or "20260302.0". */
const FORMATTED_INTEGER_PATTERN = /^(?:\d{1,3}(?:[,.\s]\d{3}){2,}|\d+\.0)$/;
const DATE_TIME_PATTERN =
  /^(.{6,18}?)(?:T|,?\s+)(\d\d?):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?\s?(am|pm|sa|ch)?\s?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?$/i;

function splitTime(time: number, offsetMs: number | null): ParsedDateTime {
  const dayStart = Math.floor(time / millisecondsInDay) * millisecondsInDay;
  return { dayStart, dateOrder: null, timeOfDayMs: time - dayStart, offsetMs };
}

function parseNumericTime(text: string): ParsedDateTime | null {
  const epochMatch = EPOCH_PATTERN.exec(text);
  if (epochMatch) return splitTime(Number(epochMatch[1]) * 1000, 0);
  if (!SERIAL_PATTERN.test(text)) return null;
  return splitTime(SPREADSHEET_EPOCH + Math.round(Number(text.replace(',', '.')) * secondsInDay) * 1000, null);
}

/** "SA" and "CH" are the Vietnamese AM and PM. */
function convertHour(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined || hour > 12) return hour;
  return (hour % 12) + (/pm|ch/i.test(meridiem) ? 12 : 0);
}

function parseClockTime(text: string, assumedOrder: DateOrder): ParsedDateTime | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, dateText = '', hour, minute, second = 0, meridiem, utcName, sign, offsetHour = 0, offsetMinute = 0] = match;
  const date = parseDate(dateText, assumedOrder);
  if (date === null || Number(hour) > 23 || Number(minute) > 59 || Number(second) > 59) return null;
  if (Number(offsetHour) > 14 || Number(offsetMinute) > 59) return null;

  const hourMs = convertHour(Number(hour), meridiem) * millisecondsInHour;
  const offsetMinutes = (Number(offsetHour) * 60 + Number(offsetMinute)) * (sign === '-' ? -1 : 1);
  return {
    dayStart: date.dayStart,
    dateOrder: date.dateOrder,
    timeOfDayMs: hourMs + Number(minute) * millisecondsInMinute + Number(second) * 1000,
    offsetMs: (utcName ?? sign) === undefined ? null : offsetMinutes * millisecondsInMinute,
  };
}

/** Reads a date, a date with a time, a Unix time or a spreadsheet's serial number. The process's zone has no effect. */
export function parseDateTime(text: string, assumedOrder: DateOrder): ParsedDateTime | null {
  const plainText = FORMATTED_INTEGER_PATTERN.test(text) ? text.replace(/\.0$|\D/g, '') : text;
  const date = parseDate(plainText, assumedOrder);
  if (date) return { dayStart: date.dayStart, dateOrder: date.dateOrder, timeOfDayMs: null, offsetMs: null };
  return parseClockTime(plainText, assumedOrder) ?? parseNumericTime(plainText);
}
