import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCandlesRoute, type DrawingType } from '@phin/core';

import { stubRoute, type RenderResult } from '../../../testing';
import { mockAndroidBackButton } from '../../../ui/testing/androidBackButton';
import { createCandlePage, pressButton, renderLoadedChart } from '../testing/renderChartScreen';
import { getPlotProps } from '../testing/StubCandleChart';

const point = { t: '2026-02-27T00:00:00.000Z', price: 100_000 };

function createDrawing(type: DrawingType) {
  act(() => getPlotProps().onCreateDrawing(type, [point]));
}

function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText('Text'), text);
}

let app: RenderResult;

beforeEach(async () => {
  app = await renderLoadedChart('FPT');
});

afterEach(() => jest.restoreAllMocks());

describe('the tool rail', () => {
  it('is collapsed at first', () => {
    expect(screen.queryByRole('button', { name: 'Trend line' })).toBeNull();
  });

  it('activates a tool', async () => {
    await pressButton('Show drawing tools');

    await pressButton('Fibonacci retracement');

    expect(getPlotProps().activeTool).toBe('fib');
  });

  it("cancels the active tool on Android's back button", async () => {
    const pressBackButton = mockAndroidBackButton();
    await pressButton('Show drawing tools');
    await pressButton('Trend line');

    pressBackButton();

    expect(getPlotProps().activeTool).toBeNull();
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

describe('a two-for-one split', () => {
  const splitStub = stubRoute(
    getCandlesRoute,
    createCandlePage({ '2026-02-27': 50_000 }, { historyVersion: 2, adjustmentFactor: 0.5 }),
  );

  function waitForSplitCandles() {
    return waitFor(() => expect(getPlotProps().series.candles.c).toEqual([50_000]));
  }

  async function loadSplitCandles() {
    app.server.addStubs(splitStub);
    await act(() => app.runtime.queryClient.invalidateQueries());
    await waitForSplitCandles();
  }

  it("halves a guest's drawing", async () => {
    createDrawing('hline');

    await loadSplitCandles();

    expect(getPlotProps().drawings).toMatchObject([{ points: [{ price: 50_000 }] }]);
  });

  it('halves a drawing that was stored before a restart', async () => {
    createDrawing('hline');
    await loadSplitCandles();
    screen.unmount();

    await renderLoadedChart('FPT', { services: app.services, stubs: [splitStub] });
    await waitForSplitCandles();

    expect(getPlotProps().drawings).toMatchObject([{ points: [{ price: 50_000 }] }]);
  });

  it('does not change a drawing that is made after it', async () => {
    await loadSplitCandles();

    createDrawing('hline');

    expect(getPlotProps().drawings).toMatchObject([{ points: [{ price: 100_000 }] }]);
  });

  it('halves a drawing that Undo restores', async () => {
    createDrawing('hline');
    await pressButton('Delete drawing');
    await loadSplitCandles();

    await pressButton('Undo');

    expect(getPlotProps().drawings).toMatchObject([{ points: [{ price: 50_000 }] }]);
  });
});
