import type { NewsCategory } from '@phin/core';

import { matchTicker } from './matchTicker';
import type { Phrase, TagIndex } from './tagIndex';
import { splitWords, type Word } from './words';

/** Punctuation that ends a phrase. A hyphen or a dot without a space does not: "VN-Index", "F.I.T". */
const PHRASE_BREAK_PATTERN = /[,;:!?\n]|\. /;

function matchesPhrase(text: string, words: readonly Word[], wordIndex: number, phrase: Phrase): boolean {
  const hasSameWords = phrase.words.every((phraseWord, offset) => {
    const word = words[wordIndex + offset];
    return word?.key === phraseWord.key && (word.isCapitalized || !phrase.isProperNoun || !phraseWord.isCapitalized);
  });
  if (!hasSameWords) return false;
  const matchedText = text.slice(words[wordIndex]?.startIndex, words[wordIndex + phrase.words.length - 1]?.endIndex);
  return !PHRASE_BREAK_PATTERN.test(matchedText);
}

/** Returns the symbols that NFC `text` mentions, in order. The longest name wins, so "FPT Telecom" is not FPT. */
export function findSymbols(text: string, category: NewsCategory, index: TagIndex): string[] {
  const words = splitWords(text);
  const symbols = new Set<string | null | undefined>();
  let nextWordIndex = 0;

  for (const [wordIndex, word] of words.entries()) {
    if (wordIndex < nextWordIndex) continue;
    const phrases = (index.phrasesByFirstWord.get(word.key) ?? []).filter(
      (phrase) => (phrase.category ?? category) === category && matchesPhrase(text, words, wordIndex, phrase),
    );
    const wordCount = Math.max(0, ...phrases.map((phrase) => phrase.words.length));
    if (wordCount === 0) symbols.add(matchTicker(text, word, category, index));
    for (const phrase of phrases) if (phrase.words.length === wordCount) symbols.add(phrase.symbol);
    nextWordIndex = wordIndex + wordCount;
  }
  return [...symbols].filter((symbol) => typeof symbol === 'string');
}
