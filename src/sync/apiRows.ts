import { INTAKE_CONTENT_RULES, SONG_CONTENT_RULES } from '../records/documents';
import { pickFields } from '../records/fieldRules';
import { formatTimestamp, isTombstone, type Row } from '../records/rows';
import type { IntakeContent, SongContent } from '../records/types';
import type { ApiRow } from './apiClient';

/** Copies the data model's fields by name, so that nothing else can cross the network. */
function pickContent(row: IntakeContent | SongContent): IntakeContent | SongContent {
  return 'title' in row
    ? pickFields<SongContent>(row, SONG_CONTENT_RULES)
    : pickFields<IntakeContent>(row, INTAKE_CONTENT_RULES);
}

export function convertToApiRow(row: Row): ApiRow {
  const { id, createdAt, updatedAt } = row;
  return isTombstone(row)
    ? { id, createdAt, updatedAt, syncState: 'deleted' }
    : { id, createdAt, updatedAt, ...pickContent(row) };
}

export function convertFromApiRow(apiRow: ApiRow, userId: string): Row {
  const fields = {
    id: apiRow.id,
    // The server drops trailing zeros from fractions of a second.
    createdAt: formatTimestamp(Date.parse(apiRow.createdAt)),
    updatedAt: formatTimestamp(Date.parse(apiRow.updatedAt)),
    userId,
    syncState: 'synced',
  } as const;
  return 'syncState' in apiRow
    ? { ...fields, isDeleted: true }
    : { ...fields, ...pickContent(apiRow) };
}
