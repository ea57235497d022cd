import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Loads the modules in the app's order, on which the result of an import cycle depends.
import '@phin/chart';

import { findWorkletFaults, type SourceFile } from './workletFaults';

/** The callbacks of these libraries' hooks become worklets without a directive. */
const WORKLET_PATTERN = /'worklet'|'react-native-(reanimated|gesture-handler|worklets)'/;

function readSourceFiles(packageName: string): SourceFile[] {
  const directory = path.resolve(__dirname, '../../..', packageName, 'src');
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test|\.d)\.tsx?$/.test(name) && !name.split(path.sep).includes('testing'))
    .map((name) => path.join(directory, name))
    .map((filePath) => ({ filePath, source: readFileSync(filePath, 'utf8') }));
}

it('every worklet of the chart, core and the app can run on the UI thread', () => {
  const otherFiles = ['core', 'mobile'].flatMap(readSourceFiles).filter(({ source }) => WORKLET_PATTERN.test(source));

  expect(findWorkletFaults([...readSourceFiles('chart'), ...otherFiles])).toEqual([]);
});
