import { foldText } from '@phin/core';
import type { PromptData } from '@phin/server/modules/analysis/generation/buildPrompts';

import * as company from './sentences/company';
import * as market from './sentences/market';
import * as risk from './sentences/risk';
import * as technical from './sentences/technical';
import type { Topic } from './sentences/topic';
import { joinSentences, writeSentences } from './writeSentences';

/** `keywords` are matched against the question in lower case and without accents. */
const QUESTION_SUBJECTS: { keywords: RegExp; topics: Topic[] }[] = [
  { keywords: /rui ro|risk|margin/, topics: [risk.VOLATILITY, risk.SUPPORT_BREAK, risk.LIQUIDITY] },
  {
    keywords: /dat hay re|dinh gia|cheap|expensive|valuation/,
    topics: [company.EARNINGS_MULTIPLE, company.BOOK_MULTIPLE, company.PROFITABILITY],
  },
  { keywords: /xu huong|trend/, topics: [technical.TREND, technical.MOMENTUM, risk.SUPPORT_BREAK] },
];
const GENERAL_TOPICS = [market.MONTH_MOVE, company.GROWTH, technical.LEVELS, risk.UNKNOWN_EVENTS];

/** Answers with the topics of the first subject that the question names. */
export function writeAnswer(data: PromptData): string {
  const question = foldText(data.question ?? '');
  const subject = QUESTION_SUBJECTS.find(({ keywords }) => keywords.test(question));
  return joinSentences(writeSentences(subject?.topics ?? GENERAL_TOPICS, data));
}
