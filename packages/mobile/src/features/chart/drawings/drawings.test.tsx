import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DrawingType } from '@phin/core';

import { pressButton, renderLoadedChart } from '../testing/renderChartScreen';
import { getPlotProps } from '../testing/StubCandleChart';

const point = { t: '2026-02-27T00:00:00.000Z', price: 100_000 };

function createDrawing(type: DrawingType) {
  act(() => getPlotProps().onCreateDrawing(type, [point]));
}

function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText('Text'), text);
}

beforeEach(async () => {
  await renderLoadedChart('FPT');
});

describe('the tool rail', () => {
  it('is collapsed at first', () => {
    expect(screen.queryByRole('button', { name: 'Trend line' })).toBeNull();
  });

  it('activates a tool', async () => {
    await pressButton('Show drawing tools');

    await pressButton('Fibonacci retracement');

    expect(getPlotProps().activeTool).toBe('fib');
  });

  it('releases the tool once its drawing is placed', async () => {
    await pressButton('Show drawing tools');
    await pressButton('Horizontal line');

    createDrawing('hline');

    expect(getPlotProps()).toMatchObject({ activeTool: null, drawings: [{ type: 'hline', points: [point] }] });
  });

  it('clears every drawing after a confirmation', async () => {
    createDrawing('hline');
    createDrawing('hline');
    await pressButton('Show drawing tools');

    await pressButton('Clear all drawings');
    await pressButton('Clear all');

    expect(getPlotProps().drawings).toEqual([]);
  });
});

describe('the selection bar', () => {
  it('recolours the drawing', async () => {
    createDrawing('hline');

    await pressButton('Change colour');
    await pressButton('Red');

    expect(getPlotProps().drawings).toMatchObject([{ color: '#e5393f' }]);
  });

  it('deletes the drawing', async () => {
    createDrawing('hline');

    await pressButton('Delete drawing');

    expect(getPlotProps().drawings).toEqual([]);
  });
});

describe('a text drawing', () => {
  it.each(['Done', 'Close'])('is saved with composed accents on %s', async (buttonName) => {
    createDrawing('text');
    typeNote(' Vùng hỗ trợ '.normalize('NFD'));

    await pressButton(buttonName);

    expect(getPlotProps().drawings).toMatchObject([{ text: 'Vùng hỗ trợ' }]);
  });

  it('is discarded without text', async () => {
    createDrawing('text');

    await pressButton('Close');

    expect(getPlotProps().drawings).toEqual([]);
  });

  it('refuses 201 characters', () => {
    createDrawing('text');

    typeNote('a'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent('A note has at most 200 characters.');
  });

  it('can be edited', async () => {
    createDrawing('text');
    typeNote('Hỗ trợ');
    await pressButton('Done');

    await pressButton('Edit note');
    typeNote('Kháng cự');
    await pressButton('Done');

    expect(getPlotProps().drawings).toMatchObject([{ text: 'Kháng cự' }]);
  });
});

describe('undo and redo', () => {
  it('undoes a move', async () => {
    createDrawing('hline');
    act(() => getPlotProps().onMoveDrawing(getPlotProps().drawings[0]!.id, [{ ...point, price: 105_000 }]));

    await pressButton('Undo');

    expect(getPlotProps().drawings).toMatchObject([{ points: [point] }]);
  });

  it('undoes a deletion', async () => {
    createDrawing('hline');
    await pressButton('Delete drawing');

    await pressButton('Undo');

    expect(getPlotProps().drawings).toHaveLength(1);
  });

  it('redoes an undone creation', async () => {
    createDrawing('hline');
    await pressButton('Undo');

    await pressButton('Redo');

    expect(getPlotProps().drawings).toHaveLength(1);
  });

  it('does not undo the edits of another symbol', async () => {
    createDrawing('hline');

    await pressButton('Change symbol, now FPT');
    await pressButton('VCB');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});
