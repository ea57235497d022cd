import { createHash } from 'node:crypto';

import { FIGURE_DEFINITIONS, FIGURE_IDS, type FigureUnit, type Locale } from '@phin/core';
import type { PromptData } from '@phin/server/modules/analysis/generation/buildPrompts';
import { extractQuantities } from '@phin/server/modules/analysis/validation/numbers/quantities';
import { normalizeProse } from '@phin/server/modules/analysis/validation/sentences';

import type { FigureValues, Topic } from './sentences/topic';

export interface WrittenSentence {
  text: string;
  score: number;
}

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;
/** A sentence gives the direction of these in words. */
const UNSIGNED_UNITS: FigureUnit[] = ['change', 'distance', 'netAmount'];

function parseFigureValue(text: string, locale: Locale): number {
  const [quantity] = extractQuantities(normalizeProse(text));
  const magnitude = quantity?.readings.at(locale === 'vi' ? 0 : -1)?.magnitude ?? NaN;
  return text.startsWith('-') ? -magnitude : magnitude;
}

/** Writes the first applicable sentence of each topic. The wording depends on `data`, so equal prompts read the same. */
export function writeSentences(topics: readonly Topic[], data: PromptData, specialist?: string): WrittenSentence[] {
  const { asset, figures, language } = data;
  const replacements: Record<string, string | null | undefined> = { ...asset, specialist };
  const values = {} as FigureValues;
  for (const id of FIGURE_IDS) {
    const text = figures[id]?.[1];
    values[id] = parseFigureValue(text ?? '', language);
    replacements[id] = UNSIGNED_UNITS.includes(FIGURE_DEFINITIONS[id].unit) ? text?.replace(/^[+-]/, '') : text;
  }

  const randomBytes = createHash('sha256')
    .update(JSON.stringify([data, specialist]))
    .digest();
  return topics.flatMap((topic, topicIndex) => {
    const candidates = topic
      .filter(({ condition }) => condition?.(values, data) ?? true)
      .map(({ [language]: wordings, score }) => {
        const wording = wordings[randomBytes.readUInt8(topicIndex) % wordings.length] ?? '';
        const text = wording.replace(
          PLACEHOLDER_PATTERN,
          (placeholder, name: string) => replacements[name] ?? placeholder,
        );
        return { text, score };
      });
    return candidates.find(({ text }) => !text.includes('{')) ?? [];
  });
}

export function joinSentences(sentences: readonly WrittenSentence[]): string {
  return sentences.map(({ text }) => text).join(' ');
}
