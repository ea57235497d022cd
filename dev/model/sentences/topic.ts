import type { FigureId, Locale } from '@phin/core';
import type { PromptData } from '@phin/server/modules/analysis/generation/buildPrompts';

/** An unavailable figure is NaN, so every comparison with it is false. */
export type FigureValues = Record<FigureId, number>;

/**
 * One statement with its wordings in each language. `{id}` stands for a figure, a change without its sign. A sentence
 * applies when all its placeholders are available and `condition` holds.
 */
export interface Sentence extends Record<Locale, string[]> {
  condition?: (values: FigureValues, data: PromptData) => boolean;
  /** 1 speaks for a higher price and -1 for a lower one. */
  score: -1 | 0 | 1;
}

/** Alternatives on one subject. The first that applies is written. */
export type Topic = Sentence[];
