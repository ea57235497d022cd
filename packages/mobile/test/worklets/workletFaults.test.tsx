import path from 'node:path';

import { findWorkletFaults } from './workletFaults';

const SAMPLE_PATH = path.join(__dirname, 'sample.ts');

describe('findWorkletFaults', () => {
  it.each([
    {
      title: 'a called function without the directive',
      source: `function getWidth() { return 1; }
               function drawLine() { 'worklet'; return getWidth(); }`,
      expectedFault: 'getWidth is not a worklet',
    },
    {
      title: 'a worklet that is declared below its caller',
      source: `function drawLine() { 'worklet'; return getWidth(); }
               function getWidth() { 'worklet'; return 1; }`,
      expectedFault: 'getWidth is declared below the worklet that captures it',
    },
    {
      title: 'an imported function without the directive in the callback of a hook',
      source: `import { addDays } from 'date-fns/addDays';
               import { useDerivedValue } from 'react-native-reanimated';
               function useNextDay() { return useDerivedValue(() => addDays(0, 1)); }`,
      expectedFault: 'addDays is not a worklet',
    },
    {
      title: 'a function without the directive inside a hook',
      source: `function useWidth() {
                 const getWidth = () => 1;
                 return () => { 'worklet'; return getWidth(); };
               }`,
      expectedFault: 'getWidth is not a worklet',
    },
    {
      title: 'a called method of a registry entry without the directive',
      source: `function drawTrend() {}
               const TOOLS = { trend: { draw: drawTrend } };
               function drawShape(type) { 'worklet'; TOOLS[type].draw(); }`,
      expectedFault: 'TOOLS.trend.draw is not a worklet',
    },
    {
      title: 'a called method of an argument without the directive',
      source: `function createIndicator() { return { updateColumns: () => {} }; }
               function applyTick(indicator) { 'worklet'; indicator.updateColumns(); }`,
      expectedFault: 'method updateColumns is not a worklet',
    },
    {
      title: 'an entry of a function table without the directive',
      source: `function drawTrend() {}
               const DRAWERS = { trend: drawTrend };
               function drawShape(type) { 'worklet'; DRAWERS[type](); }`,
      expectedFault: 'DRAWERS.trend is not a worklet',
    },
    {
      title: 'a captured parameter whose argument lacks the directive',
      source: `function handleTap() {}
               function createCallback(handleInput) { return () => { 'worklet'; handleInput(); }; }
               createCallback(handleTap);`,
      expectedFault: 'handleInput is not a worklet',
    },
    {
      title: 'Intl',
      source: `function formatValue(value) { 'worklet'; return new Intl.NumberFormat().format(value); }`,
      expectedFault: 'Intl is not available in a worklet',
    },
  ])('reports $title', ({ source, expectedFault }) => {
    expect(findWorkletFaults([{ filePath: SAMPLE_PATH, source }])).toEqual([`sample.ts: ${expectedFault}`]);
  });

  it('accepts a plain function that is only passed to scheduleOnRN', () => {
    const source = `import { scheduleOnRN } from 'react-native-worklets';
                    function saveRange() {}
                    function handleEnd() { 'worklet'; scheduleOnRN(saveRange); }`;

    expect(findWorkletFaults([{ filePath: SAMPLE_PATH, source }])).toEqual([]);
  });
});
