import { v4 as createUuid } from 'uuid';
import type { ApiTransport, Services } from '../../src/services';
import { createUnreachableTransport } from './apiTransport';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { FakePcmSource } from './FakePcmSource';
import { createFakeFileExporter, type FakeFileExporter } from './fileExporter';
import { createFakeFileStore, type FakeFileStore } from './fileStore';
import {
  createFakeMicrophonePermission,
  type FakeMicrophonePermission,
} from './microphonePermission';
import {
  createFakeKeyValueStore,
  createFakeTokenStore,
  type FakeKeyValueStore,
  type FakeTokenStore,
} from './storage';
import {
  createFakeClock,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLifecycle,
  type FakeClock,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeLifecycle,
} from './system';

export interface FakeServices extends Services {
  pcmSource: FakePcmSource;
  microphonePermission: FakeMicrophonePermission;
  files: FakeFileStore;
  fileExporter: FakeFileExporter;
  keyValueStore: FakeKeyValueStore;
  tokenStore: FakeTokenStore;
  connectivity: FakeConnectivity;
  apiTransport: ApiTransport;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  clock: FakeClock;
}

/** A device with empty storage, microphone access and a connection, but no server to reach. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const files = overrides.files ?? createFakeFileStore();
  return {
    pcmSource: new FakePcmSource(),
    microphonePermission: createFakeMicrophonePermission(),
    files,
    fileExporter: createFakeFileExporter(files),
    keyValueStore: createFakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
    connectivity: createFakeConnectivity(),
    apiTransport: createUnreachableTransport(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    clock: createFakeClock(),
    createId: () => createUuid(),
    ...overrides,
  };
}
