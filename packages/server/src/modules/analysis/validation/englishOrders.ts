import { compilePattern } from './pattern';

const TRADES = [
  'buy|sell|accumulate|go (?:long|short)|take profits?|cut (?:your )?loss(?:es)?|stay away',
  '(?:add to|hold|reduce|trim|exit|close|open) (?:a |the |your |their )?(?:positions?|exposure|holdings?|shares)',
];
const GERUNDS = 'buying|selling|holding|accumulating|shorting|exiting|taking profits?|cutting losses';
/** "Whether you should buy" is a question. */
const ADVICE = [
  String.raw`(?<!whether \p{L}+ )should|must|ought to|(?:time|best|(?:may|might) want) to|i would|you (?:can|could)`,
  String.raw`advis\p{L}+(?: \p{L}+)? to|(?:recommend|suggest)(?: that)? (?:you|investors)`,
];
/** After "buy" or "selling", these words make it part of a noun: "sell-off", "selling pressure". */
const NOUN_ENDING = String.raw`-| (?:side|pressure|volume|orders?|signals?|interest|activity|and sell|or sell)\b`;

export const ENGLISH_ORDER_PATTERNS = [
  // "You should sell", "investors should hold", "consider taking profits".
  compilePattern`\b${ADVICE}(?: not| now| \p{L}+ly)* ${TRADES}\b`,
  compilePattern`(?<!whether )\b(?:you|investors|holders|traders) (?:should|must)(?: not)? (?:hold|exit|avoid|short)\b`,
  compilePattern`\b(?:recommends?|advises?|consider|avoid|worth|(?:i|we) suggest) ${GERUNDS}\b(?!${NOUN_ENDING})`,
  // "Buy now", but not "they continue to sell today".
  compilePattern`(?<!\bto )\b${TRADES}(?: it)? (?:now|immediately|today|right away)\b`,
  // "A strong buy", "rating: hold".
  compilePattern`\b(?:strong|(?:is|recommends?) a|rated?(?: it)?(?: a)?|(?:rating|recommendation|verdict)(?::| is(?: to)?)) (?:buy|sell|hold)\b(?!${NOUN_ENDING})`,
  // An imperative that starts a clause: "Accumulate on weakness", "if support breaks, sell".
  compilePattern`(?:^|[;:,] )(?:so |just |please |do not |don't )?(?:${TRADES}\b(?!${NOUN_ENDING})|hold[.!])`,
  compilePattern`\b(?:set|place|put|use) (?:a|your) stop[- ]loss\b`,
];
