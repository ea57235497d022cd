const PARAGRAPH_SEPARATOR = '\n\n';
const HEADING_PREFIX = '## ';
const ITEM_PREFIX = '- ';

/** Divides the heading of a role into its name and its stance. */
export const REPORT_STANCE_SEPARATOR = ' · ';

/** A report's `body` and `preview` are paragraphs in a subset of Markdown: a heading, a line of prose, list items. */
export interface ReportParagraph {
  heading?: string;
  prose?: string;
  items: string[];
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Keeps each part on one line and removes a leading marker from prose, so that no text can change the structure. */
function formatParagraph({ heading, prose, items }: ReportParagraph): string {
  const lines = items.map((item) => ITEM_PREFIX + collapseWhitespace(item));
  if (prose !== undefined) lines.unshift(collapseWhitespace(prose).replace(/^((#+|-) )+/, ''));
  if (heading !== undefined) lines.unshift(HEADING_PREFIX + collapseWhitespace(heading));
  return lines.join('\n');
}

function parseParagraph(text: string): ReportParagraph {
  const paragraph: ReportParagraph = { items: [] };
  for (const line of text.split('\n')) {
    if (line.startsWith(HEADING_PREFIX)) paragraph.heading = line.slice(HEADING_PREFIX.length);
    else if (line.startsWith(ITEM_PREFIX)) paragraph.items.push(line.slice(ITEM_PREFIX.length));
    else paragraph.prose = line;
  }
  return paragraph;
}

export function formatReportText(paragraphs: readonly ReportParagraph[]): string {
  return paragraphs.map(formatParagraph).join(PARAGRAPH_SEPARATOR);
}

export function parseReportText(text: string): ReportParagraph[] {
  return text.split(PARAGRAPH_SEPARATOR).map(parseParagraph);
}
