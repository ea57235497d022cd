export interface Word {
  text: string;
  /** Equal for spellings that differ only in case or in which vowel carries the tone, such as "Hoà" and "hòa". */
  key: string;
  startIndex: number;
  endIndex: number;
  isCapitalized: boolean;
}

const TONE_MARK_PATTERN = /([\u0300\u0301\u0303\u0309\u0323])(.+)/;

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(/[\p{L}\p{N}]+/gu), ({ 0: word, index }) => ({
    text: word,
    key: word.toLowerCase().normalize('NFD').replace(TONE_MARK_PATTERN, '$2$1'),
    startIndex: index,
    endIndex: index + word.length,
    isCapitalized: /^\p{Lu}/u.test(word),
  }));
}
