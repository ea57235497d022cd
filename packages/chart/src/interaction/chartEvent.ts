import type { DrawingPoint, DrawingType } from '@phin/core';

import type { ChartCallbacks } from '../chartProps';
import type { ChartState } from '../chartState';

/** What the UI thread reports to React. */
export type ChartEvent =
  | { type: 'needOlderCandles' }
  | { type: 'crosshairStart' }
  | { type: 'createAlert'; price: number }
  | { type: 'pressMarkers'; markerIds: string[] }
  | { type: 'createDrawing'; drawingType: DrawingType; points: DrawingPoint[] }
  | { type: 'moveDrawing'; drawingId: string; points: DrawingPoint[] }
  | { type: 'selectDrawing'; drawingId: string | null };

/** The result of an input: the next state, and the event to report, if any. */
export interface Transition {
  state: ChartState;
  event?: ChartEvent;
}

export function dispatchChartEvent(callbacks: ChartCallbacks, event: ChartEvent): void {
  switch (event.type) {
    case 'needOlderCandles':
      return callbacks.onNeedOlderCandles?.();
    case 'crosshairStart':
      return callbacks.onCrosshairStart?.();
    case 'createAlert':
      return callbacks.onCreateAlert?.(event.price);
    case 'pressMarkers':
      return callbacks.onPressMarkers?.(event.markerIds);
    case 'createDrawing':
      return callbacks.onCreateDrawing?.(event.drawingType, event.points);
    case 'moveDrawing':
      return callbacks.onMoveDrawing?.(event.drawingId, event.points);
    case 'selectDrawing':
      return callbacks.onSelectDrawing?.(event.drawingId);
  }
}
