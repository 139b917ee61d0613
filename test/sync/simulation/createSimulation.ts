import { createFakeServer, type FakeServer } from '../../../dev/fakeApi/createFakeServer';
import { buildSong } from '../../../dev/sampleData/builders';
import { COLLECTIONS, type Collection } from '../../../src/records/rows';
import type { Intake, Song } from '../../../src/records/types';
import { flushTasks, launchFakeDevice, type FakeDevice } from '../fakeBackend';
import { DEVICE_COUNT, MAX_DELAY_MS, type Action } from './actions';
import type { DeleteAllTap, RowHistory } from './rowModel';

export function listVisibleRows(device: FakeDevice): (Intake | Song)[] {
  return [...device.getIntakes(), ...device.getSongs()];
}

/** Devices on one fake server, beside a record of what their singers did. */
export async function createSimulation() {
  const histories = new Map<string, RowHistory>();
  const taps: (Omit<DeleteAllTap, 'maxDelayMs'> & { device: FakeDevice })[] = [];
  const devicesWithDelayedDeletes = new Set<FakeDevice>();
  let labelCount = 0;

  function getHistory(id: string): RowHistory {
    const history = histories.get(id);
    if (!history) {
      throw new Error(`No device created row ${id}`);
    }
    return history;
  }

  const fakeServer = createFakeServer();
  const server: FakeServer = {
    ...fakeServer,
    handleRequest(request) {
      const response = fakeServer.handleRequest(request);
      if (request.method === 'PUT' && response.status === 200) {
        const history = getHistory(request.path.split('/')[2]);
        history.firstStoredAtMs = Math.min(history.firstStoredAtMs, Date.now());
      }
      return response;
    },
  };
  const devices: FakeDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    devices.push(await launchFakeDevice(server));
  }

  const listStoredKeys = (device: FakeDevice) => [...device.services.keyValueStore.entries.keys()];

  function listHeldIds(device: FakeDevice): string[] {
    return listStoredKeys(device)
      .map(key => key.split('/')[1])
      .filter(id => histories.has(id));
  }

  function recordWrite(device: FakeDevice, id: string, label: string | null, updatedAtMs: number) {
    const deviceIndex = devices.indexOf(device);
    getHistory(id).writes.push({ label, updatedAtMs, deviceIndex, isDiscardable: false });
  }

  async function addRow(device: FakeDevice, collection: Collection) {
    const label = `label ${labelCount++}`;
    const id = `00000000-0000-4000-8000-${String(labelCount).padStart(12, '0')}`;
    histories.set(id, {
      owner: device.getAccountState().email,
      writes: [],
      firstStoredAtMs: Infinity,
      isFinallyDeleted: false,
    });
    recordWrite(device, id, label, device.services.clock.now());
    device.queueId(id);
    await (collection === 'intakes' ? device.saveIntake(label) : device.saveSong(label));
  }

  async function changeRow(device: FakeDevice, action: Action & { type: 'edit' | 'delete' }) {
    const { records, services } = device;
    const rows = records.store.getState()[action.collection];
    if (rows.length === 0) {
      return;
    }
    const { id, updatedAt } = rows[action.rowIndex % rows.length];
    const label = action.type === 'edit' ? `label ${labelCount++}` : null;
    recordWrite(device, id, label, Math.max(services.clock.now(), Date.parse(updatedAt) + 1));
    if (action.collection === 'intakes') {
      await (label ? records.setIntakeTag(id, label) : records.deleteIntake(id));
    } else {
      await (label ? records.updateSong(id, buildSong({ title: label })) : records.deleteSong(id));
    }
  }

  function getServerUpdatedAtMs(id: string): number {
    const { owner } = getHistory(id);
    const rows = owner ? COLLECTIONS.flatMap(name => server.listRows(owner, name)) : [];
    const row = rows.find(candidate => candidate.id === id);
    return row ? Date.parse(row.updatedAt) : -Infinity;
  }

  async function deleteAll(device: FakeDevice) {
    const { email } = device.getAccountState();
    if (email) {
      taps.push({ email, tappedAtMs: Date.now(), device });
      histories.forEach(history => {
        history.isFinallyDeleted ||= history.owner === email && history.firstStoredAtMs < Infinity;
      });
    }
    for (const id of listHeldIds(device)) {
      const history = getHistory(id);
      history.isFinallyDeleted ||= email !== null && history.owner === email;
      for (const write of history.writes) {
        const isUnsentEdit = write.label !== null && write.updatedAtMs > getServerUpdatedAtMs(id);
        write.isDiscardable ||= isUnsentEdit && devices[write.deviceIndex] === device;
      }
    }
    await device.records.deleteAll();
  }

  async function signIn(device: FakeDevice, email: string) {
    await device.account.signOut();
    device.setConnected(true);
    listHeldIds(device).forEach(id => (getHistory(id).owner ??= email));
    await device.signIn(email);
  }

  async function applyAction(device: FakeDevice, action: Action): Promise<void> {
    // Storage fails only for the sync's own writes, so that every tap takes effect.
    device.services.keyValueStore.clearFaults();
    switch (action.type) {
      case 'add':
        return addRow(device, action.collection);
      case 'edit':
      case 'delete':
        return changeRow(device, action);
      case 'deleteAll':
        return deleteAll(device);
      case 'setConnected':
        return device.setConnected(action.isConnected);
      case 'addFault':
        if (action.route === 'DELETE' && action.fault.type === 'delay') {
          devicesWithDelayedDeletes.add(device);
        }
        return device.api.addFault(action.fault, { route: action.route, count: 1 });
      case 'failStorage':
        return device.services.keyValueStore.failOnce('writeMany');
      case 'skewClock':
        // A queued Delete all measures its age with the device clock; docs/sync.md names the limit.
        if (!listStoredKeys(device).some(key => key.startsWith('deleteRequests/'))) {
          device.services.clock.advanceTime(action.skewMs);
        }
        return;
      case 'restart':
        return device.restart();
      case 'signOut':
        return device.account.signOut();
      case 'signIn':
        return signIn(device, action.email);
      case 'wait':
        await jest.advanceTimersByTimeAsync(action.durationMs);
    }
  }

  return {
    server,
    devices,
    histories,
    getTaps: (): DeleteAllTap[] =>
      taps.map(tap => ({
        ...tap,
        maxDelayMs: devicesWithDelayedDeletes.has(tap.device) ? MAX_DELAY_MS : 0,
      })),
    async runAction(action: Action): Promise<void> {
      await applyAction(devices[action.deviceIndex], action);
      await flushTasks();
    },
  };
}
