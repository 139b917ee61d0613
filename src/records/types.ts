import type { StoreApi } from 'zustand/vanilla';
import type { Measurements } from '../analysis/summaryTypes';
import type { Accidentals } from '../music/notes';

/** `local` rows belong to no account. `rejected` rows were refused by the server. */
export type SyncState = 'local' | 'pending' | 'synced' | 'rejected';

export interface RowFields {
  id: string;
  userId: string | null;
  createdAt: string;
  updatedAt: string;
  syncState: SyncState;
}

export interface IntakeContent extends Measurements {
  tag: string | null;
  a4Hz: number;
}
export type Intake = RowFields & IntakeContent;

/** A finished take that is still open on Result. It is not listed and does not sync. */
export type IntakeDraft = Pick<RowFields, 'id' | 'createdAt'> & IntakeContent;

export interface SongContent {
  title: string;
  artist: string | null;
  /** ASCII spelling, such as "Bb major". */
  originalKey: string;
  melodyLowMidi: number;
  melodyHighMidi: number;
}
export type Song = RowFields & SongContent;

export interface Settings {
  a4Hz: number;
  accidentals: Accidentals;
  haptics: boolean;
}

/** What the screens show. Each list keeps its identity until one of its rows changes. */
export interface RecordsState {
  /** Newest first. */
  intakes: Intake[];
  /** Newest first. */
  songs: Song[];
  settings: Settings;
  /** The number of stored records that could not be read. They are left untouched. */
  damagedCount: number;
}

/** Each method changes `store` only after its write succeeds, and rejects when the write fails. */
export interface Records {
  store: StoreApi<RecordsState>;
  /** Stores or replaces a draft. A draft that is found at launch becomes a saved intake. */
  writeDraft(draft: IntakeDraft): Promise<void>;
  /** Saves the draft as an intake, whether or not `writeDraft` succeeded before. */
  commitDraft(draft: IntakeDraft): Promise<void>;
  discardDraft(id: string): Promise<void>;
  setIntakeTag(id: string, tag: string | null): Promise<void>;
  deleteIntake(id: string): Promise<void>;
  addSong(content: SongContent): Promise<void>;
  updateSong(id: string, content: SongContent): Promise<void>;
  deleteSong(id: string): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Deletes every intake and song and, when signed in, queues the same request for the server. */
  deleteAll(): Promise<void>;
}
