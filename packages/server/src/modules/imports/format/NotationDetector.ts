import { createCellError, describeCell, type Cell } from '../ImportError';
import type { Detector } from './detector';

export interface NotationDefinition<Notation extends string> {
  optionName: string;
  /** The first is assumed until a value proves one. */
  notations: readonly [Notation, Notation];
  /** Each completes "The value has …". */
  descriptions: Readonly<Record<Notation, string>>;
}

/** Chooses between two notations. One value that only one of them can read, such as "31/01/2026", decides the file. */
export class NotationDetector<Notation extends string> implements Detector<Notation> {
  private readonly firstProofs = new Map<Notation, Cell>();
  private firstAmbiguousCell: Cell | undefined;

  constructor(
    private readonly definition: NotationDefinition<Notation>,
    private readonly optionValue: Notation | undefined,
  ) {}

  observeCell(cell: Cell, notation: Notation | 'ambiguous' | null): void {
    if (notation === 'ambiguous') this.firstAmbiguousCell ??= cell;
    else if (notation !== null && !this.firstProofs.has(notation)) this.firstProofs.set(notation, cell);
  }

  inferValue(): Notation {
    const [provenNotation] = this.firstProofs.keys();
    return this.optionValue ?? provenNotation ?? this.definition.notations[0];
  }

  assertCertain(): void {
    const { optionName, notations, descriptions } = this.definition;
    const notation = this.inferValue();
    const otherNotation = notation === notations[0] ? notations[1] : notations[0];
    const proof = this.firstProofs.get(notation);
    const contradiction = this.firstProofs.get(otherNotation);

    if (contradiction) {
      const reason = proof ? `${describeCell(proof)} has ${descriptions[notation]}` : `${optionName} is ${notation}`;
      throw createCellError(contradiction, `has ${descriptions[otherNotation]}, but ${reason}`);
    }
    if (this.firstAmbiguousCell && !proof && this.optionValue === undefined) {
      throw createCellError(
        this.firstAmbiguousCell,
        `can have ${descriptions[notation]} or ${descriptions[otherNotation]}, and no other value decides it. ` +
          `Pass ${optionName} ${notation} or ${optionName} ${otherNotation}`,
      );
    }
  }
}
