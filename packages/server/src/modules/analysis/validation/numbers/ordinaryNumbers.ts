import { compilePattern } from '../pattern';
import type { Quantity } from './quantities';

/** A number is ordinary when every given pattern matches its part of the sentence. */
interface OrdinaryNumberRule {
  digits: RegExp;
  textBefore?: RegExp;
  textAfter?: RegExp;
}

const PERIODS =
  'phút|giờ|phiên|ngày|tuần|tháng|quý|năm|nến|(?:trading )?(?:minute|hour|session|day|week|month|quarter|year|period|candle)s?';
const MONTHS =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?';
const LIST_SEPARATOR = '-?,? ?(?:-|–|,|đến|và|hoặc|and|or|to) ?';
const RSI_THRESHOLD = /^[2-8]0$/;
const RSI_WORDS = 'rsi|quá mua|quá bán|overbought|oversold';
const RSI_READING = String.raw`rsi(?: ?\(?14\)?)?(?: (?:hiện|đang|là|đạt|ở|mức|is|now|at|of|reads|stands))*:? `;
/** A small number before one of these words is a price, a ratio or a count that the snapshot holds. */
const FIGURE_FOLLOWING_WORDS =
  'và|hoặc|đến|nếu|khi|thì|là|trong|rồi|nhưng|quỹ|mã|of its|up|down|(?:sector )?peers|gainers|decliners|stocks|and|or|to|if|when|is|in|as|but|before|while|would|could|funds?|times (?:the|its|book|earnings)';

/** Terms whose digits would read as a quantity or as several: "9M 2026" is not nine million. */
const TERMS = [
  // Reporting periods: "9M 2026", "6T/2026", "3Q26", "Q3.2026".
  String.raw`(?:[1-9]|1[0-2])[mthq](?:[ /.]?20)?[12]\d|[qh][1-4]\.20\d\d`,
  // Times of day: "14:30", "14h30".
  String.raw`[0-2]?\d[:h][0-5]\d`,
  String.raw`[3-6]g|b2[bc]|layer[ -][12]|(?:công nghiệp|industry) 4\.0|s&p ?500|vn30f[12][mq]`,
];
const TERM_PATTERN = new RegExp(compilePattern`(?<!\d[.,])\b${TERMS}\b(?![.,]\d|%)`, 'gu');

const RULES: OrdinaryNumberRule[] = [
  // Names: "MA20", "VN30", "Q3", "T+2", "MA 50", "RSI(14)".
  { digits: /^\d{1,3}$/, textBefore: compilePattern`(?:\p{L}(?<!\bx)|\bt\+|covid-)$` },
  {
    digits: /^(20|50|200)$/,
    textBefore: compilePattern`\b(?:[se]?ma|đường trung bình) ?[(-]?(?:\d+${LIST_SEPARATOR})*$`,
  },
  { digits: /^(20|50|200)$/, textAfter: compilePattern`^[ -]?[dse]?ma\b` },
  { digits: /^14$/, textBefore: compilePattern`\brsi ?[(-]?$` },
  // Periods: "3 phiên", "3-5 phiên", "20- and 50-day", "24h", "4 trong 5 phiên".
  { digits: /^\d{1,3}$/, textAfter: compilePattern`^(?:${LIST_SEPARATOR}\d{1,3})*(?:[ -]${PERIODS}|[hdw])\b` },
  { digits: /^\d{1,2}$/, textAfter: compilePattern`^ (?:trong|of the last) \d{1,2} ${PERIODS}\b` },
  // Dates: "23/12/2026", "2026-12-23", "quý 3", "23 Dec", "December 23", "2026".
  { digits: /^\d{1,4}$/, textBefore: /(\d\/|\b20\d\d-(\d\d-)?)$/ },
  {
    digits: /^\d{1,2}$/,
    textAfter: compilePattern`^(?:\/(?!100\b)\d|(?:-\d\d)?-20\d\d\b|(?:st|nd|rd|th)\b| ${MONTHS}\b)`,
  },
  { digits: /^\d{1,2}$/, textBefore: compilePattern`\b(?:ngày|tháng|quý|thứ|vòng|top|stage|${MONTHS}) $` },
  {
    digits: /^20[0-3]\d$/,
    textBefore: compilePattern`(?<!\b(?:ở|tại|về|lên|đạt|mức|mốc|vùng|quanh|at|(?<!compared )to|near|around) )$`,
  },
  // RSI thresholds: "RSI dưới ngưỡng 70", but not "RSI ở mức 70".
  { digits: RSI_THRESHOLD, textBefore: compilePattern`\b${RSI_WORDS}.*(?<!${RSI_READING})$` },
  { digits: RSI_THRESHOLD, textAfter: /^ \(?(?:quá mua|quá bán|overbought|oversold)/ },
  { digits: /^100$/, textBefore: compilePattern`\b(?:thang|thang điểm|out of) $` },
  // The parity of a ratio: "P/B dưới 1".
  { digits: /^1([.,]00?)?$/, textBefore: compilePattern`\b(?:p\/b|nợ|debt)\b.* (?:dưới|trên|hơn|below|under|above) $` },
  // List markers: "1. Thanh khoản", "(1) thanh khoản; (2) khối ngoại", "Risk 1:".
  {
    digits: /^[1-9]$/,
    textBefore: compilePattern`(?:^|(?:^|[;:,] |\b(?:và|and) )\(|\b(?:risk|rủi ro(?: số)?) )$`,
    textAfter: /^(?:$|[.):]| là)/,
  },
  // Counts: "2 rủi ro", "3 reasons". "Gấp 3 lần" is a ratio.
  {
    digits: /^([1-9]|1[0-2])$/,
    textBefore: compilePattern`(?<!\b(?:gấp|p\/[eb])(?: \p{L}+){0,2} )$`,
    textAfter: compilePattern`^ (?!${FIGURE_FOLLOWING_WORDS}\b)\p{L}`,
  },
];

/** Replaces each of `TERMS` in a normalized sentence with a word, so that no quantity is extracted from it. */
export function replaceNumericTerms(sentence: string): string {
  return sentence.replace(TERM_PATTERN, 'term');
}

/** Returns true for a number that states no price, ratio or percentage, and so needs no support from the snapshot. */
export function isOrdinaryNumber({ unit, digits, textBefore, textAfter }: Quantity): boolean {
  if (unit !== 'none') return false;
  return RULES.some(
    (rule) =>
      rule.digits.test(digits) &&
      (rule.textBefore?.test(textBefore) ?? true) &&
      (rule.textAfter?.test(textAfter) ?? true),
  );
}
