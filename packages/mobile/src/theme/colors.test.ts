import { describe, expect, it } from 'vitest';

import { applyOpacity, getTintColor, THEMES } from './colors';

const DATA_TOKENS = ['up', 'down', 'ceiling', 'floor', 'reference', 'stale', 'accent'] as const;

function parseChannels(color: string) {
  return [1, 3, 5, 7].map((index) => parseInt(color.padEnd(9, 'f').slice(index, index + 2), 16) / 255);
}

/** The WCAG relative luminance of `color` drawn over `background`. */
function calculateLuminance(color: string, background: string) {
  const channels = parseChannels(color);
  const alpha = channels[3]!;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = channels[index]! * alpha + parseChannels(background)[index]! * (1 - alpha);
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(text: string, fill: string, background: string) {
  const luminances = [text, fill].map((color) => calculateLuminance(color, background) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(THEMES))('the $scheme theme has a contrast of 4.5', (theme) => {
  const { colors } = theme;

  it.each(DATA_TOKENS)('for %s on its tint', (token) => {
    expect(calculateContrast(colors[token], getTintColor(theme, token), colors.background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ['textSecondary', 'background'],
    ['textSecondary', 'inputFill'],
    ['text', 'selectedFill'],
    ['onAccent', 'accent'],
    ['accent', 'floatingFill'],
  ] as const)('for %s on %s', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill], colors.background)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('applyOpacity', () => {
  it.each([
    ['#0ecb81', 0.5, '#0ecb8180'],
    ['#ffffff1f', 0.02, '#ffffff05'],
  ])('gives %s an opacity of %d', (color, opacity, expectedColor) => {
    expect(applyOpacity(color, opacity)).toBe(expectedColor);
  });
});
