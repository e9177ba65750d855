/** A fault that the operator can mend. Its message is one line, written for them. */
export class RegionError extends Error {
  override readonly name = 'RegionError';
}
