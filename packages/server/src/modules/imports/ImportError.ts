const MAX_QUOTED_LENGTH = 60;

/** One value of an import file, with its position. */
export interface Cell {
  lineNumber: number;
  /** As the file's header spells it. */
  columnName: string;
  text: string;
}

/** A fault in the operator's file or options. Its message is complete without a stack trace. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}

/** Quotes file content for a message: shortened, and with control characters escaped. */
export function quoteText(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export function describeCell(cell: Cell): string {
  return `${quoteText(cell.text)} on line ${cell.lineNumber}`;
}

/** `predicate` completes a sentence whose subject is the cell's text, such as `is not a number`. */
export function createCellError(cell: Cell, predicate: string): ImportError {
  const subject = cell.text === '' ? 'the empty value' : quoteText(cell.text);
  return new ImportError(`Line ${cell.lineNumber}, column ${quoteText(cell.columnName)}: ${subject} ${predicate}.`);
}
