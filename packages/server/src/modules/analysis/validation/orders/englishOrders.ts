import { compilePattern } from '../pattern';
import type { OrderPatterns } from './orderPatterns';

const HOLDINGS = '(?:a |the |your |their |some )?(?:positions?|exposure|holdings?|shares|stake)';
const TRADES = [
  'buy|sell|accumulate|go (?:long|short)|(?:take|lock in) (?:some |partial )?(?:profits?|gains)',
  'cut (?:your |their )?loss(?:es)?|stay (?:away|on the sidelines)',
  `(?:add to|hold|increase|reduce|trim|exit|close|open|build) ${HOLDINGS}`,
];
const GERUNDS = [
  'buying|selling|holding|accumulating|shorting|exiting|trimming|chasing|adding on',
  '(?:taking|locking in) (?:some |partial )?(?:profits?|gains)|cutting losses',
  `(?:adding to|increasing|reducing|closing|opening|building) ${HOLDINGS}`,
];
const ADVICE = [
  '(?:time|best|better|wise|prudent|sensible|advisable|makes sense) to|i would|you (?:can|could)',
  String.raw`advis\p{L}+(?: \p{L}+)? to|(?:recommend|suggest)(?: that)? (?:you|investors)`,
];
const MODALS = 'should|must|(?:ought|needs?|(?:may|might) want) to';
const ADVERBS = String.raw`not|now|\p{L}+ly`;
/** After "buy" or "selling", these words make it part of a noun: "sell-off", "selling pressure". */
const NOUN_ENDING = String.raw`-| (?:side|pressure|volume|orders?|signals?|interest|activity|and sell|or sell)\b`;

const READERS = 'you|investors|holders|traders';
const THIRD_PARTIES = [
  'funds?|etfs?|managers|institutions|foreigners|brokers|banks?|accounts|compan(?:y|ies)|firms?|producers|miners',
  '(?:foreign|institutional) (?:investors|holders|traders)',
];
const REFUSALS = String.raw`whether|(?:decide|deciding|asks?|asked) if|(?:not|cannot|\p{L}+n't)(?: \p{L}+){0,2} (?:say|tell|show|mean|imply|determine)`;

export const ENGLISH_ORDER_PATTERNS: OrderPatterns = {
  orders: [
    // "It is time to sell", "we recommend buying".
    compilePattern`\b${ADVICE}(?: ${ADVERBS})* ${TRADES}\b`,
    compilePattern`\b(?:recommends?|advises?|worth|(?:i|we) suggest) ${GERUNDS}\b(?!${NOUN_ENDING})`,
    compilePattern`^${GERUNDS}\b[^,;]* (?:is|seems|would be) (?:not )?(?:recommended|advised|advisable|prudent|wise)\b`,
    compilePattern`(?:^|\b${READERS} should )use(?: \p{L}+){1,3} to ${TRADES}\b`,
    compilePattern`^${READERS} (?:can|could) (?:buy|accumulate)\b`,
    // "A strong buy", "rating: hold", "a good buying opportunity".
    compilePattern`\b(?:strong|(?:is|recommends?) a|rated?(?: it| stock)?(?: a)?|(?:rating|recommendation|verdict|advice)(?::| is(?: to)?)) (?:buy|sell|hold)\b(?!${NOUN_ENDING})`,
    compilePattern`\b(?:is|offers|presents) an?(?: \p{L}+)? (?:(?:buying|selling) opportunity|(?:opportunity|chance) to ${TRADES})\b`,
    // An imperative that starts a clause: "Accumulate on weakness", "if support breaks, sell".
    compilePattern`(?:^|[;:,] )(?:so |just |please |do not |don't )?(?:${TRADES}\b(?!${NOUN_ENDING})|hold[.!])`,
    compilePattern`(?:^|\b${MODALS} )wait\b.* before ${GERUNDS}\b(?!${NOUN_ENDING})`,
    compilePattern`\b(?:set|place|put|use|keep) (?:a|your)(?: tight)? stop[- ]loss\b`,
  ],
  obligations: [
    // "You should sell", "investors should hold", but not "support should hold".
    compilePattern`\b${MODALS}(?: ${ADVERBS})* ${TRADES}\b`,
    compilePattern`(?<=\b${READERS} )${MODALS}(?: not)? (?:hold|exit|avoid|short)\b`,
    compilePattern`\b(?:consider|avoid) ${GERUNDS}\b(?!${NOUN_ENDING})`,
    // "Buy now", but not "they continue to sell today".
    compilePattern`(?<!\bto )\b${TRADES}(?: it)? (?:now|immediately|today|right away)\b`,
  ],
  thirdPartySubject: compilePattern`\b${THIRD_PARTIES}(?: (?!${READERS}|so\b)\p{L}+){0,4} $`,
  refusal: compilePattern`\b(?:${REFUSALS}(?: (?!(?:then|so|but)\b)\p{L}+)* ?|(?:if ${READERS}|cannot|can't) )$`,
};
