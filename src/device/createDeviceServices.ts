import { v4 as createUuid } from 'uuid';
import type { Services } from '../services';
import { createApiTransport, getApiUrl } from './apiTransport';
import { createConnectivity } from './connectivity';
import { fileExporter } from './fileExporter';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createKeyValueStore } from './keyValueStore';
import { lifecycle } from './lifecycle';
import { microphonePermission } from './microphonePermission';
import { createPcmSource } from './pcmSource';
import { tokenStore } from './tokenStore';

export function createDeviceServices(): Services {
  return {
    pcmSource: createPcmSource(),
    microphonePermission,
    files: fileStore,
    fileExporter,
    keyValueStore: createKeyValueStore(),
    tokenStore,
    connectivity: createConnectivity(),
    apiTransport: createApiTransport(getApiUrl()),
    haptics,
    keepAwake,
    lifecycle,
    clock: { now: () => Date.now() },
    createId: () => createUuid(),
  };
}
