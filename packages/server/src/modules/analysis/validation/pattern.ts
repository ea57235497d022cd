/** Digits and Latin letters, the Vietnamese ones included. With `\p{L}`, the patterns take far longer to compile. */
const WORD_CHARACTER = '[0-9a-zà-ỹ]';
/** JavaScript's `\b` knows only ASCII letters, so it would find a boundary inside "bán" and none after "lỗ". */
const WORD_BOUNDARY = `(?:(?<!${WORD_CHARACTER})|(?!${WORD_CHARACTER}))`;

/** A template tag for a RegExp in which `\b` knows Vietnamese. An interpolated array matches any of its items. */
export function compilePattern(template: TemplateStringsArray, ...parts: (string | readonly string[])[]): RegExp {
  const groups = parts.map((part) => `(?:${typeof part === 'string' ? part : part.join('|')})`);
  return new RegExp(String.raw(template, ...groups).replaceAll('\\b', WORD_BOUNDARY), 'u');
}

export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  return [...text.matchAll(new RegExp(pattern, 'gu'))];
}
