import type { PlotLayout, TextRun } from './frame';

export interface LegendEntry {
  /** Printed in sequence, one character apart. */
  parts: { text: string; color: string }[];
  /** The characters reserved for the entry, so that its neighbours hold still while its value changes. */
  length: number;
}

const ROW_HEIGHT = 16;
const PADDING_TOP = 3;
const PADDING_X = 8;
/** In characters. */
const ENTRY_GAP = 1.25;

/** Reserves at least `valueLength` characters for `value`. `label` may be empty. */
export function createLegendEntry(label: string, value: string, valueLength: number, color: string): LegendEntry {
  'worklet';
  const prefix = label === '' ? '' : `${label} `;
  return { parts: [{ text: prefix + value, color }], length: prefix.length + Math.max(value.length, valueLength) };
}

/** Like `createLegendEntry`, with the label in the secondary text colour. */
export function createCaptionedEntry(layout: PlotLayout, label: string, value: string, color: string): LegendEntry {
  'worklet';
  const caption = { text: label, color: layout.state.appearance.theme.colors.textSecondary };
  return {
    parts: [caption, { text: value, color }],
    length: label.length + 1 + Math.max(value.length, layout.priceLength),
  };
}

/** Flows `groups` into rows from `top`. A group starts a new row unless it fits whole on the current one. */
export function layOutLegend(
  { state, plot }: PlotLayout,
  groups: readonly (readonly LegendEntry[])[],
  top: number,
): { runs: TextRun[]; bottom: number } {
  'worklet';
  const { characterWidth, legendInset } = state.appearance;
  const left = plot.x + legendInset + PADDING_X;
  const columnCount = (plot.width - left) / characterWidth;
  const runs: TextRun[] = [];
  let y = top + PADDING_TOP + ROW_HEIGHT / 2;
  let column = 0;

  for (const entries of groups) {
    const groupLength = entries.reduce((sum, entry) => sum + entry.length + ENTRY_GAP, -ENTRY_GAP);
    for (const entry of entries) {
      if (column > 0 && column + (entry === entries[0] ? groupLength : entry.length) > columnCount) {
        column = 0;
        y += ROW_HEIGHT;
      }
      let x = left + column * characterWidth;
      for (const { text, color } of entry.parts) {
        runs.push({ x, y, text, color });
        x += (text.length + 1) * characterWidth;
      }
      column += entry.length + ENTRY_GAP;
    }
  }
  return { runs, bottom: y + ROW_HEIGHT / 2 };
}
