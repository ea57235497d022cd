/** Converts `text` to the form that every pattern expects: lower case, NFKC, single spaces and "tỷ" for "tỉ". */
export function normalizeProse(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replaceAll('tỉ', 'tỷ').replaceAll('’', "'");
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<!\b(?:vs|tp|e\.g|i\.e|approx|u\.s)\.)(?<=[.!?]) /i);
}
