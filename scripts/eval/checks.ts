/** One line of the accuracy table. */
export interface Check {
  name: string;
  measured: string;
  required: string;
  isMet: boolean;
}

export function formatPercent(share: number): string {
  return `${(100 * share).toFixed(2)}%`;
}

export function getClipName(clip: { file: string }): string {
  return clip.file.replace(/\.wav$/i, '');
}
