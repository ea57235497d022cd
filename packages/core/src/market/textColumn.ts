/**
 * Many short texts joined into one string, each between line feeds. One native `indexOf` then scans all of them,
 * which on an interpreter such as Hermes is several times faster than a call per text.
 */
export interface TextColumn {
  rows: readonly string[];
  text: string;
  /** The offset in `text` of the line feed before each row. */
  rowOffsets: readonly number[];
}

export function createTextColumn(rows: readonly string[]): TextColumn {
  const rowOffsets: number[] = [];
  let offset = 0;
  for (const row of rows) {
    rowOffsets.push(offset);
    offset += row.length + 1;
  }
  return { rows, text: `\n${rows.join('\n')}\n`, rowOffsets };
}

function findRowIndex({ rowOffsets }: TextColumn, offset: number): number {
  let lowIndex = 0;
  let highIndex = rowOffsets.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((rowOffsets[middleIndex] ?? Infinity) <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Yields the index of each row that contains `pattern`. A line feed in `pattern` anchors it to a row's start or end. */
export function* findMatchingRows(column: TextColumn, pattern: string): Generator<number> {
  let offset = column.text.indexOf(pattern);
  while (offset !== -1) {
    const rowIndex = findRowIndex(column, offset);
    yield rowIndex;
    offset = column.text.indexOf(pattern, column.rowOffsets[rowIndex + 1] ?? Infinity);
  }
}
