import { convertIndexToX } from '../viewport/viewport';
import type { MarkerBadge, PaneFrame, PlotLayout } from './frame';
import { BADGE_ROW_HEIGHT, BADGE_SIZE } from './metrics';

const MIN_BADGE_SPACING = BADGE_SIZE + 2;

/**
 * Markers whose badges would touch share one, on the candle of the newest. Grouping always starts from the newest
 * marker, so it does not change during a pan.
 */
export function buildBadges({ state, plot }: PlotLayout, { content }: PaneFrame): MarkerBadge[] {
  'worklet';
  const y = content.y + content.height - BADGE_ROW_HEIGHT / 2;
  const badges: MarkerBadge[] = [];
  let badge: MarkerBadge | null = null;
  for (const { id, kind, index } of state.markers) {
    const x = convertIndexToX(state.viewport, plot, index);
    if (badge && badge.x - x < MIN_BADGE_SPACING) {
      badge.markerIds.push(id);
      if (badge.kind !== kind) badge.kind = 'mixed';
      continue;
    }
    if (x < plot.x + BADGE_SIZE / 2) break;
    badge = { x, y, kind, markerIds: [id] };
    if (x <= plot.x + plot.width - BADGE_SIZE / 2) badges.push(badge);
  }
  return badges;
}
