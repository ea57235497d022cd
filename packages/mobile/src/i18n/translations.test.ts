import { describe, expect, it } from 'vitest';

import * as en from './en';
import * as vi from './vi';

function flattenTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** An English singular may spell out its count, so it is left out. */
function getPlaceholdersByKey(resources: object) {
  const texts = flattenTexts(resources).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(texts.map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

describe('translations', () => {
  it('use the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(vi));
  });

  // Hermes has no Intl.PluralRules, so i18next looks up `_one` in Vietnamese too.
  it('give every Vietnamese plural a singular', () => {
    const keys = flattenTexts(vi).map(([key]) => key);

    expect(keys.filter((key) => !keys.includes(key.replace(/_other$/, '_one')))).toEqual([]);
  });
});
