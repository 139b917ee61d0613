import type { Services } from '../services';
import { getUserId, type Database, type Transaction } from './database';
import { deleteAll } from './deleteAll';
import { INTAKE_CONTENT_RULES, SINGLETON_ID, SONG_CONTENT_RULES } from './documents';
import { pickFields } from './fieldRules';
import { normalizeOptionalText, normalizeText } from './inputRules';
import { createRecordsStore, getSettings } from './recordsStore';
import {
  createOwnership,
  createTombstone,
  formatTimestamp,
  getNextTimestamp,
  isTombstone,
  type Collection,
} from './rows';
import type { IntakeContent, IntakeDraft, Records, RowFields, SongContent } from './types';

function normalizeDraft(draft: IntakeDraft): IntakeDraft {
  return {
    id: draft.id,
    createdAt: draft.createdAt,
    ...pickFields<IntakeContent>(draft, INTAKE_CONTENT_RULES),
    tag: normalizeOptionalText(draft.tag),
  };
}

function normalizeSong(content: SongContent): SongContent {
  return {
    ...pickFields<SongContent>(content, SONG_CONTENT_RULES),
    title: normalizeText(content.title),
    artist: normalizeOptionalText(content.artist),
  };
}

/** Saves the drafts that an earlier run left behind, and returns the records of `database`. */
export async function openRecords(
  database: Database,
  services: Pick<Services, 'files' | 'clock' | 'createId'>,
): Promise<Records> {
  const { tables, transact } = database;
  const { clock, createId } = services;

  function createRowFields(id: string): RowFields {
    const now = formatTimestamp(clock.now());
    return { id, createdAt: now, updatedAt: now, ...createOwnership(getUserId(tables)) };
  }

  /** The row keeps its account, also when it is edited while signed out. */
  function editRow(
    transaction: Transaction,
    collection: Collection,
    id: string,
    content: Partial<IntakeContent | SongContent>,
  ): void {
    const row = tables[collection].get(id);
    if (!row || isTombstone(row)) {
      throw new Error(`Cannot edit ${collection}/${id}: the row does not exist`);
    }
    const editedRow = { ...row, ...content };
    if (JSON.stringify(editedRow) !== JSON.stringify(row)) {
      const updatedAt = getNextTimestamp(row, clock.now());
      transaction.put(collection, id, { ...editedRow, updatedAt, ...createOwnership(row.userId) });
    }
  }

  function deleteRow(transaction: Transaction, collection: Collection, id: string): void {
    const row = tables[collection].get(id);
    if (!row || isTombstone(row)) {
      return;
    }
    if (row.userId === null) {
      transaction.remove(collection, id);
    } else {
      transaction.put(collection, id, createTombstone(row, getNextTimestamp(row, clock.now())));
    }
  }

  function saveDraft(transaction: Transaction, draft: IntakeDraft): void {
    if (tables.intakes.has(draft.id)) {
      editRow(transaction, 'intakes', draft.id, draft);
    } else {
      transaction.put('intakes', draft.id, { ...createRowFields(draft.id), ...draft });
    }
    transaction.remove('drafts', draft.id);
  }

  // After a failure the drafts are still stored, and the next launch saves them.
  await transact(transaction =>
    tables.drafts.forEach(draft => saveDraft(transaction, draft)),
  ).catch(() => {});

  return {
    store: createRecordsStore(database),
    writeDraft: draft =>
      transact(transaction => {
        if (!tables.intakes.has(draft.id)) {
          transaction.put('drafts', draft.id, normalizeDraft(draft));
        }
      }),
    commitDraft: draft => transact(transaction => saveDraft(transaction, normalizeDraft(draft))),
    discardDraft: id => transact(transaction => transaction.remove('drafts', id)),
    setIntakeTag: (id, tag) =>
      transact(transaction =>
        editRow(transaction, 'intakes', id, { tag: normalizeOptionalText(tag) }),
      ),
    deleteIntake: id => transact(transaction => deleteRow(transaction, 'intakes', id)),
    addSong: content =>
      transact(transaction => {
        const id = createId();
        transaction.put('songs', id, { ...createRowFields(id), ...normalizeSong(content) });
      }),
    updateSong: (id, content) =>
      transact(transaction => editRow(transaction, 'songs', id, normalizeSong(content))),
    deleteSong: id => transact(transaction => deleteRow(transaction, 'songs', id)),
    updateSettings: changes =>
      transact(transaction =>
        transaction.put('settings', SINGLETON_ID, { ...getSettings(tables), ...changes }),
      ),
    deleteAll: () => deleteAll(database, services),
  };
}
