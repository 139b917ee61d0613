import { strToU8, zipSync } from 'fflate';
import type { ApiRow } from '../../src/sync/apiClient';
import { isLiveRow, type AccountRows } from './accountRows';

function formatCsv(rows: ApiRow[]): string {
  const lines = [Object.keys(rows[0] ?? { id: '' }), ...rows.map(row => Object.values(row))];
  const quoteCell = (value: unknown) => `"${String(value ?? '').replaceAll('"', '""')}"`;
  return lines.map(cells => `${cells.map(quoteCell).join(',')}\n`).join('');
}

/** A ZIP archive with the real one's file names. Its columns are the API's properties. */
export function createArchive(rows: AccountRows): Uint8Array {
  return zipSync({
    'intakes.csv': strToU8(formatCsv(rows.listAll('intakes').filter(isLiveRow))),
    'songs.csv': strToU8(formatCsv(rows.listAll('songs').filter(isLiveRow))),
  });
}
