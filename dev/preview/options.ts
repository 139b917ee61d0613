import type { SampleTakeOptions } from '../voice/sampleTake';

/** With this URL parameter the page shows only the app. */
export const APP_ONLY_PARAMETER = 'app';
export const OPTIONS_STORAGE_KEY = 'ambitus.options';

/** `test` delivers audio only when a test calls `playTake`. */
export type AudioSource = 'microphone' | 'singer' | 'file' | 'test';

export interface Faults {
  permissionDenied?: boolean;
  microphoneFailure?: boolean;
  noisyRoom?: boolean;
  /** Writes to the key-value store fail. */
  storageFailure?: boolean;
  /** Writes to the cache directory fail. */
  fileFailure?: boolean;
  /** Sharing and saving fail. */
  exportFailure?: boolean;
  offline?: boolean;
}

export interface PreviewOptions {
  audioSource: AudioSource;
  singer: Partial<SampleTakeOptions>;
  faults: Faults;
  /** Read at launch. */
  fontScale: number;
  /** Read at launch. `fake` answers API calls inside the page. */
  api: 'server' | 'fake';
}

async function hasMicrophone(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'audioinput');
}

export async function readOptions(): Promise<PreviewOptions> {
  const stored: Partial<PreviewOptions> = JSON.parse(
    localStorage.getItem(OPTIONS_STORAGE_KEY) ?? '{}',
  );
  const audioSource = stored.audioSource ?? ((await hasMicrophone()) ? 'microphone' : 'singer');
  return { singer: {}, faults: {}, fontScale: 1, api: 'server', ...stored, audioSource };
}

export function writeOptions(options: PreviewOptions): void {
  localStorage.setItem(OPTIONS_STORAGE_KEY, JSON.stringify(options));
}
