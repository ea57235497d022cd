export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  /** 00:00 UTC of the date, in epoch milliseconds. */
  dayStart: number;
  /** What the text proves: one order, `ambiguous` for a text such as "01/02/2026", or null when no order applies. */
  dateOrder: DateOrder | 'ambiguous' | null;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
const TWO_DIGIT_YEAR_PIVOT = 70;
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;

/** An English month name, or "Thg3" as a Vietnamese spreadsheet writes it. */
const MONTH_NAME = String.raw`(?<month>thg ?\d\d?|[a-z]{3,9})`;
const YEAR = String.raw`(?<year>\d{4}|\d\d)`;
const NAMED_DATE_PATTERNS = [
  new RegExp(String.raw`^(?<day>\d\d?)[- ]${MONTH_NAME},?[- ]${YEAR}$`, 'i'),
  new RegExp(String.raw`^${MONTH_NAME} (?<day>\d\d?),? ${YEAR}$`, 'i'),
];
const MONTH_PATTERNS = [
  /^(?<year>\d{4})(?:[-/]|(?=\d\d$))(?<month>\d\d?)$/,
  /^(?<month>\d\d?)[-/.](?<year>\d{4})$/,
  new RegExp(`^${MONTH_NAME}[- ]${YEAR}$`, 'i'),
];

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** Returns 0 for an unknown name. */
function parseMonthNumber(text: string): number {
  return Number(text) || Number(/\d+$/.exec(text)) || MONTH_NAMES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}

function buildDate(yearText = '', monthText = '', dayText = ''): ParsedDate | null {
  const year = parseYear(yearText);
  const month = parseMonthNumber(monthText);
  const day = Number(dayText);
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > 12 || day < 1) return null;
  const dayStart = Date.UTC(year, month - 1, day);
  return day <= 28 || dayStart < Date.UTC(year, month) ? { dayStart, dateOrder: null } : null;
}

function parseYearLastDate([, first, second, year]: RegExpExecArray, assumedOrder: DateOrder): ParsedDate | null {
  const dayFirstDate = buildDate(year, second, first);
  const monthFirstDate = buildDate(year, first, second);
  if (dayFirstDate === null) return monthFirstDate && { ...monthFirstDate, dateOrder: 'mdy' };
  if (monthFirstDate === null) return { ...dayFirstDate, dateOrder: 'dmy' };
  if (dayFirstDate.dayStart === monthFirstDate.dayStart) return dayFirstDate;
  return { ...(assumedOrder === 'dmy' ? dayFirstDate : monthFirstDate), dateOrder: 'ambiguous' };
}

function matchDatePatterns(text: string, patterns: readonly RegExp[]): ParsedDate | null {
  const groups = patterns.find((pattern) => pattern.test(text))?.exec(text)?.groups;
  return groups ? buildDate(groups.year, groups.month, groups.day ?? '1') : null;
}

/** Returns null unless `text` is a calendar date. `assumedOrder` applies only to a text that both orders can read. */
export function parseDate(text: string, assumedOrder: DateOrder): ParsedDate | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) return buildDate(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3]);
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  return yearLastMatch ? parseYearLastDate(yearLastMatch, assumedOrder) : matchDatePatterns(text, NAMED_DATE_PATTERNS);
}

/** Reads a month without a day, such as "2026-03", "03/2026" or "Mar-26", as its first day. */
export function parseMonth(text: string): ParsedDate | null {
  return matchDatePatterns(text, MONTH_PATTERNS);
}
