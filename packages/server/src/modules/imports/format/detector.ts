/** Decides one property of a whole file from the values that were read, unless the operator's option decides it. */
export interface Detector<Value> {
  /** Returns the most likely value so far. */
  inferValue(): Value;
  /** Throws an error that names a line, a value and the option, unless `inferValue()` is certain. */
  assertCertain(): void;
}
