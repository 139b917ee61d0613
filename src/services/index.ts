import type { MicrophonePermission, PcmSource } from './audio';
import type { FileExporter, FileStore } from './files';
import type { ApiTransport, Connectivity } from './network';
import type { KeyValueStore, TokenStore } from './storage';
import type { Clock, Haptics, KeepAwake, Lifecycle } from './system';

export type * from './audio';
export * from './files';
export type * from './network';
export type * from './storage';
export type * from './system';

/** Every capability that the app needs from its device. An entry point passes them to App. */
export interface Services {
  pcmSource: PcmSource;
  microphonePermission: MicrophonePermission;
  files: FileStore;
  fileExporter: FileExporter;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  apiTransport: ApiTransport;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
