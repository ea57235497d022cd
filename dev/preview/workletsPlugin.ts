import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * In a browser a worklet is a plain function, and only these hooks read the closure that Babel records, to find their
 * dependencies. Leaving the other files alone makes the build several times faster.
 */
const HOOK_CALL_PATTERN = /\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|Handler)[(<]/;

/** Runs the Babel plugin of Worklets, as Metro does, over the app and its libraries. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: { include: /\.[jt]sx?$/, exclude: /node_modules\/\.vite\// }, code: HOOK_CALL_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
