import { foldText } from '@phin/core';

const REDACTION_MARK = '[…]';
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** A shorter sentence, such as "FPT?" or "Rủi ro chính?", also occurs in ordinary prose. */
const MIN_QUOTE_WORD_COUNT = 4;

function findWords(text: string): { word: string; start: number; end: number }[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    word: foldText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function redactQuote(prose: string, quoteWords: string[]): string {
  const words = findWords(prose);
  const index = words.findIndex((_word, startIndex) =>
    quoteWords.every((quoteWord, offset) => words[startIndex + offset]?.word === quoteWord),
  );
  const firstWord = words[index];
  const lastWord = words[index + quoteWords.length - 1];
  if (firstWord === undefined || lastWord === undefined) return prose;
  return prose.slice(0, firstWord.start) + REDACTION_MARK + redactQuote(prose.slice(lastWord.end), quoteWords);
}

/** Replaces each sentence of `question` that the model quoted in `prose`, ignoring case, accents and punctuation. */
export function redactQuestion(prose: string, question: string | null): string {
  if (question === null) return prose;
  return [question, ...question.split(/[.?!]\s|\n/)]
    .map((sentence) => findWords(sentence).map(({ word }) => word))
    .filter((quoteWords) => quoteWords.length >= MIN_QUOTE_WORD_COUNT)
    .reduce(redactQuote, prose);
}
