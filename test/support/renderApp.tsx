import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import { bindToConnectivity } from '../../dev/fakes/apiTransport';
import { createFakeConnectivity } from '../../dev/fakes/connectivity';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createTakePlayer, type PlayTakeOptions } from '../../dev/fakes/takePlayer';
import { seedRecords, type RecordsSeed } from '../../dev/sampleData/seedRecords';
import { App } from '../../src/App';
import { commonText } from '../../src/i18n/common';

/** Covers a transition or a dialog's animation, and is shorter than the no-audio timeout. */
const TRANSITION_DURATION_MS = 600;
const TURN_DURATION_MS = 10;

export interface RenderAppOptions extends RecordsSeed {
  /** Replaces single fakes, such as a denied `microphonePermission`. */
  services?: Partial<FakeServices>;
  /** Pass one whose server another device also uses. */
  api?: FakeApi;
}

/** Runs the timers and promises of the next `durationMs`. Screen tests use Jest's fake timers. */
export async function advanceTime(durationMs = TRANSITION_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the button with the accessible name `name`, then lets its transition finish. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole('button', { name }));
}

/** Presses any control, then lets its transition finish. */
export async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  await act(async () => fireEvent.press(element));
  await advanceTime();
}

async function openDrawerItem(name: string): Promise<void> {
  await pressButton(commonText.openMenu);
  // The drawer unhides its content from an animated property, which Jest does not apply.
  // It renders after the screens, so its item is the last match.
  await pressElement(screen.getAllByLabelText(name, { includeHiddenElements: true }).at(-1)!);
}

async function mountApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime();
}

/** Launches the real app on fake services, with the given records in its storage. */
export async function renderApp(options: RenderAppOptions = {}) {
  const api = options.api ?? createFakeApi();
  const connectivity = options.services?.connectivity ?? createFakeConnectivity();
  const services = createFakeServices({
    connectivity,
    apiTransport: bindToConnectivity(api.transport, connectivity),
    ...options.services,
  });
  if (options.intakes || options.songs || options.settings) {
    await seedRecords(services.keyValueStore.entries, options, services.tokenStore.token);
  }
  const player = createTakePlayer(services.pcmSource, {
    hasTestId: testId => screen.queryByTestId(testId, { includeHiddenElements: true }) !== null,
    async runTurn(work) {
      await act(work);
      await advanceTime(TURN_DURATION_MS);
    },
  });
  await mountApp(services);

  return {
    services,
    api,
    openDrawerItem,
    /** Sings the displayed steps until the take ends or pauses, or up to `takeOptions.until`. */
    async playTake(takeOptions?: PlayTakeOptions): Promise<void> {
      await player.playTake(takeOptions);
      await advanceTime(takeOptions?.until ? 0 : TRANSITION_DURATION_MS);
    },
    /** Kills the app and launches it again on the same storage and cache. */
    async restart(): Promise<void> {
      await unmountWithoutWrites(services);
      await mountApp(services);
    },
  };
}

/** A killed app runs no clean-up, so whatever unmounting writes or deletes is undone. */
async function unmountWithoutWrites({ keyValueStore, files, pcmSource }: FakeServices) {
  const entries = [...keyValueStore.entries];
  const cachedFiles = files.listPaths().map(path => ({ path, bytes: files.readFile(path) }));
  screen.unmount();
  await advanceTime(0);
  await pcmSource.stop();
  keyValueStore.entries.clear();
  entries.forEach(([key, value]) => keyValueStore.entries.set(key, value));
  await Promise.all(cachedFiles.map(({ path, bytes }) => files.write(path, bytes)));
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
