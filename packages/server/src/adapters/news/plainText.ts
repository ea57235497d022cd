import { compile } from 'html-to-text';

/** Bounds the work on a feed that puts whole articles in its descriptions. */
const MAX_HTML_LENGTH = 20_000;
/** HTML, escaped HTML, and entities inside escaped HTML. */
const MAX_ESCAPE_DEPTH = 3;
const MARKUP_PATTERN = /<[/!]?[a-z-][^<>]*(?:>|$)|&#?\w+;/i;
const BLOCK_ELEMENTS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'blockquote', 'hr', 'td', 'th'];

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'figure', format: 'skip' },
    // The default formats of these add bullets, rules and upper case.
    ...BLOCK_ELEMENTS.map((selector) => ({ selector, format: 'block' })),
  ],
});

function truncateAtWord(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const spaceIndex = characters.lastIndexOf(' ', maxLength - 1);
  return `${characters.slice(0, spaceIndex > 0 ? spaceIndex : maxLength - 1).join('')}…`;
}

/** Returns one line of NFC text without markup, of at most `maxLength` characters. */
export function convertToPlainText(html: string, maxLength: number): string {
  let text = html.slice(0, MAX_HTML_LENGTH);
  for (let depth = 0; depth < MAX_ESCAPE_DEPTH && MARKUP_PATTERN.test(text); depth++) text = convertHtml(text);
  const line = text
    .replace(/[\u200B\uFEFF\p{Surrogate}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC');
  return truncateAtWord(line.trim(), maxLength);
}
