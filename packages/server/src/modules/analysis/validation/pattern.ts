/** JavaScript's `\b` knows only ASCII letters, so it would find a boundary inside "bán" and none after "lỗ". */
const UNICODE_WORD_BOUNDARY = String.raw`(?:(?<![\p{L}\p{N}])|(?![\p{L}\p{N}]))`;

/** A template tag for a RegExp in which `\b` is Unicode-aware. An interpolated array matches any of its items. */
export function compilePattern(template: TemplateStringsArray, ...parts: (string | readonly string[])[]): RegExp {
  const groups = parts.map((part) => `(?:${typeof part === 'string' ? part : part.join('|')})`);
  return new RegExp(String.raw(template, ...groups).replaceAll('\\b', UNICODE_WORD_BOUNDARY), 'u');
}

/** Converts `text` to the form that every pattern expects: lower case, NFKC, single spaces and "tỷ" for "tỉ". */
export function normalizeProse(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replaceAll('tỉ', 'tỷ').replaceAll('’', "'");
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<!\b(?:vs|tp|e\.g|i\.e|approx|u\.s)\.)(?<=[.!?]) /i);
}
