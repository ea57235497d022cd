export interface Story {
  headline: string;
  summary: string;
}

/** Invented figures, which are the same each time one article is written. */
export interface StoryFigures {
  /** From 6 to 35. */
  percent: number;
  /** From 2 to 9. */
  count: number;
  /** From 300 to 4,000, with a thousands point. */
  amount: string;
  /** The latest complete quarter, as a Roman numeral. */
  quarter: string;
  year: number;
}

export type StoryWriter = (sequenceNumber: number, figures: StoryFigures) => Story;

/** Lists whose lengths share no factor give every combination before one repeats. */
export function selectInRotation<Item>(items: readonly Item[], sequenceNumber: number): Item {
  const item = items[sequenceNumber % items.length];
  if (item === undefined) throw new Error(`items has no element for sequenceNumber ${sequenceNumber}`);
  return item;
}
