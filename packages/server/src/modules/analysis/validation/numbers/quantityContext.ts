import { compilePattern } from '../pattern';
import { ANY_LABEL_PATTERN, LABEL_WORDS, mentionsAsset } from './figureLabels';
import type { Quantity } from './quantities';

/** The parts of a sentence that say what one of its numbers is. */
export interface QuantityContext {
  /** The text whose labels name the number: before it, or directly after it as in "the 45,900 support". */
  labelText: string;
  /** The number's clause on both sides of the number. */
  clause: string;
  /** In "support and resistance at 45,900 and 52,300" the nearest label does not name the first number. */
  startsList: boolean;
}

const CLAUSE_OPENERS = [
  'và|với(?! cùng kỳ)|nhưng|còn|khi|nếu|thì|dù|sau(?! thuế)|nhờ|do|vì|để|giúp|khiến|cho thấy|có thể|sẽ',
  'and|with|but|yet|while|whereas|as|when|if|after|before|despite|since|because|against|versus|compared|than',
  'which|that|could|may|might|would|will|keeps|puts|leaves',
];
const TRAILING_LINK_WORDS = 'là|của|đang|đóng vai trò|vùng|ngưỡng|mức|mốc|is|acts as|the|a|its|nearest|key|strong';
/** "2.5% above MA20" is the distance to MA20, but "47,350 above MA20" is not MA20. */
const DISTANCE_WORDS = 'trên|dưới|so với|above|below|under|from|off';

const CLAUSE_BOUNDARY_PATTERN = compilePattern`; |, (?!at )|\b${CLAUSE_OPENERS} `;
/** In "Over 5 days, the price fell 2%" the phrase before the comma belongs to the clause. */
const INTRODUCTION_PATTERN = /^(?:trong|sau|riêng|over|in) [^,]*, (?=[^,]*$)/;
/** An article starts another noun phrase, "support sets up a retest of 52,300", unless it follows a linking word. */
const NOUN_PHRASE_PATTERN = compilePattern`(?<!\b(?:is|was|at|of|for|by|near|around|rose|grew|fell) )\b(?:an?|the)\b`;
/** After these words a price is a destination or a comparison: "from support to 52,300". */
const OTHER_LEVEL_PATTERN = compilePattern`\b(?:lên|xuống|về|tới|đến|trên|dưới|hơn|vượt|to|towards?|above|below)\b(?! tại)`;
const LIST_CONTINUATION_PATTERN = compilePattern`^(?: đồng| vnd| lần)?(?:, | và | and | ?[-–/] ?)[-+$]?\d`;
const TRAILING_LABEL_PATTERN = compilePattern`^(?<distanceWord> ${DISTANCE_WORDS})?(?: ${TRAILING_LINK_WORDS})* \(?${LABEL_WORDS}\b`;

function findTrailingLabel({ unit, textAfter }: Quantity): string {
  const match = TRAILING_LABEL_PATTERN.exec(textAfter);
  if (match === null || (match.groups?.distanceWord && unit !== 'percent')) return '';
  return match[0];
}

function changesSubjectAfterLabel(clauseStart: string, { unit }: Quantity): boolean {
  const text = clauseStart.split(ANY_LABEL_PATTERN).at(-1) ?? '';
  return (
    mentionsAsset(text) || NOUN_PHRASE_PATTERN.test(text) || (unit !== 'percent' && OTHER_LEVEL_PATTERN.test(text))
  );
}

function getEndIndex({ textBefore, text }: Quantity): number {
  return textBefore.length + text.length;
}

/** `previous` and `next` are the neighbouring figures in the sentence, whose own labels are left out. */
export function getQuantityContext(quantity: Quantity, previous?: Quantity, next?: Quantity): QuantityContext {
  const startIndex = previous ? getEndIndex(previous) + findTrailingLabel(previous).length : 0;
  const textBefore = quantity.textBefore.slice(startIndex);
  const textAfter = next ? next.textBefore.slice(getEndIndex(quantity)) : quantity.textAfter;
  const startsList = LIST_CONTINUATION_PATTERN.test(quantity.textAfter);

  const introduction = INTRODUCTION_PATTERN.exec(textBefore)?.[0] ?? '';
  const clauseStart = startsList ? textBefore : (textBefore.split(CLAUSE_BOUNDARY_PATTERN).at(-1) ?? '');
  const [clauseEnd = ''] = textAfter.split(CLAUSE_BOUNDARY_PATTERN);
  return {
    labelText: (changesSubjectAfterLabel(clauseStart, quantity) ? '' : clauseStart) + findTrailingLabel(quantity),
    clause: introduction + clauseStart + clauseEnd,
    startsList,
  };
}
