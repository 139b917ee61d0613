/** Reports each value that is in only one of `actual` and `expected`. */
export function compareSets(subject: string, actual: string[], expected: string[]): string[] {
  const missing = expected.filter(value => !actual.includes(value));
  const unexpected = [...new Set(actual)].filter(value => !expected.includes(value));
  return [
    ...missing.map(value => `${subject}: ${value} is missing.`),
    ...unexpected.map(value => `${subject}: ${value} is not expected.`),
  ];
}
