import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderLoadedChart, toggleSwitch } from '../testing/renderChartScreen';
import { getPlotProps } from '../testing/StubCandleChart';

function listPlottedIndicators() {
  return getPlotProps().indicators.map(({ lines }) => lines[0]?.label);
}

beforeEach(async () => {
  await renderLoadedChart('FPT');
  await pressButton('Indicators');
});

describe('IndicatorControls', () => {
  it('adds RSI with its default period', async () => {
    await toggleSwitch('RSI');

    expect(listPlottedIndicators()).toEqual(['MA20', 'MA50', 'MA200', 'RSI14']);
  });

  it.each([
    ['100', ['MA20', 'MA100', 'MA200']],
    ['', ['MA20', 'MA200']],
  ])('applies "%s" as the second MA period while it is typed', (text, expectedIndicators) => {
    fireEvent.changeText(screen.getByLabelText('MA 2 period'), text);

    expect(listPlottedIndicators()).toEqual(expectedIndicators);
  });

  it('explains a period outside the range', () => {
    fireEvent.changeText(screen.getByLabelText('MA 3 period'), '2000');

    expect(screen.getByRole('alert')).toHaveTextContent('A period is a whole number from 2 to 500.');
  });

  it('does not apply a period outside the range', () => {
    fireEvent.changeText(screen.getByLabelText('MA 3 period'), '2000');

    expect(listPlottedIndicators()).toEqual(['MA20', 'MA50', 'MA200']);
  });

  it('restores edited periods when MA is switched off and on', async () => {
    fireEvent.changeText(screen.getByLabelText('MA 1 period'), '10');

    await toggleSwitch('MA');
    await toggleSwitch('MA');

    expect(listPlottedIndicators()).toEqual(['MA10', 'MA50', 'MA200']);
  });

  it('switches to the logarithmic scale', async () => {
    await toggleSwitch('Logarithmic scale');

    expect(getPlotProps().isLogScale).toBe(true);
  });
});
