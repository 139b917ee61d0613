/** Inserts `suffix` before the extension, or at the end of a name that has none. */
function addSuffix(fileName: string, suffix: string): string {
  return fileName.replace(/(\.[^.]+)?$/, `${suffix}$1`);
}

/**
 * Returns `fileNames`, with the lowest suffix (`_2`, `_3`, ...) that makes all of them unused. The
 * files of one export get the same suffix, so that they remain recognisable as a set.
 *
 * `existingNames` holds null for an entry whose name the storage provider does not report.
 */
export function getUnusedFileNames(
  fileNames: string[],
  existingNames: (string | null)[],
): string[] {
  // Android's shared storage is case-insensitive.
  const usedNames = new Set(existingNames.map(name => name?.toLowerCase()));
  let candidates = fileNames;
  for (let number = 2; candidates.some(name => usedNames.has(name.toLowerCase())); number++) {
    candidates = fileNames.map(name => addSuffix(name, `_${number}`));
  }
  return candidates;
}
