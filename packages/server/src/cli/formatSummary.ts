import { formatNumber } from '@phin/core';

import type { AssetImportSummary, CandleImportSummary, ImportSummary } from '../modules/imports';
import { quoteText } from '../modules/imports/ImportError';

export type SummaryLine = [label: string, value: string];

function formatCount(count: number): string {
  return formatNumber(count, 'en', 0);
}

export function describeListing({ relistedCount, delistedCount }: AssetImportSummary): SummaryLine[] {
  return [
    ['Listed again', formatCount(relistedCount)],
    ['Delisted', formatCount(delistedCount)],
  ];
}

export function describePriceUnit({ format }: ImportSummary): SummaryLine[] {
  return [['Stock price unit', format.priceUnit]];
}

export function describeCandles(summary: CandleImportSummary): SummaryLine[] {
  const lines: SummaryLine[] = [['Timeframe', summary.format.timeframe], ...describePriceUnit(summary)];
  if (summary.adjustedCount > 0) lines.push(['Symbols rescaled', formatCount(summary.adjustedCount)]);
  return lines;
}

function describeOmissions(summary: ImportSummary): SummaryLine[] {
  const { unknownSymbol, otherSymbol, noPrice } = summary.skippedCounts;
  const examples = summary.unknownSymbolExamples.map(quoteText).join(', ');
  const ignoredColumns = summary.ignoredColumnNames.map(quoteText).join(', ');
  const lines: SummaryLine[] = [];
  if (unknownSymbol > 0) lines.push(['Skipped, unknown symbol', `${formatCount(unknownSymbol)}, such as ${examples}`]);
  if (otherSymbol > 0) lines.push(['Skipped, other symbol', formatCount(otherSymbol)]);
  if (noPrice > 0) lines.push(['Skipped, zero or no price', formatCount(noPrice)]);
  if (ignoredColumns !== '') lines.push(['Ignored columns', ignoredColumns]);
  return lines;
}

export function formatSummary(summary: ImportSummary, details: readonly SummaryLine[] = []): string {
  const lines: SummaryLine[] = [
    ['Rows read', formatCount(summary.rowCount)],
    ['Inserted', formatCount(summary.insertedCount)],
    ['Updated', formatCount(summary.updatedCount)],
    ['Unchanged or repeated', formatCount(summary.unchangedCount)],
    ...describeOmissions(summary),
    ...details,
  ];
  const labelWidth = Math.max(...lines.map(([label]) => label.length));
  return lines.map(([label, value]) => `  ${label.padEnd(labelWidth)}  ${value}`).join('\n');
}
