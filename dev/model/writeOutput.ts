import type { RiskLevel, SpecialistRole, Stance } from '@phin/core';
import type { PromptData, TaskName } from '@phin/server/modules/analysis/generation/buildPrompts';

import * as company from './sentences/company';
import * as debate from './sentences/debate';
import * as market from './sentences/market';
import * as risk from './sentences/risk';
import * as technical from './sentences/technical';
import type { Topic } from './sentences/topic';
import { writeAnswer } from './writeAnswer';
import { joinSentences, writeSentences, type WrittenSentence } from './writeSentences';

/** The values that the request's JSON Schema allows. */
export interface AllowedValues {
  stances: Stance[];
  riskLevels: RiskLevel[];
}

type Side = Exclude<Stance, 'neutral'>;

const STANCE_SCORES: Record<Stance, number> = { bullish: 1, neutral: 0, bearish: -1 };

const SPECIALIST_TOPICS: Record<SpecialistRole, Topic[]> = {
  technical: [technical.TREND, technical.MOMENTUM, technical.LEVELS],
  fundamental: [company.PROFITABILITY, company.GROWTH, company.LEVERAGE],
  valuation: [company.EARNINGS_MULTIPLE, company.BOOK_MULTIPLE, company.YEAR_RANGE],
  sector: [company.SECTOR_MOVE, company.SECTOR_PROFITABILITY],
  macro: [market.INDEX_MOVE, market.BITCOIN_MOVE, market.GOLD_MOVE, market.OIL_MOVE],
  flow: [market.VOLUME, market.FOREIGN_FLOW, market.FUNDS],
  sentiment: [market.NEWS, market.WEEK_MOVE, technical.MOMENTUM],
  risk: [risk.VOLATILITY, risk.LIQUIDITY, risk.DISTANCE_FROM_HIGH],
};

/** Each list ends with topics that always apply, so that either side has something to say. */
const DEBATE_TOPICS = [
  company.GROWTH,
  company.EARNINGS_MULTIPLE,
  market.FOREIGN_FLOW,
  market.MONTH_MOVE,
  technical.MOMENTUM,
  risk.DISTANCE_FROM_HIGH,
  risk.TREND_PERSISTENCE,
  risk.RESISTANCE_BREAK,
  risk.SUPPORT_BREAK,
];
const RISK_TOPICS = [
  risk.LIQUIDITY,
  risk.VOLATILITY,
  company.GROWTH,
  company.EARNINGS_MULTIPLE,
  market.FOREIGN_FLOW,
  risk.TREND_PERSISTENCE,
  risk.SUPPORT_BREAK,
  risk.UNKNOWN_EVENTS,
];

function getStance(score: number): Stance {
  if (score === 0) return 'neutral';
  return score > 0 ? 'bullish' : 'bearish';
}

function getMajorityStance({ debate: cards = [] }: PromptData): Stance {
  const votes = cards.filter(({ role }) => role in SPECIALIST_TOPICS);
  return getStance(votes.reduce((sum, { stance }) => sum + STANCE_SCORES[stance ?? 'neutral'], 0));
}

function writeEvidence(topics: readonly Topic[], data: PromptData, side: Side): WrittenSentence[] {
  return writeSentences(topics, data).filter(({ score }) => score === STANCE_SCORES[side]);
}

function writeSpecialist(role: SpecialistRole, data: PromptData, { stances }: AllowedValues): object {
  const sentences = writeSentences(SPECIALIST_TOPICS[role], data);
  const stance = getStance(sentences.reduce((sum, { score }) => sum + score, 0));
  return {
    argument: joinSentences(sentences.length > 0 ? sentences : writeSentences([debate.LIMITED_DATA], data)),
    stance: stances.includes(stance) ? stance : 'neutral',
  };
}

function writeAdvocate(side: Side, data: PromptData): object {
  const { debate: cards = [] } = data;
  const opponents = cards.filter(({ stance }) => stance !== side);
  const specialist = opponents.find(({ stance }) => stance !== 'neutral') ?? opponents[0] ?? cards[0];
  const opening = writeSentences(
    [opponents.length > 0 ? debate.OBJECTIONS[side] : debate.AGREEMENT],
    data,
    specialist?.name,
  );
  const evidence = writeEvidence(DEBATE_TOPICS, data, side).slice(0, 2);
  return { respondsTo: specialist?.role, argument: joinSentences([...opening, ...evidence]), stance: side };
}

function writeContrarian(data: PromptData): object {
  const { debate: cards = [] } = data;
  const majorityStance = getMajorityStance(data);
  const side = majorityStance === 'bearish' ? 'bullish' : 'bearish';
  const specialist = cards.find(({ stance }) => stance === majorityStance) ?? cards[0];
  const opening = writeSentences([debate.CHALLENGE], data, specialist?.name);
  const evidence = [
    ...writeSentences([debate.CONTRARIAN_ARGUMENTS[side]], data),
    ...writeEvidence([market.MONTH_MOVE], data, side),
  ];
  return { respondsTo: specialist?.role, argument: joinSentences([...opening, ...evidence]), stance: side };
}

function writeModerator(data: PromptData, { riskLevels }: AllowedValues): object {
  const stance = getMajorityStance(data);
  return {
    argument: joinSentences(writeSentences([debate.CONCLUSIONS[stance], market.MONTH_MOVE, technical.LEVELS], data)),
    stance,
    keyRisks: writeEvidence(RISK_TOPICS, data, 'bearish')
      .slice(0, 3)
      .map(({ text }) => text),
    riskLevel: riskLevels[0],
  };
}

/** Writes the reply for one task from the figures in its prompt. */
export function writeOutput(name: TaskName, data: PromptData, allowedValues: AllowedValues): object {
  switch (name) {
    case 'quick_scan': {
      const [trend, momentum, levels] = writeSentences(SPECIALIST_TOPICS.technical, data).map(({ text }) => text);
      return { trend, momentum, levels };
    }
    case 'answer':
      return { answer: writeAnswer(data) };
    case 'bull':
      return writeAdvocate('bullish', data);
    case 'bear':
      return writeAdvocate('bearish', data);
    case 'contrarian':
      return writeContrarian(data);
    case 'moderator':
      return writeModerator(data, allowedValues);
    default:
      return writeSpecialist(name, data, allowedValues);
  }
}
