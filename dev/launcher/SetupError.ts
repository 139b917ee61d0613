/** A missing prerequisite. The message names the cause and the remedy. */
export class SetupError extends Error {
  override name = 'SetupError';
}

/** A refused connection to `localhost` is an AggregateError, whose own message is empty. */
export function describeError(error: unknown): string {
  const cause = error instanceof AggregateError ? error.errors[0] : error;
  return (cause as Error).message;
}
