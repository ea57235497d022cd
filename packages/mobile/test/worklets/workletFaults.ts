import path from 'node:path';
import { Skia } from '@shopify/react-native-skia';

import { compileModule, type Capture, type CompiledModule } from './workletCaptures';

/** Jest loads the web builds of these libraries, in which some worklets are plain functions. */
const WORKLET_LIBRARY_PATTERN = /^_reactNative(Reanimated|Worklets)\./;

export interface SourceFile {
  filePath: string;
  source: string;
}

interface Worklet {
  __workletHash: number;
  __closure?: unknown[];
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Runs the module and returns the value of each capture, or null for one that is not in module scope. */
function evaluateCaptures(filePath: string, { code, captures }: CompiledModule): unknown[] {
  const expressions = captures.map((capture) => capture.moduleExpression ?? 'null');
  // eslint-disable-next-line @typescript-eslint/no-implied-eval -- A module's private variables have no other access.
  const runModule = new Function('require', 'exports', `${code}\nreturn [${expressions.join()}];`) as (
    requireModule: (specifier: string) => unknown,
    moduleExports: object,
  ) => unknown[];
  return runModule(
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- The compiled module is CommonJS.
    (specifier) => require(specifier.startsWith('.') ? path.resolve(filePath, '..', specifier) : specifier),
    {},
  );
}

/** `calledMethodNames` tells the functions of a registry that run on the UI thread from those that do not. */
function findValueFaults(name: string, value: unknown, calledMethodNames: Set<string>): string[] {
  if (value === undefined) return [`${name} is undefined`];
  // An import cycle leaves `undefined` in the closure of a worklet that is created too early.
  if (isWorklet(value)) return value.__closure?.includes(undefined) ? [`${name} captures undefined`] : [];
  if (typeof value === 'function') return [`${name} is not a worklet`];
  // On a phone, Skia is a native object that both threads can call.
  if (typeof value !== 'object' || value === null || value === Skia) return [];

  const entries = Object.entries(value as Record<string, unknown>);
  const isFunctionTable = entries.every(([, entry]) => typeof entry === 'function');
  return entries
    .filter(
      ([key, entry]) =>
        isFunctionTable || typeof entry === 'object' || (typeof entry === 'function' && calledMethodNames.has(key)),
    )
    .flatMap(([key, entry]) => findValueFaults(`${name}.${key}`, entry, calledMethodNames));
}

function findCaptureFaults(capture: Capture, value: unknown, calledMethodNames: Set<string>): string[] {
  if (capture.isDeclaredBelow) return [`${capture.name} is declared below the worklet that captures it`];
  if (capture.isOnlyScheduled || WORKLET_LIBRARY_PATTERN.test(capture.moduleExpression ?? '')) return [];
  if (capture.isPlainLocalFunction) return [`${capture.name} is not a worklet`];
  return findValueFaults(capture.name, value, calledMethodNames);
}

function findModuleFaults(filePath: string, compiledModule: CompiledModule, calledMethodNames: Set<string>): string[] {
  const { captures, workletSources, plainMethodNames } = compiledModule;
  const values = captures.length > 0 ? evaluateCaptures(filePath, compiledModule) : [];
  return [
    ...captures.flatMap((capture, index) => findCaptureFaults(capture, values[index], calledMethodNames)),
    // An object can also reach a worklet as an argument or through a shared value, which no closure shows.
    ...plainMethodNames.filter((name) => calledMethodNames.has(name)).map((name) => `method ${name} is not a worklet`),
    ...workletSources
      .filter((source) => /\bIntl\.|\.toLocale/.test(source))
      .map(() => 'Intl is not available in a worklet'),
  ];
}

/** Returns what would throw on a phone's UI thread. Jest and browsers run worklets as plain functions and hide it. */
export function findWorkletFaults(files: readonly SourceFile[]): string[] {
  const modules = files.map(({ filePath, source }) => ({ filePath, compiled: compileModule(filePath, source) }));
  const workletSource = modules.flatMap(({ compiled }) => compiled.workletSources).join('\n');
  const calledMethodNames = new Set(workletSource.match(/(?<=[^.]\.)\w+(?=\()/g));

  const faults = modules.flatMap(({ filePath, compiled }) =>
    findModuleFaults(filePath, compiled, calledMethodNames).map((fault) => `${path.basename(filePath)}: ${fault}`),
  );
  return [...new Set(faults)];
}
