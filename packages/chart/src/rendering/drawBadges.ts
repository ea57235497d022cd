import type { Frame, MarkerBadge } from '../layout/frame';
import { BADGE_SIZE } from '../layout/metrics';
import { SERIES_COLORS } from '../theme';
import { drawTextRun } from './drawLabels';
import { preparePaint, type Painter } from './painter';

const MAX_DISPLAYED_COUNT = 9;
const RADIUS = BADGE_SIZE / 2;

/** A letter names the kind, so that colour never does so alone. A badge of both kinds shows its count. */
function getBadgeText({ labels }: Painter, { kind, markerIds }: MarkerBadge): string {
  'worklet';
  if (kind !== 'mixed') return kind === 'news' ? labels.newsMarker : labels.fundMarker;
  return markerIds.length > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${markerIds.length}`;
}

export function drawBadges(painter: Painter, { badges }: Frame): void {
  'worklet';
  const { canvas, theme, characterWidth } = painter;
  const rightmostBadge = badges[0];
  if (!rightmostBadge) return;
  painter.labelBoxes.push({ x: 0, y: rightmostBadge.y - RADIUS, width: rightmostBadge.x + RADIUS, height: BADGE_SIZE });

  const colors = { news: theme.colors.accent, fund: SERIES_COLORS[theme.scheme].amber, mixed: theme.colors.text };
  for (const badge of badges) {
    const { x, y } = badge;
    const text = getBadgeText(painter, badge);
    canvas.drawCircle(x, y, RADIUS, preparePaint(painter, 'fill', colors[badge.kind]));
    drawTextRun(painter, { text, color: theme.colors.background, x: x - (text.length * characterWidth) / 2, y });
  }
}
