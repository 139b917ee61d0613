import fc from 'fast-check';
import { isLiveRow } from '../../dev/fakeApi/accountRows';
import { COLLECTIONS } from '../../src/records/rows';
import { installFakeTimers, syncDevice } from './fakeBackend';
import { actionSequence, EMAILS, MAX_DELAY_MS } from './simulation/actions';
import { createSimulation, listVisibleRows } from './simulation/createSimulation';
import { getAllowedLabels } from './simulation/rowModel';
import { closeDevices, EMAIL } from './testDevice';

type Simulation = Awaited<ReturnType<typeof createSimulation>>;

const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);

installFakeTimers();

function getLabelsById(rows: { id: string; tag?: string | null; title?: string }[]) {
  return Object.fromEntries(rows.map(row => [row.id, row.tag ?? row.title]));
}

function listServerRows({ server }: Simulation, email: string) {
  return COLLECTIONS.flatMap(collection => server.listRows(email, collection));
}

function getServerLabels(simulation: Simulation, email: string) {
  return getLabelsById(listServerRows(simulation, email).filter(isLiveRow));
}

function expectNoLeak(simulation: Simulation): void {
  for (const email of EMAILS) {
    const shownRows = simulation.devices
      .filter(device => device.getAccountState().email === email)
      .flatMap(listVisibleRows);
    const leakedRows = [...shownRows, ...listServerRows(simulation, email)].filter(
      row => simulation.histories.get(row.id)?.owner !== email,
    );
    expect(leakedRows).toEqual([]);
  }
}

function expectNoLossOrResurrection(simulation: Simulation): void {
  simulation.histories.forEach((history, id) => {
    const label = history.owner && getServerLabels(simulation, history.owner)[id];
    expect(getAllowedLabels(history, simulation.getTaps())).toContain(label ?? null);
  });
}

async function endFaults({ devices }: Simulation): Promise<void> {
  for (const device of devices) {
    device.api.clearFaults();
    device.services.keyValueStore.clearFaults();
  }
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);
}

async function signInEverywhere(simulation: Simulation, email: string): Promise<void> {
  for (const deviceIndex of simulation.devices.keys()) {
    await simulation.runAction({ type: 'signIn', deviceIndex, email });
  }
}

async function expectConvergence(simulation: Simulation, email: string): Promise<void> {
  await signInEverywhere(simulation, email);
  for (const device of simulation.devices) {
    await syncDevice(device);
    expect(getLabelsById(listVisibleRows(device))).toEqual(getServerLabels(simulation, email));
    expect(device.getAccountState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  }
}

test('three devices converge with no row lost, resurrected or leaked to another account', async () => {
  const property = fc
    .asyncProperty(actionSequence, async actions => {
      const simulation = await createSimulation();
      await signInEverywhere(simulation, EMAIL);
      for (const action of actions) {
        await simulation.runAction(action);
        expectNoLeak(simulation);
      }

      await endFaults(simulation);
      for (const email of EMAILS) {
        await expectConvergence(simulation, email);
      }

      expectNoLeak(simulation);
      expectNoLossOrResurrection(simulation);
    })
    .afterEach(() => {
      closeDevices();
      jest.clearAllTimers();
    });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 600_000);
