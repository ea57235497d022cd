import { z } from 'zod';

import { dateSchema, idSchema, timestampSchema } from '../api';
import { assetSchema } from '../market';
import type { Locale } from '../text';
import { figureSchema } from './figures';

export const SPECIALIST_ROLES = [
  'technical',
  'fundamental',
  'valuation',
  'sector',
  'macro',
  'flow',
  'sentiment',
  'risk',
] as const;
export type SpecialistRole = (typeof SPECIALIST_ROLES)[number];

export const DEBATER_ROLES = ['bull', 'bear', 'contrarian'] as const;
export type DebaterRole = (typeof DEBATER_ROLES)[number];

export const COUNCIL_ROLES = [...SPECIALIST_ROLES, ...DEBATER_ROLES, 'moderator'] as const;
export type CouncilRole = (typeof COUNCIL_ROLES)[number];

/** The roles address each other by these names, so prompts, reports and screens share them. */
export const ROLE_NAMES: Record<CouncilRole, Record<Locale, string>> = {
  technical: { vi: 'Kỹ thuật', en: 'Technical' },
  fundamental: { vi: 'Cơ bản', en: 'Fundamental' },
  valuation: { vi: 'Định giá', en: 'Valuation' },
  sector: { vi: 'Ngành', en: 'Sector' },
  macro: { vi: 'Vĩ mô', en: 'Macro' },
  flow: { vi: 'Dòng tiền', en: 'Flow' },
  sentiment: { vi: 'Tâm lý', en: 'Sentiment' },
  risk: { vi: 'Rủi ro', en: 'Risk' },
  bull: { vi: 'Phe Bò', en: 'Bull' },
  bear: { vi: 'Phe Gấu', en: 'Bear' },
  contrarian: { vi: 'Phản biện', en: 'Contrarian' },
  moderator: { vi: 'Chủ tọa', en: 'Moderator' },
};

export const STANCES = ['bullish', 'neutral', 'bearish'] as const;
export type Stance = (typeof STANCES)[number];

export const STANCE_NAMES: Record<Stance, Record<Locale, string>> = {
  bullish: { vi: 'Tích cực', en: 'Bullish' },
  neutral: { vi: 'Trung lập', en: 'Neutral' },
  bearish: { vi: 'Tiêu cực', en: 'Bearish' },
};

/** In ascending order. */
export const RISK_LEVELS = ['low', 'medium', 'high'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const RISK_LEVEL_NAMES: Record<RiskLevel, Record<Locale, string>> = {
  low: { vi: 'Rủi ro thấp', en: 'Low risk' },
  medium: { vi: 'Rủi ro trung bình', en: 'Medium risk' },
  high: { vi: 'Rủi ro cao', en: 'High risk' },
};

const citedHeadlineSchema = z.object({
  id: idSchema,
  headline: z.string(),
  source: z.string(),
  publishedAt: timestampSchema,
});
export type CitedHeadline = z.infer<typeof citedHeadlineSchema>;

const roleCardSchema = z.object({
  role: z.enum(COUNCIL_ROLES),
  /** Null when the role has no data for the asset, which `argument` then states. */
  stance: z.enum(STANCES).nullable(),
  argument: z.string(),
  /** The specialist that a role of the second stage answers. */
  respondsTo: z.enum(COUNCIL_ROLES).nullable(),
  figures: z.array(figureSchema),
  headlines: z.array(citedHeadlineSchema),
});
export type RoleCard = z.infer<typeof roleCardSchema>;

const riskFrameSchema = z.object({ level: z.enum(RISK_LEVELS), keyRisks: z.array(z.string()) });
export type RiskFrame = z.infer<typeof riskFrameSchema>;

const councilAnswerSchema = z.object({ text: z.string(), figures: z.array(figureSchema) });
export type CouncilAnswer = z.infer<typeof councilAnswerSchema>;

export const councilResultSchema = z.object({
  asset: assetSchema.pick({ kind: true, currency: true }),
  /** The date of the newest candle. */
  date: dateSchema,
  /** In the order of `COUNCIL_ROLES`. A pending run has only the cards that are finished. */
  cards: z.array(roleCardSchema),
  /** Null while the run is pending. */
  riskFrame: riskFrameSchema.nullable(),
  /** The only field that derives from the question, so a report omits it. Absent while pending or without a question. */
  answer: councilAnswerSchema.optional(),
  disclaimer: z.string(),
});
export type CouncilResult = z.infer<typeof councilResultSchema>;
