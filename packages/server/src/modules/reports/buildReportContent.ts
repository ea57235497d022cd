import {
  FIGURE_DEFINITIONS,
  formatDate,
  formatFigureValue,
  formatReportText,
  REPORT_STANCE_SEPARATOR,
  RISK_LEVEL_NAMES,
  ROLE_NAMES,
  STANCE_NAMES,
  type CitedHeadline,
  type CouncilResult,
  type Figure,
  type Locale,
  type ReportDraft,
  type ReportParagraph,
  type RiskFrame,
  type RoleCard,
  type Stance,
} from '@phin/core';

const PREVIEW_PARAGRAPH_COUNT = 2;

/** The part of a result that comes from model calls which never received the author's question. */
export interface FinishedCouncil extends Omit<CouncilResult, 'answer'> {
  riskFrame: RiskFrame;
  locale: Locale;
}

function formatFigureItem(figure: Figure, { asset, locale }: FinishedCouncil): string {
  const item = `${FIGURE_DEFINITIONS[figure.id][locale]}: ${formatFigureValue(figure, asset, locale)}`;
  return figure.date === null ? item : `${item} (${formatDate(Date.parse(figure.date), locale)})`;
}

function formatHeadlineItem({ headline, source, publishedAt }: CitedHeadline, locale: Locale): string {
  return `${headline} (${source}, ${formatDate(Date.parse(publishedAt), locale)})`;
}

function buildRoleParagraph(card: RoleCard, stance: Stance, council: FinishedCouncil): ReportParagraph {
  const { locale } = council;
  return {
    heading: ROLE_NAMES[card.role][locale] + REPORT_STANCE_SEPARATOR + STANCE_NAMES[stance][locale],
    prose: card.argument,
    items: [
      ...card.figures.map((figure) => formatFigureItem(figure, council)),
      ...card.headlines.map((headline) => formatHeadlineItem(headline, locale)),
    ],
  };
}

/** Writes one paragraph per role that had data, then the risk frame and the disclaimer, in the run's language. */
export function buildReportContent(council: FinishedCouncil): Pick<ReportDraft, 'body' | 'preview'> {
  const { cards, riskFrame, disclaimer, locale } = council;
  const paragraphs: ReportParagraph[] = [
    ...cards.flatMap((card) => (card.stance === null ? [] : buildRoleParagraph(card, card.stance, council))),
    { heading: RISK_LEVEL_NAMES[riskFrame.level][locale], items: riskFrame.keyRisks },
    { prose: disclaimer, items: [] },
  ];
  return {
    body: formatReportText(paragraphs),
    preview: formatReportText(paragraphs.slice(0, PREVIEW_PARAGRAPH_COUNT)),
  };
}
