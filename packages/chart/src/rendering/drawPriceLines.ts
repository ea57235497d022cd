import { getCandleDirection } from '../layout/bars';
import type { Frame } from '../layout/frame';
import { convertValueToY } from '../viewport/valueScale';
import { drawAxisTag, drawPriceTag, isInsidePane } from './drawAxes';
import { drawLineCaption } from './drawLabels';
import { drawFullWidthLine, preparePaint, type Painter } from './painter';

/** The tag stays at the pane's edge when the last price is outside the visible range. */
export function drawLastPrice(painter: Painter, frame: Frame): void {
  'worklet';
  const { pricePane } = frame;
  const { data, countdown } = frame.state;
  const lastIndex = data.candleCount - 1;
  const price = data.prices.c[lastIndex] ?? NaN;
  const color = painter.theme.colors[getCandleDirection(data.prices, lastIndex, lastIndex)];
  const y = convertValueToY(pricePane.scale, price);

  if (isInsidePane(pricePane, y)) drawFullWidthLine(painter, frame.plot, y, preparePaint(painter, 'dotted', color));
  const priceLabel = pricePane.formatValue(price);
  drawAxisTag(painter, pricePane, { y, color, lines: countdown === null ? [priceLabel] : [priceLabel, countdown] });
}

export function drawAlertLines(painter: Painter, { state, plot, pricePane }: Frame): void {
  'worklet';
  for (const price of state.alertPrices) {
    const y = convertValueToY(pricePane.scale, price);
    if (isInsidePane(pricePane, y))
      drawFullWidthLine(painter, plot, y, preparePaint(painter, 'dashed', painter.theme.colors.text));
  }
}

export function drawAlertLabels(painter: Painter, frame: Frame): void {
  'worklet';
  const { content, scale } = frame.pricePane;
  const color = painter.theme.colors.text;
  for (const price of frame.state.alertPrices) {
    const y = convertValueToY(scale, price);
    drawPriceTag(painter, frame, price, color);
    drawLineCaption(painter, content, { text: painter.labels.alert, color, x: content.x + painter.legendInset, y });
  }
}
