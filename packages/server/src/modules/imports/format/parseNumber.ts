export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface ParsedNumber {
  value: number;
  /** What the text proves: one mark, `ambiguous` for a text such as "1.234", or null when it has no mark. */
  decimalMark: DecimalMark | 'ambiguous' | null;
}

/** Lower-case suffixes, each with the power of ten that it multiplies by. */
export type NumberSuffixes = ReadonlyMap<string, number>;

const NUMBER_PATTERN = /^([+-]?)([\d.,]*\d[.,]?)(?:e([+-]?\d{1,3}))?(\D*)$/;
const MAX_TEXT_LENGTH = 64;
const MAX_EXACT_DIGIT_COUNT = 15;
const ZERO_CHARACTER_CODE = '0'.charCodeAt(0);

const NOTATIONS = {
  point: { pattern: /^(?:\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d*)?$/, groupSeparator: ',' },
  comma: { pattern: /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?$/, groupSeparator: '.' },
};

/** Nearly every cell of a large file is one, and this loop is several times faster than a pattern and `Number`. */
function parsePlainInteger(text: string): number | null {
  if (text === '' || text.length > MAX_EXACT_DIGIT_COUNT) return null;
  let value = 0;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CHARACTER_CODE;
    if (digit < 0 || digit > 9) return null;
    value = value * 10 + digit;
  }
  return value;
}

/** Rewrites full-width digits, "$5", "(5)", "5-" and "−5", and removes spaces between thousands and before a suffix. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–]/, '-')
    .replace(/(?<=^[-(]?)[$₫]/, '')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(/(?<=\d)[ '’](?=\d{3}(?!\d))| (?!\d)|(?<!\d) /g, '');
}

function detectDecimalMark(digits: string, hasExponent: boolean): DecimalMark | 'ambiguous' | undefined {
  const [decimalMark, otherMark] = DECIMAL_MARKS.filter((mark) => NOTATIONS[mark].pattern.test(digits));
  if (otherMark === undefined) return decimalMark;
  if (!hasExponent) return 'ambiguous';
  // The mantissa of "7.820E+03" has no thousands.
  return digits.includes(',') ? 'comma' : 'point';
}

/** Returns null unless `text` is a finite number. `assumedMark` applies only to a text that both marks can read. */
export function parseNumber(text: string, assumedMark: DecimalMark, suffixes: NumberSuffixes): ParsedNumber | null {
  const integer = parsePlainInteger(text);
  if (integer !== null) return { value: integer, decimalMark: null };
  if (text.length > MAX_TEXT_LENGTH) return null;

  const match = NUMBER_PATTERN.exec(/^[\d.,]+$/.test(text) ? text : normalizeText(text));
  if (match === null) return null;
  const [, sign = '', digits = '', exponent, suffix = ''] = match;
  const suffixExponent = suffix === '' ? 0 : suffixes.get(suffix);
  const decimalMark = detectDecimalMark(digits, exponent !== undefined);
  if (suffixExponent === undefined || decimalMark === undefined) return null;

  const { groupSeparator } = NOTATIONS[decimalMark === 'ambiguous' ? assumedMark : decimalMark];
  const mantissa = digits.replaceAll(groupSeparator, '').replace(',', '.');
  // Scaling through the exponent is exact, whereas 2.01 * 1000 is 2009.9999999999998.
  const value = Number(`${sign}${mantissa}e${Number(exponent ?? 0) + suffixExponent}`);
  return Number.isFinite(value) ? { value, decimalMark: /[.,]/.test(digits) ? decimalMark : null } : null;
}
