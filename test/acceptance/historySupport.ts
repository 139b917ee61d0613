import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraft } from '../../dev/sampleData/builders';
import type { IntakeDraft } from '../../src/records/types';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';
import { launchSignedInDevice, syncDevice } from '../sync/fakeBackend';

/** An intake at noon, local time, on `day` of March 2024. */
export function buildIntakeOn(day: number, overrides: Partial<IntakeDraft> = {}): IntakeDraft {
  return buildIntakeDraft({ createdAt: new Date(2024, 2, day, 12).toISOString(), ...overrides });
}

export function getRow(day: number, role: 'button' | 'checkbox' = 'button') {
  return screen.getByRole(role, { name: new RegExp(`^${day} Mar 2024, 12:00\\. `) });
}

export async function openHistory(options: RenderAppOptions) {
  const app = await renderApp(options);
  await app.openDrawerItem('History');
  return app;
}

/** As `openHistory`, signed in to an account that a second device shares. */
export async function openSignedInHistory(intakes: IntakeDraft[], api = createFakeApi()) {
  const otherDevice = await launchSignedInDevice(api.server);
  const thisDevice = await launchSignedInDevice(api.server);
  thisDevice.close();
  const { keyValueStore, tokenStore } = thisDevice.services;
  await openHistory({ intakes, api, services: { keyValueStore, tokenStore } });
  return {
    async deleteOnOtherDevice(intake: IntakeDraft): Promise<void> {
      await act(async () => {
        await syncDevice(otherDevice);
        await otherDevice.records.deleteIntake(intake.id);
        await syncDevice(otherDevice);
      });
      await advanceTime();
    },
  };
}

export async function selectIntakes(...days: number[]): Promise<void> {
  await pressButton('Compare');
  for (const day of days) {
    await pressElement(getRow(day, 'checkbox'));
  }
}

export function listRowDays(): number[] {
  return screen
    .queryAllByText(/^\d+ Mar 2024, 12:00/)
    .map(element => parseInt(element.props.children[0], 10));
}

export async function runAccessibilityAction(
  element: ReturnType<typeof getRow>,
  actionName: string,
) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function pressRadio(name: string) {
  return pressElement(screen.getByRole('radio', { name }));
}

export async function deleteIntake(day: number) {
  await runAccessibilityAction(getRow(day), 'delete');
  await pressButton('Delete');
}
